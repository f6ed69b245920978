import { type InferType, boolean, object } from 'yup';

import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import { queryCartHolders } from '@/domain/queries/inspectionQueries';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { OFFICE_ROLES } from '@/domain/users/types';

const schema = object({ cart_id: idSchema, retired: boolean().required() });

type SetCartRetiredResult =
  { ok: true } | { ok: false; code: 'cart_in_use' } | NotFound;

/** Retires a cart that no booking holds, or restores one. Its history stays. */
export function setCartRetired(
  { company, database }: CommandContext,
  { cart_id: cartId, retired }: InferType<typeof schema>
): Promise<SetCartRetiredResult> {
  return database.runTransaction<SetCartRetiredResult>(async (transaction) => {
    const cart = await getCompanyDocument(
      transaction,
      company.id,
      'carts',
      cartId
    );
    if (!cart) return NOT_FOUND;

    const holders = await transaction.query(
      queryCartHolders(company.id, cartId)
    );
    if (retired && holders.length > 0) {
      return { ok: false, code: 'cart_in_use' };
    }

    transaction.update('carts', cartId, { retired });
    return { ok: true };
  });
}

export const setCartRetiredCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: setCartRetired,
});
