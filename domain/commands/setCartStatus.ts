import { type InferType, boolean, object, string } from 'yup';

import { isCartCheckedIn } from '@/domain/bookings/bookingProgress';
import type { Booking } from '@/domain/bookings/types';
import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import type { CartStatus } from '@/domain/fleet/types';
import { releaseUncollectedCart } from '@/domain/inspections/releaseUncollectedCart';
import { queryCartHolders } from '@/domain/queries/inspectionQueries';
import { queryBookingStops } from '@/domain/queries/syncQueries';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import type { DatabaseReader } from '@/domain/services/database';
import { OFFICE_ROLES } from '@/domain/users/types';

const schema = object({
  cart_id: idSchema,
  status: string()
    .required()
    .oneOf(['available', 'maintenance'] as const),
  /** Confirms that a cart that a pickup left behind is back. */
  is_recovered: boolean(),
});

type SetCartStatusResult = { ok: true; status: CartStatus } | NotFound;

/** Returns whether `cartId` is checked in and still has a pickup to come. */
async function isCartOnRental(
  reader: DatabaseReader,
  holders: readonly Booking[],
  cartId: string
): Promise<boolean> {
  const stopLists = await Promise.all(
    holders
      .filter(
        (booking) =>
          booking.status !== 'booked' &&
          !booking.uncollected_cart_ids.includes(cartId)
      )
      .map((booking) =>
        reader.query(queryBookingStops(booking.company_id, booking.id))
      )
  );
  return stopLists.some((stops) => isCartCheckedIn(stops, cartId));
}

/**
 * Sets or clears maintenance, and recovers a cart that a pickup left behind.
 * A cart that a guest still has becomes `rented` instead of `available`.
 */
export function setCartStatus(
  { clock, company, database }: CommandContext,
  input: InferType<typeof schema>
): Promise<SetCartStatusResult> {
  return database.runTransaction<SetCartStatusResult>(async (transaction) => {
    const cart = await getCompanyDocument(
      transaction,
      company.id,
      'carts',
      input.cart_id
    );
    if (!cart) return NOT_FOUND;

    const holders = await transaction.query(
      queryCartHolders(company.id, cart.id)
    );
    const wasLeftBehind = holders.some((booking) =>
      booking.uncollected_cart_ids.includes(cart.id)
    );
    const isWithGuest =
      (wasLeftBehind && !input.is_recovered) ||
      (await isCartOnRental(transaction, holders, cart.id));
    if (input.is_recovered) {
      await releaseUncollectedCart(transaction, company.id, cart.id);
    }

    const now = clock.getNow().toISOString();
    const status =
      input.status === 'available' && isWithGuest ? 'rented' : input.status;
    // Advancing `status_changed_at` would override an inspection that is still unsent.
    if (status !== cart.status) {
      transaction.update('carts', cart.id, { status, status_changed_at: now });
    }
    const wasWithGuest = cart.status === 'rented' || wasLeftBehind;
    if (wasWithGuest && !isWithGuest && company.yard_lat !== null) {
      transaction.update('carts', cart.id, {
        last_lat: company.yard_lat,
        last_lng: company.yard_lng,
        last_seen_at: now,
      });
    }
    return { ok: true, status };
  });
}

export const setCartStatusCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: setCartStatus,
});
