import { formatShiftTime } from '@/domain/shifts/formatShifts';
import {
  DAYS_PER_WEEK,
  addCalendarDays,
  countDaysBetween,
  getWeekStart,
} from '@/domain/time/calendarDates';
import { getCompanyDate } from '@/domain/time/companyTime';
import { formatDateRangeFromToday } from '@/domain/time/formatDateFromToday';
import { formatInstantTime } from '@/domain/time/formatTimes';
import type { CalendarDate, Instant } from '@/domain/time/types';
import { t } from '@/translation';

/** Returns "7:28 AM – 4:05 PM". `openEndText` stands in for a null `end`. */
export function formatShiftRange(
  { start, end }: { start: Instant; end: Instant | null },
  timeZone: string,
  openEndText: string = t('clock.now')
): string {
  const endText = end
    ? formatShiftTime(end, getCompanyDate(start, timeZone), timeZone)
    : openEndText;
  return `${formatInstantTime(start, timeZone)} – ${endText}`;
}

/** Returns "Jul 4–10", with the year when the week ends in another year than `today`. */
export function formatWeekDates(
  weekStart: CalendarDate,
  today: CalendarDate
): string {
  const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
  return formatDateRangeFromToday(weekStart, weekEnd, today);
}

/** Returns "This week", "Last week" or the week's dates. */
export function formatWeekTitle(
  weekStart: CalendarDate,
  today: CalendarDate
): string {
  const weeksAgo =
    countDaysBetween(weekStart, getWeekStart(today)) / DAYS_PER_WEEK;
  if (weeksAgo === 0) return t('clock.thisWeek');
  return weeksAgo === 1
    ? t('clock.lastWeek')
    : formatWeekDates(weekStart, today);
}
