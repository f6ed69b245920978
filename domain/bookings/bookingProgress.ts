import { isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';

import type { Booking } from './types';

/** A done pickup counts, because its Check In can be waiting on another phone. */
export function hasRentalStarted(stops: readonly Stop[]): boolean {
  return stops.some((stop) => stop.status === 'done');
}

export function isCartCheckedIn(
  stops: readonly Stop[],
  cartId: string
): boolean {
  const dropoffs = stops.filter(
    (stop) => stop.cart_id === cartId && stop.type === 'dropoff'
  );
  // A cart that was replaced and later added again has a second drop-off.
  return hasRentalStarted(dropoffs) && !dropoffs.some(isStopUnfinished);
}

/**
 * Returns whether the date of `stop` is the booking's start or end date. It is
 * not for a drop-off during the rental, or for the pickup of a cart that was
 * replaced or delivered after a cancellation.
 */
export function definesBookingDate(booking: Booking, stop: Stop): boolean {
  return stop.type === 'dropoff'
    ? booking.status === 'booked'
    : booking.status !== 'canceled' && booking.cart_ids.includes(stop.cart_id);
}
