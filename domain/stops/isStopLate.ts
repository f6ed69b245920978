import type { CalendarDate, TimeOfDay } from '@/domain/time/types';

import { isStopUnfinished } from './stopStatus';
import type { Stop } from './types';

/** Returns whether `stop` is unfinished after its window. `now` is in the company's time zone. */
export function isStopLate(
  stop: Stop,
  now: { date: CalendarDate; time: TimeOfDay }
): boolean {
  const hasWindowEnded =
    stop.date === now.date ? stop.window_end < now.time : stop.date < now.date;
  return hasWindowEnded && isStopUnfinished(stop);
}
