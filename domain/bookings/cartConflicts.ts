import type { Cart } from '@/domain/fleet/types';

import type { BookingSchedule } from './bookingSchedule';
import type { Booking } from './types';

/** A saved or unsaved booking, as far as conflicts depend on it. */
export type ConflictSubject = BookingSchedule &
  Pick<Booking, 'id' | 'turnover_booking_ids'>;

/** Another booking that holds a cart on overlapping dates. */
export interface CartConflict extends Pick<
  Booking,
  'guest_name' | 'start_date' | 'end_date'
> {
  booking_id: string;
  cart_number: string;
  shares_boundary_day: boolean;
  allows_turnover: boolean;
}

function isTurnoverInOrder(
  first: BookingSchedule,
  second: BookingSchedule
): boolean {
  return (
    first.end_date === second.start_date &&
    first.pickup_window_end <= second.dropoff_window_start
  );
}

export function allowsTurnover(
  left: BookingSchedule,
  right: BookingSchedule
): boolean {
  return isTurnoverInOrder(left, right) || isTurnoverInOrder(right, left);
}

/** Returns whether the two bookings cannot share a cart. Dates are inclusive. */
function hasDateConflict(subject: ConflictSubject, other: Booking): boolean {
  const isTurnoverChosen =
    subject.turnover_booking_ids.includes(other.id) ||
    other.turnover_booking_ids.includes(subject.id);
  return (
    other.id !== subject.id &&
    other.status !== 'canceled' &&
    other.start_date <= subject.end_date &&
    other.end_date >= subject.start_date &&
    !(isTurnoverChosen && allowsTurnover(subject, other))
  );
}

/** Returns the conflicting holders of `cartId`, with `start_date` moved to its early drop-off. */
export function listConflictingHolders(
  subject: ConflictSubject,
  cartId: string,
  bookings: readonly Booking[]
): Booking[] {
  return bookings
    .filter((other) => other.held_cart_ids.includes(cartId))
    .map((other) => ({
      ...other,
      start_date: other.early_dropoff_dates?.[cartId] ?? other.start_date,
    }))
    .filter((other) => hasDateConflict(subject, other));
}

export function findCartConflicts(
  subject: ConflictSubject,
  carts: readonly Cart[],
  otherBookings: readonly Booking[]
): CartConflict[] {
  return carts.flatMap((cart) =>
    listConflictingHolders(subject, cart.id, otherBookings).map((other) => ({
      booking_id: other.id,
      cart_number: cart.number,
      guest_name: other.guest_name,
      start_date: other.start_date,
      end_date: other.end_date,
      shares_boundary_day:
        other.end_date === subject.start_date ||
        other.start_date === subject.end_date,
      allows_turnover: allowsTurnover(subject, other),
    }))
  );
}
