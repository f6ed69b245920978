import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { queryBookingsHoldingCarts } from '@/domain/queries/bookingQueries';
import { NOT_FOUND, type NotFound } from '@/domain/server/defineCommand';
import type { Transaction } from '@/domain/services/database';

import { type CartConflict, findCartConflicts } from './cartConflicts';
import type { Booking } from './types';

export type CartRefusal =
  | NotFound
  | { ok: false; code: 'cart_retired'; cart_id: string }
  | { ok: false; code: 'cart_conflict'; conflicts: CartConflict[] };

interface AvailabilityRequest {
  booking: Booking;
  cartIds: string[];
  /** A cart that the booking already holds may be retired. */
  previousCartIds: string[];
  acceptedTurnoverIds?: string[];
}

/** Checks `cartIds` for the dates of `booking`, and returns the turnovers to store. */
export async function checkCartAvailability(
  transaction: Transaction,
  {
    booking,
    cartIds,
    previousCartIds,
    acceptedTurnoverIds = [],
  }: AvailabilityRequest
): Promise<{ ok: true; turnoverIds: string[] } | CartRefusal> {
  const companyId = booking.company_id;
  const carts = (
    await Promise.all(
      cartIds.map((id) =>
        getCompanyDocument(transaction, companyId, 'carts', id)
      )
    )
  ).filter((cart) => cart !== null);
  if (carts.length < cartIds.length) return NOT_FOUND;

  const retiredCart = carts.find(
    (cart) => cart.retired && !previousCartIds.includes(cart.id)
  );
  if (retiredCart) {
    return { ok: false, code: 'cart_retired', cart_id: retiredCart.id };
  }

  // Firestore rejects an array filter with no values.
  const otherBookings =
    cartIds.length > 0
      ? await transaction.query(
          queryBookingsHoldingCarts(companyId, cartIds, booking.start_date)
        )
      : [];
  const conflicts = findCartConflicts(booking, carts, otherBookings);
  const areAllAccepted = conflicts.every(
    (conflict) =>
      conflict.allows_turnover &&
      acceptedTurnoverIds.includes(conflict.booking_id)
  );
  if (!areAllAccepted) return { ok: false, code: 'cart_conflict', conflicts };

  const newIds = conflicts.map((conflict) => conflict.booking_id);
  return {
    ok: true,
    turnoverIds: [...new Set([...booking.turnover_booking_ids, ...newIds])],
  };
}
