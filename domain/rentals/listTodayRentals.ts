import type { Booking } from '@/domain/bookings/types';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';
import type { CalendarDate } from '@/domain/time/types';
import { compareText } from '@/domain/utils/compareText';

import { type RentalVisit, listRentalVisits } from './rentalVisits';

export const TODAY_SECTIONS = [
  'overdue',
  'dropoff',
  'pickup',
  'withGuest',
] as const;
export type TodaySection = (typeof TODAY_SECTIONS)[number];

export interface TodayRental {
  key: string;
  section: TodaySection;
  booking: Booking;
  /** Null for a rental that needs no visit today. */
  visit: RentalVisit | null;
}

function isVisitDone({ stops }: RentalVisit): boolean {
  return stops.length > 0 && !stops.some(isStopUnfinished);
}

/** Returns today's and overdue visits, done ones last, then every other rental in progress. */
export function listTodayRentals(
  bookingsById: Record<string, Booking>,
  stops: readonly Stop[],
  today: CalendarDate
): TodayRental[] {
  const dueRentals = listRentalVisits(bookingsById, stops, today, today)
    .filter(
      (visit) =>
        visit.date === today ||
        (visit.date < today && visit.stops.some(isStopUnfinished))
    )
    .sort(
      (left, right) => Number(isVisitDone(left)) - Number(isVisitDone(right))
    )
    .map((visit): TodayRental => ({
      key: visit.key,
      section: visit.date === today ? visit.type : 'overdue',
      booking: visit.booking,
      visit,
    }));
  const dueBookingIds = new Set(dueRentals.map(({ booking }) => booking.id));
  const otherRentals = Object.values(bookingsById)
    .filter(
      (booking) =>
        booking.status !== 'booked' &&
        booking.held_cart_ids.length > 0 &&
        !dueBookingIds.has(booking.id)
    )
    .sort((left, right) => compareText(left.end_date, right.end_date))
    .map((booking): TodayRental => ({
      key: booking.id,
      section: booking.end_date < today ? 'overdue' : 'withGuest',
      booking,
      visit: null,
    }));
  return [...dueRentals, ...otherRentals];
}
