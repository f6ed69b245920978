import { getCompanyDateTime } from '@/domain/time/companyTime';
import { createWindowFrom } from '@/domain/time/timeWindows';

import type { StopSchedule } from './bookingSchedule';

/** Returns today's date in `timeZone`, with a window from the current hour. */
export function createImmediateSchedule(
  now: Date,
  timeZone: string
): StopSchedule {
  const { date, time } = getCompanyDateTime(now, timeZone);
  const { start, end } = createWindowFrom(`${time.slice(0, 2)}:00`);
  return { date, window_start: start, window_end: end };
}
