import { type InferType, object, string } from 'yup';

import { isCartCheckedIn } from '@/domain/bookings/bookingProgress';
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
});

type SetCartStatusResult = { ok: true; status: CartStatus } | NotFound;

/** Returns whether `cartId` is checked in and still has a pickup to come. */
async function isCartWithGuest(
  reader: DatabaseReader,
  companyId: string,
  cartId: string
): Promise<boolean> {
  const holders = await reader.query(queryCartHolders(companyId, cartId));
  const stopLists = await Promise.all(
    holders
      .filter(
        (booking) =>
          booking.status !== 'booked' &&
          !booking.uncollected_cart_ids.includes(cartId)
      )
      .map((booking) => reader.query(queryBookingStops(companyId, booking.id)))
  );
  return stopLists.some((stops) => isCartCheckedIn(stops, cartId));
}

/**
 * Sets or clears maintenance, and recovers a cart that a pickup left behind.
 * A cart that a guest still rents becomes `rented` instead of `available`.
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

    const isWithGuest = await isCartWithGuest(transaction, company.id, cart.id);
    const status =
      input.status === 'available' && isWithGuest ? 'rented' : input.status;
    await releaseUncollectedCart(transaction, company.id, cart.id);
    // Advancing `status_changed_at` would override an inspection that is still unsent.
    if (status === cart.status) return { ok: true, status };

    const now = clock.getNow().toISOString();
    const returnsToYard =
      cart.status === 'rented' && !isWithGuest && company.yard_lat !== null;
    transaction.update('carts', cart.id, {
      status,
      status_changed_at: now,
      ...(returnsToYard && {
        last_lat: company.yard_lat,
        last_lng: company.yard_lng,
        last_seen_at: now,
      }),
    });
    return { ok: true, status };
  });
}

export const setCartStatusCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: setCartStatus,
});
