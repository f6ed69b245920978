import { formatCalendarDate, formatDateRange } from './formatDates';
import type { CalendarDate } from './types';

export function getCalendarYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

/** Returns "Sat, Jul 10", or "Jul 10, 2028" outside the year of `today`. */
export function formatDateFromToday(
  date: CalendarDate,
  today: CalendarDate
): string {
  const isCurrentYear = getCalendarYear(date) === getCalendarYear(today);
  return formatCalendarDate(date, isCurrentYear ? 'medium' : 'withYear');
}

/** Returns "Jul 10–17", or "Jul 10–17, 2028" when it ends outside the year of `today`. */
export function formatDateRangeFromToday(
  startDate: CalendarDate,
  endDate: CalendarDate,
  today: CalendarDate,
  currentYearStyle?: 'monthDay'
): string {
  const year = getCalendarYear(endDate);
  return year === getCalendarYear(today)
    ? formatDateRange(startDate, endDate, currentYearStyle)
    : `${formatDateRange(startDate, endDate)}, ${year}`;
}
