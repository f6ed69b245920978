import { groupByKeys } from '@/domain/utils/groupByKeys';

import type { Booking } from './types';

/** Returns the bookings that hold each cart, by cart id. */
export function groupByHeldCart(
  bookings: readonly Booking[]
): Map<string, Booking[]> {
  return groupByKeys(bookings, (booking) => booking.held_cart_ids);
}
