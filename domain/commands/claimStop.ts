import { object } from 'yup';

import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import { isActiveDriver } from '@/domain/dispatch/assignment';
import { queryDriverStops } from '@/domain/queries/routeQueries';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { insertStopsByWindow } from '@/domain/stops/routeOrder';

type ClaimStopResult =
  | { ok: true }
  | { ok: false; code: 'stop_already_claimed' | 'stop_canceled' | 'stop_done' }
  | { ok: false; code: 'forbidden' }
  | NotFound;

/** Assigns an open stop to the caller. Succeeds when it is already theirs. */
export function claimStop(
  { database, caller, company }: CommandContext,
  input: { stop_id: string }
): Promise<ClaimStopResult> {
  return database.runTransaction<ClaimStopResult>(async (transaction) => {
    const stop = await getCompanyDocument(
      transaction,
      company.id,
      'stops',
      input.stop_id
    );
    if (!stop) return NOT_FOUND;
    // A concurrent deactivation reopens only the stops that the driver has by then.
    const driver = await transaction.get('users', caller.id);
    if (!driver || !isActiveDriver(driver)) {
      return { ok: false, code: 'forbidden' };
    }
    if (stop.status === 'canceled') return { ok: false, code: 'stop_canceled' };
    if (stop.status === 'done') return { ok: false, code: 'stop_done' };
    if (stop.driver_id === caller.id) return { ok: true };
    if (stop.status !== 'open') {
      return { ok: false, code: 'stop_already_claimed' };
    }

    const dayStops = await transaction.query(
      queryDriverStops(company.id, caller.id, stop.date)
    );
    const changedStops = insertStopsByWindow(dayStops, [stop], caller.id);
    for (const changedStop of changedStops) {
      transaction.set('stops', changedStop);
    }
    return { ok: true };
  });
}

export const claimStopCommand = defineCommand({
  roles: ['driver'],
  schema: object({ stop_id: idSchema }),
  handler: claimStop,
});
