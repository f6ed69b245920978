import { formatCalendarDate } from './formatDates';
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
