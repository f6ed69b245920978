import type { Booking } from '@/domain/bookings/types';

import type { Cart } from './types';

/** Returns the bookings that hold `cartId`, earliest first. */
export function listCartHolders(
  cartId: string,
  bookings: readonly Booking[]
): Booking[] {
  return bookings
    .filter((booking) => booking.held_cart_ids.includes(cartId))
    .sort(
      (left, right) =>
        Date.parse(left.start_date) - Date.parse(right.start_date)
    );
}

/** Returns the booking whose guest has `cart`. A canceled booking holds a cart that was delivered anyway. */
export function findCurrentRental(
  cart: Cart,
  bookings: readonly Booking[]
): Booking | undefined {
  // An available cart of an active booking is still waiting for its drop-off.
  if (cart.status === 'available') return undefined;
  return listCartHolders(cart.id, bookings).find(
    (booking) => booking.status !== 'booked'
  );
}

/** Returns whether `cartId` is part of `booking` and still has a pickup to come. */
export function isCartReplaceable(booking: Booking, cartId: string): boolean {
  return (
    booking.status !== 'canceled' &&
    booking.cart_ids.includes(cartId) &&
    booking.held_cart_ids.includes(cartId) &&
    !booking.uncollected_cart_ids.includes(cartId)
  );
}
