import { deriveBookingState } from '@/domain/bookings/deriveBookingState';
import { queryCartHolders } from '@/domain/queries/inspectionQueries';
import { queryBookingStops } from '@/domain/queries/syncQueries';
import type { Transaction } from '@/domain/services/database';

/**
 * Records that a cart left behind at a pickup has been recovered, so that its
 * booking can complete. `excludedBookingId` is a booking that the caller writes.
 */
export async function releaseUncollectedCart(
  transaction: Transaction,
  companyId: string,
  cartId: string,
  excludedBookingId?: string
): Promise<void> {
  const holders = await transaction.query(queryCartHolders(companyId, cartId));
  const waitingBookings = holders.filter(
    (booking) =>
      booking.id !== excludedBookingId &&
      booking.uncollected_cart_ids.includes(cartId)
  );
  for (const booking of waitingBookings) {
    const stops = await transaction.query(
      queryBookingStops(companyId, booking.id)
    );
    const uncollectedCartIds = booking.uncollected_cart_ids.filter(
      (id) => id !== cartId
    );
    transaction.set(
      'bookings',
      deriveBookingState(
        { ...booking, uncollected_cart_ids: uncollectedCartIds },
        stops
      )
    );
  }
}
