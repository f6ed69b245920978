import { type InferType, array, object } from 'yup';

import { idSchema } from '@/domain/database/idSchema';
import { createCompanyQuery } from '@/domain/database/query';
import {
  type CartNumberTaken,
  findTakenNumbers,
} from '@/domain/fleet/findTakenNumbers';
import { cartNumberSchema, seatCountSchema } from '@/domain/fleet/fleetSchemas';
import { MAX_CARTS_PER_REQUEST } from '@/domain/fleet/parseCartNumbers';
import { normalizeCartNumber } from '@/domain/search/createCartMatcher';
import {
  type CommandContext,
  defineCommand,
} from '@/domain/server/defineCommand';
import { OFFICE_ROLES } from '@/domain/users/types';

const MAX_REQUEST_ID_LENGTH = 64;

const schema = object({
  /** Prefixes the new ids, so that a repeated request recognizes its own carts. */
  request_id: idSchema.max(MAX_REQUEST_ID_LENGTH),
  numbers: array(cartNumberSchema).required().min(1).max(MAX_CARTS_PER_REQUEST),
  seats: seatCountSchema,
});

type AddCartsResult = { ok: true } | CartNumberTaken;

/** Adds every cart, at the yard when one is set, or none when a number is taken. */
export function addCarts(
  { clock, company, createId, database }: CommandContext,
  input: InferType<typeof schema>
): Promise<AddCartsResult> {
  const idPrefix = `${input.request_id}_`;
  const numbersByKey = new Map(
    input.numbers.map((number) => [normalizeCartNumber(number), number])
  );

  return database.runTransaction<AddCartsResult>(async (transaction) => {
    const carts = await transaction.query(
      createCompanyQuery('carts', company.id)
    );
    const refusal = findTakenNumbers(
      input.numbers,
      carts.filter(({ id }) => !id.startsWith(idPrefix))
    );
    if (refusal) return refusal;

    const storedIdsByKey = new Map(
      carts.map((cart) => [normalizeCartNumber(cart.number), cart.id])
    );
    for (const [key, number] of numbersByKey) {
      const storedId = storedIdsByKey.get(key);
      if (storedId) {
        transaction.update('carts', storedId, { seats: input.seats });
        continue;
      }
      transaction.set('carts', {
        id: idPrefix + createId(),
        company_id: company.id,
        number,
        seats: input.seats,
        status: 'available',
        // Precedes every inspection, also one from a phone whose clock is slow.
        status_changed_at: new Date(0).toISOString(),
        last_lat: company.yard_lat,
        last_lng: company.yard_lng,
        last_seen_at:
          company.yard_lat === null ? null : clock.getNow().toISOString(),
        retired: false,
      });
    }
    return { ok: true };
  });
}

export const addCartsCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: addCarts,
});
