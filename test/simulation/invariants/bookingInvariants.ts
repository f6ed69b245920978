import assert from 'node:assert/strict';

import { deriveBookingState } from '@/domain/bookings/deriveBookingState';

function listBookedCartIds({ status, cart_ids, held_cart_ids }) {
  return status === 'canceled'
    ? []
    : cart_ids.filter((cartId) => held_cart_ids.includes(cartId));
}

function isChosenTurnover(first, second) {
  return (
    (first.turnover_booking_ids.includes(second.id) ||
      second.turnover_booking_ids.includes(first.id)) &&
    first.end_date === second.start_date &&
    first.pickup_window_end <= second.dropoff_window_start
  );
}

/** Written without the commands' conflict rule, so that it can disagree with it. */
function listDoubleBookedCartIds(left, right) {
  const hasOverlap =
    left.start_date <= right.end_date &&
    right.start_date <= left.end_date &&
    !isChosenTurnover(left, right) &&
    !isChosenTurnover(right, left);
  if (!hasOverlap) return [];
  return listBookedCartIds(left).filter((cartId) =>
    listBookedCartIds(right).includes(cartId)
  );
}

export function assertNoUnreportedDoubleBooking({ database }) {
  const bookings = database.listDocuments('bookings');

  function hasAlert(cartId, bookingIds) {
    return database
      .listDocuments('alerts')
      .some(
        ({ details }) =>
          details.cart_id === cartId &&
          bookingIds.includes(details.booking_id) &&
          bookingIds.includes(details.other_booking_id)
      );
  }

  for (const [index, left] of bookings.entries()) {
    for (const right of bookings.slice(index + 1)) {
      for (const cartId of listDoubleBookedCartIds(left, right)) {
        assert.ok(
          hasAlert(cartId, [left.id, right.id]),
          `${cartId} is booked by ${left.id} and ${right.id} with no alert or turnover`
        );
      }
    }
  }
}

export function assertBookingsMatchStops({ database }) {
  for (const booking of database.listDocuments('bookings')) {
    const stops = database
      .listDocuments('stops')
      .filter(({ booking_id }) => booking_id === booking.id);
    assert.deepEqual(booking, deriveBookingState(booking, stops));
  }
}

/** A rented cart that no booking holds would never be picked up. */
export function assertRentedCartsHeld({ database }) {
  const heldCartIds = database
    .listDocuments('bookings')
    .flatMap(({ held_cart_ids }) => held_cart_ids);
  for (const { id, status } of database.listDocuments('carts')) {
    assert.ok(
      status !== 'rented' || heldCartIds.includes(id),
      `${id} is rented, and no booking holds it`
    );
  }
}
