import { array } from 'yup';

import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import type { Transaction } from '@/domain/services/database';
import type { Stop } from '@/domain/stops/types';
import { MAX_STOPS_PER_ASSIGNMENT } from '@/domain/validation/limits';

export const stopIdsSchema = array(idSchema)
  .required()
  .min(1)
  .max(MAX_STOPS_PER_ASSIGNMENT);

/** Returns each stop once, or null when an id is unknown or another company's. */
export async function loadStops(
  transaction: Transaction,
  companyId: string,
  stopIds: readonly string[]
): Promise<Stop[] | null> {
  const stops = await Promise.all(
    [...new Set(stopIds)].map((id) =>
      getCompanyDocument(transaction, companyId, 'stops', id)
    )
  );
  return stops.every((stop) => stop !== null) ? stops : null;
}
