import { countDaysBetween } from '@/domain/time/calendarDates';
import { getCompanyDateTime } from '@/domain/time/companyTime';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { formatTimeOfDay } from '@/domain/time/formatTimes';
import type { CalendarDate, Instant } from '@/domain/time/types';

import { t } from './index';

/** Returns "Yesterday", "Today", "Tomorrow" or "Sat, Jul 17". */
export function formatDayLabel(
  date: CalendarDate,
  today: CalendarDate
): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return formatCalendarDate(date, 'medium');
  }
}

/** Returns "Today, 8:12 AM". */
export function formatRelativeInstant(
  instant: Instant,
  today: CalendarDate,
  timeZone: string
): string {
  const { date, time } = getCompanyDateTime(instant, timeZone);
  return `${formatDayLabel(date, today)}, ${formatTimeOfDay(time)}`;
}
