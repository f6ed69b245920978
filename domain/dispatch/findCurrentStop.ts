import { findNextStop } from '@/domain/stops/getNextAction';
import type { Stop } from '@/domain/stops/types';
import type { CalendarDate } from '@/domain/time/types';

import type { DriverWorkload } from './buildDispatchDay';

/** Returns the stop that the driver is at, or else the next one on their Route. */
export function findCurrentStop(
  { unfinishedStops, doneStops }: DriverWorkload,
  date: CalendarDate
): Stop | null {
  // Driving past a stop marks it as arrived, so only the latest event counts.
  const lastEventAt = [...unfinishedStops, ...doneStops]
    .flatMap((stop) => stop.completed_at ?? stop.arrived_at ?? [])
    .sort()
    .at(-1);
  const arrivedStop = unfinishedStops.find(
    (stop) => stop.arrived_at === lastEventAt
  );
  if (arrivedStop) return arrivedStop;

  return findNextStop(unfinishedStops, date) ?? null;
}
