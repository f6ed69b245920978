import {
  type StopSchedule,
  getStopSchedule,
} from '@/domain/bookings/bookingSchedule';
import type { Booking } from '@/domain/bookings/types';
import type { Stop, StopType } from '@/domain/stops/types';
import type { CalendarDate } from '@/domain/time/types';
import { compareText } from '@/domain/utils/compareText';

/** A booking's drop-offs, or its pickups, on one date. */
export interface RentalVisit extends StopSchedule {
  key: string;
  type: StopType;
  booking: Booking;
  /** Empty for a date whose stops the phone does not hold. */
  stops: Stop[];
}

function compareVisits(left: RentalVisit, right: RentalVisit): number {
  return (
    compareText(left.date, right.date) ||
    compareText(left.window_start, right.window_start) ||
    compareText(left.key, right.key)
  );
}

/**
 * Returns, in time order, the visits on the start and end dates from `firstDate`
 * to `lastDate`, and those of `stops`, such as the exchange of a broken cart.
 */
export function listRentalVisits(
  bookingsById: Record<string, Booking>,
  stops: readonly Stop[],
  firstDate: CalendarDate,
  lastDate: CalendarDate
): RentalVisit[] {
  const visitsByKey = new Map<string, RentalVisit>();

  function addVisit(
    booking: Booking,
    type: StopType,
    { date, window_start, window_end }: StopSchedule
  ): RentalVisit {
    const key = `${booking.id}/${type}/${date}`;
    const visit = visitsByKey.get(key) ?? {
      key,
      type,
      booking,
      date,
      window_start,
      window_end,
      stops: [],
    };
    visitsByKey.set(key, visit);
    return visit;
  }

  for (const stop of stops) {
    const booking = bookingsById[stop.booking_id];
    if (booking && stop.status !== 'canceled') {
      addVisit(booking, stop.type, stop).stops.push(stop);
    }
  }
  for (const booking of Object.values(bookingsById)) {
    if (booking.status === 'canceled') continue;
    if (booking.start_date >= firstDate && booking.start_date <= lastDate) {
      addVisit(booking, 'dropoff', getStopSchedule(booking, 'dropoff'));
    }
    if (booking.end_date >= firstDate && booking.end_date <= lastDate) {
      addVisit(booking, 'pickup', getStopSchedule(booking, 'pickup'));
    }
  }
  return [...visitsByKey.values()].sort(compareVisits);
}

export function countVisits(
  visits: readonly RentalVisit[]
): Record<StopType, number> {
  const dropoff = visits.filter(({ type }) => type === 'dropoff').length;
  return { dropoff, pickup: visits.length - dropoff };
}

/** A replaced cart has left `booking.cart_ids`, and still has its pickup. */
export function listVisitCartIds({ booking, stops }: RentalVisit): string[] {
  return stops.length > 0
    ? [...new Set(stops.map((stop) => stop.cart_id))]
    : booking.cart_ids;
}
