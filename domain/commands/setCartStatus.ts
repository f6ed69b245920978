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
import type { Instant } from '@/domain/time/types';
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

/** Returns when `cartId` was dropped off with a guest who still has it. */
async function findRentedSince(
  reader: DatabaseReader,
  holders: readonly Booking[],
  cartId: string
): Promise<Instant | undefined> {
  const stopLists = await Promise.all(
    holders
      .filter((booking) => booking.status !== 'booked')
      .map(async ({ id, company_id, uncollected_cart_ids }) => {
        const stops = await reader.query(queryBookingStops(company_id, id));
        const hasCart =
          uncollected_cart_ids.includes(cartId) ||
          isCartCheckedIn(stops, cartId);
        return hasCart
          ? stops.filter(
              (stop) => stop.type === 'dropoff' && stop.cart_id === cartId
            )
          : [];
      })
  );
  return stopLists
    .flat()
    .flatMap((stop) => stop.completed_at ?? [])
    .sort()
    .at(-1);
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
    const otherHolders = holders.filter(
      (booking) => !booking.uncollected_cart_ids.includes(cart.id)
    );
    const wasLeftBehind = otherHolders.length < holders.length;
    const rentedSince = await findRentedSince(
      transaction,
      input.is_recovered ? otherHolders : holders,
      cart.id
    );
    if (input.is_recovered) {
      await releaseUncollectedCart(transaction, company.id, cart.id);
    }

    const now = clock.getNow().toISOString();
    const status =
      input.status === 'available' && rentedSince ? 'rented' : input.status;
    // A newer `status_changed_at` overrides an inspection that is still unsent, so
    // it advances only for a change to the status that the office chose.
    if (status !== cart.status) {
      transaction.update('carts', cart.id, {
        status,
        status_changed_at: status === 'rented' ? rentedSince : now,
      });
    }
    const wasWithGuest = cart.status === 'rented' || wasLeftBehind;
    const isWithGuest =
      rentedSince !== undefined || (wasLeftBehind && !input.is_recovered);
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
