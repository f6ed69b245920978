import type { Booking } from '@/domain/bookings/types';
import { formatCalendarDate } from '@/domain/time/formatDates';
import type { CalendarDate } from '@/domain/time/types';
import { t } from '@/translation';
import { formatDayLabel } from '@/translation/formatDayLabel';

export const BOOKING_SEGMENTS = ['upcoming', 'active', 'past'] as const;
export type BookingSegment = (typeof BOOKING_SEGMENTS)[number];

export type BookingRow =
  | { kind: 'header'; key: string; title: string }
  | { kind: 'booking'; key: string; booking: Booking };

const SEARCH_SEGMENT_ORDER: BookingSegment[] = ['active', 'upcoming', 'past'];

function getSegment({ status }: Booking): BookingSegment {
  if (status === 'booked') return 'upcoming';
  return status === 'active' ? 'active' : 'past';
}

function getListedDate(booking: Booking): CalendarDate {
  return booking.status === 'booked' ? booking.start_date : booking.end_date;
}

function getSortKey(booking: Booking): string {
  const windowStart =
    booking.status === 'booked'
      ? booking.dropoff_window_start
      : booking.pickup_window_start;
  return `${getListedDate(booking)} ${windowStart} ${booking.id}`;
}

function getDateTitle(booking: Booking, today: CalendarDate): string {
  switch (getSegment(booking)) {
    case 'upcoming':
      return booking.start_date < today
        ? t('bookings.sections.lateDropoff')
        : formatDayLabel(booking.start_date, today);
    case 'active':
      return booking.end_date < today
        ? t('bookings.sections.latePickup')
        : t('bookings.sections.pickup', {
            date: formatDayLabel(booking.end_date, today),
          });
    case 'past':
      return formatCalendarDate(booking.end_date, 'monthYear');
  }
}

/** Orders `bookings` with the nearest date first, under a header per group. */
export function buildBookingRows(
  bookings: readonly Booking[],
  today: CalendarDate,
  groupBy: 'date' | 'segment'
): BookingRow[] {
  const sortedBookings = SEARCH_SEGMENT_ORDER.flatMap((segment) => {
    const ascending = bookings
      .filter((booking) => getSegment(booking) === segment)
      .map((booking) => ({ booking, sortKey: getSortKey(booking) }))
      .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
      .map(({ booking }) => booking);
    return segment === 'past' ? ascending.reverse() : ascending;
  });

  // A title is slow to format, and hundreds of bookings can share one.
  const titlesByKey = new Map<string, string>();

  function getTitle(booking: Booking): string {
    const segment = getSegment(booking);
    const key = `${segment} ${getListedDate(booking)}`;
    const title =
      titlesByKey.get(key) ??
      (groupBy === 'date'
        ? getDateTitle(booking, today)
        : t(`bookings.segments.${segment}`));
    titlesByKey.set(key, title);
    return title;
  }

  const rows: BookingRow[] = [];
  let previousTitle: string | null = null;
  for (const booking of sortedBookings) {
    const title = getTitle(booking);
    if (title !== previousTitle) {
      rows.push({ kind: 'header', key: `header-${booking.id}`, title });
    }
    rows.push({ kind: 'booking', key: booking.id, booking });
    previousTitle = title;
  }
  return rows;
}
