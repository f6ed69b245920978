import { type InferType, object } from 'yup';

import { idSchema } from '@/domain/database/idSchema';
import { createCompanyQuery } from '@/domain/database/query';
import {
  type CartNumberTaken,
  findTakenNumbers,
} from '@/domain/fleet/findTakenNumbers';
import { cartNumberSchema, seatCountSchema } from '@/domain/fleet/fleetSchemas';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { OFFICE_ROLES } from '@/domain/users/types';

const schema = object({
  cart_id: idSchema,
  number: cartNumberSchema,
  seats: seatCountSchema,
});

type UpdateCartResult = { ok: true } | CartNumberTaken | NotFound;

export function updateCart(
  { company, database }: CommandContext,
  { cart_id: cartId, number, seats }: InferType<typeof schema>
): Promise<UpdateCartResult> {
  return database.runTransaction<UpdateCartResult>(async (transaction) => {
    const carts = await transaction.query(
      createCompanyQuery('carts', company.id)
    );
    if (!carts.some(({ id }) => id === cartId)) return NOT_FOUND;

    const refusal = findTakenNumbers(
      [number],
      carts.filter(({ id }) => id !== cartId)
    );
    if (refusal) return refusal;

    transaction.update('carts', cartId, { number, seats });
    return { ok: true };
  });
}

export const updateCartCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: updateCart,
});
