import { getCompanyDate } from '@/domain/time/companyTime';
import type { CalendarDate } from '@/domain/time/types';

import { compareStopsBySequence } from './routeOrder';
import { isStopUnfinished } from './stopStatus';
import type { Stop } from './types';

/** Each list is in route order. */
export interface DriverRoute {
  /** The driver's unfinished stops, dated today or earlier. */
  dueStops: Stop[];
  /** The driver's unfinished stops, dated after today. */
  upcomingStops: Stop[];
  /** The driver's done stops that are dated today or were completed today. */
  doneStops: Stop[];
  openStops: Stop[];
}

export function buildDriverRoute(
  stops: readonly Stop[],
  driverId: string,
  today: CalendarDate,
  timeZone: string
): DriverRoute {
  const sortedStops = stops
    .filter((stop) => stop.driver_id === driverId || stop.status === 'open')
    .sort(compareStopsBySequence);
  const ownStops = sortedStops.filter((stop) => stop.driver_id === driverId);
  const unfinishedStops = ownStops.filter(isStopUnfinished);

  function isDoneToday({ status, date, completed_at }: Stop): boolean {
    const completionDate =
      completed_at && getCompanyDate(completed_at, timeZone);
    return status === 'done' && (date === today || completionDate === today);
  }

  return {
    dueStops: unfinishedStops.filter((stop) => stop.date <= today),
    upcomingStops: unfinishedStops.filter((stop) => stop.date > today),
    doneStops: ownStops.filter(isDoneToday),
    openStops: sortedStops.filter((stop) => stop.status === 'open'),
  };
}

/** Returns the stops that make up the driver's day, done or not, in route order. */
export function getDayStops({ dueStops, doneStops }: DriverRoute): Stop[] {
  return [...doneStops, ...dueStops].sort(compareStopsBySequence);
}
