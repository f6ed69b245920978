import { type InferType, boolean, object } from 'yup';

import { idSchema } from '@/domain/database/idSchema';
import { createCompanyQuery } from '@/domain/database/query';
import { truckNameSchema } from '@/domain/fleet/fleetSchemas';
import { normalizeSearchText } from '@/domain/search/normalizeSearchText';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { OFFICE_ROLES } from '@/domain/users/types';

const schema = object({
  truck_id: idSchema,
  name: truckNameSchema,
  retired: boolean().required(),
});

type SaveTruckResult =
  { ok: true } | { ok: false; code: 'truck_name_taken' } | NotFound;

/** Adds, renames, retires or restores a truck. The client generates a new truck's id. */
export function saveTruck(
  { company, database }: CommandContext,
  { truck_id: id, name, retired }: InferType<typeof schema>
): Promise<SaveTruckResult> {
  return database.runTransaction<SaveTruckResult>(async (transaction) => {
    const storedTruck = await transaction.get('trucks', id);
    if (storedTruck && storedTruck.company_id !== company.id) return NOT_FOUND;

    const trucks = await transaction.query(
      createCompanyQuery('trucks', company.id)
    );
    const isNameTaken = trucks.some(
      (truck) =>
        truck.id !== id &&
        normalizeSearchText(truck.name) === normalizeSearchText(name)
    );
    if (isNameTaken) return { ok: false, code: 'truck_name_taken' };

    transaction.set('trucks', { id, company_id: company.id, name, retired });
    return { ok: true };
  });
}

export const saveTruckCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: saveTruck,
});
