import type { Booking } from '@/domain/bookings/types';
import { indexById } from '@/domain/database/mergeDocuments';
import type { Stop } from '@/domain/stops/types';

/** Returns the done stops of `stopLists` without duplicates, newest first. */
export function mergeCartHistory(...stopLists: Stop[][]): Stop[] {
  return Object.values(indexById(stopLists.flat())).sort(
    (left, right) =>
      Date.parse(right.completed_at ?? '') - Date.parse(left.completed_at ?? '')
  );
}

/**
 * Returns the holder whose newest stop in `history` is a drop-off. That rental
 * continues even when another booking's pickup made the cart available.
 */
export function findDeliveredRental(
  holders: readonly Booking[],
  history: readonly Stop[]
): Booking | undefined {
  return holders.find(
    ({ id }) =>
      history.find((stop) => stop.booking_id === id)?.type === 'dropoff'
  );
}
