import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';

import { toLocalDate } from './calendarDates';
import type { CalendarDate } from './types';

const DATE_PATTERNS = {
  /** Saturday, July 10 */
  long: 'EEEE, MMMM d',
  /** Sat, Jul 10 */
  medium: 'EEE, MMM d',
  /** Jul 10 */
  short: 'MMM d',
  /** Jul 10, 2027 */
  withYear: 'MMM d, yyyy',
  /** July 10 */
  monthDay: 'MMMM d',
  /** Sat */
  weekday: 'EEE',
  /** 10 */
  day: 'd',
};

export function formatCalendarDate(
  date: CalendarDate,
  style: keyof typeof DATE_PATTERNS
): string {
  return format(toLocalDate(date), DATE_PATTERNS[style]);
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
