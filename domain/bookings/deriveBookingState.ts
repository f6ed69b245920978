import { isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';

import type { Booking, BookingStatus } from './types';

function getBookingStatus(
  booking: Booking,
  stops: readonly Stop[]
): BookingStatus {
  if (booking.status === 'canceled') return 'canceled';
  if (!stops.some((stop) => stop.status === 'done')) return 'booked';
  const isFinished =
    !stops.some(isStopUnfinished) && booking.uncollected_cart_ids.length === 0;
  return isFinished ? 'completed' : 'active';
}

/** Returns `booking` with the fields that follow from all of its `stops`. */
export function deriveBookingState(
  booking: Booking,
  stops: readonly Stop[]
): Booking {
  const pickupCartIds = stops
    .filter((stop) => stop.type === 'pickup' && isStopUnfinished(stop))
    .map((stop) => stop.cart_id);
  return {
    ...booking,
    status: getBookingStatus(booking, stops),
    held_cart_ids: [
      ...new Set([...pickupCartIds, ...booking.uncollected_cart_ids]),
    ].sort(),
  };
}
