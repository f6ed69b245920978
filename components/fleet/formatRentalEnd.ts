import type { Booking } from '@/domain/bookings/types';
import { formatCalendarDate } from '@/domain/time/formatDates';
import type { CalendarDate } from '@/domain/time/types';
import { t } from '@/translation';

/** Returns "until today", "until Jul 17" or "was due Jul 9". */
export function formatRentalEnd(
  { end_date: endDate }: Booking,
  today: CalendarDate
): string {
  if (endDate === today) return t('fleet.untilToday');
  return t(endDate < today ? 'fleet.overdueSince' : 'fleet.until', {
    date: formatCalendarDate(endDate, 'short'),
  });
}
