import { isSameMonth } from 'date-fns/isSameMonth';

import { toLocalDate } from './calendarDates';
import type { CalendarDate } from './types';

/** Uses UTC, because `new Date` reads a calendar date as UTC midnight. */
function createDateFormat(
  options: Intl.DateTimeFormatOptions
): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
}

const DATE_FORMATS = {
  /** Saturday, July 10 */
  long: createDateFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
  /** Sat, Jul 10 */
  medium: createDateFormat({
    weekday: 'short',
    month: 'short',
    day: 'numeric',
  }),
  /** Jul 10 */
  short: createDateFormat({ month: 'short', day: 'numeric' }),
  /** Jul 10, 2027 */
  withYear: createDateFormat({
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  }),
  /** July 10 */
  monthDay: createDateFormat({ month: 'long', day: 'numeric' }),
  /** July 2027 */
  monthYear: createDateFormat({ month: 'long', year: 'numeric' }),
  /** Sat */
  weekday: createDateFormat({ weekday: 'short' }),
  /** 10 */
  day: createDateFormat({ day: 'numeric' }),
};

export function formatCalendarDate(
  date: CalendarDate,
  style: keyof typeof DATE_FORMATS
): string {
  return DATE_FORMATS[style].format(new Date(date));
}

/** Returns "Jul 10", "Jul 10–17" or "Jul 28 – Aug 4". */
export function formatDateRange(
  startDate: CalendarDate,
  endDate: CalendarDate,
  style: 'short' | 'monthDay' = 'short'
): string {
  const startText = formatCalendarDate(startDate, style);
  if (startDate === endDate) return startText;
  return isSameMonth(toLocalDate(startDate), toLocalDate(endDate))
    ? `${startText}–${formatCalendarDate(endDate, 'day')}`
    : `${startText} – ${formatCalendarDate(endDate, style)}`;
}
