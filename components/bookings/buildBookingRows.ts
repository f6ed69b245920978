import { format } from 'date-fns/format';

import type { Booking } from '@/domain/bookings/types';
import { toLocalDate } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';
import { translator } from '@/translation';
import { formatRelativeDate } from '@/translation/formatRelativeDate';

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

function getSortKey(booking: Booking): string {
  return booking.status === 'booked'
    ? `${booking.start_date} ${booking.dropoff_window_start} ${booking.id}`
    : `${booking.end_date} ${booking.pickup_window_start} ${booking.id}`;
}

function getDateTitle(booking: Booking, today: CalendarDate): string {
  switch (getSegment(booking)) {
    case 'upcoming':
      return booking.start_date < today
        ? translator.t('bookings.sections.lateDropoff')
        : formatRelativeDate(booking.start_date, today);
    case 'active':
      return booking.end_date < today
        ? translator.t('bookings.sections.latePickup')
        : translator.t('bookings.sections.pickup', {
            date: formatRelativeDate(booking.end_date, today),
          });
    case 'past':
      return format(toLocalDate(booking.end_date), 'MMMM yyyy');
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
      .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
    return segment === 'past' ? ascending.reverse() : ascending;
  });

  const rows: BookingRow[] = [];
  let previousTitle: string | null = null;
  for (const booking of sortedBookings) {
    const title =
      groupBy === 'date'
        ? getDateTitle(booking, today)
        : translator.t(`bookings.segments.${getSegment(booking)}`);
    if (title !== previousTitle)
      rows.push({ kind: 'header', key: `header-${booking.id}`, title });
    rows.push({ kind: 'booking', key: booking.id, booking });
    previousTitle = title;
  }
  return rows;
}
