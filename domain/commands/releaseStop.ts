import { object } from 'yup';

import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import { notifyOpenStops } from '@/domain/notifications/writeNotifications';
import { queryUserStopEvents } from '@/domain/queries/routeQueries';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { applyStopEvent } from '@/domain/stops/applyStopEvent';
import { createOpenStop } from '@/domain/stops/stopStatus';

type ReleaseStopResult =
  | { ok: true }
  | {
      ok: false;
      code: 'stop_arrived' | 'stop_reassigned' | 'stop_canceled' | 'stop_done';
    }
  | NotFound;

/** Reopens the caller's assigned stop. Succeeds when it is already open. */
export function releaseStop(
  context: CommandContext,
  input: { stop_id: string }
): Promise<ReleaseStopResult> {
  const { database, caller, company } = context;
  return database.runTransaction<ReleaseStopResult>(async (transaction) => {
    const stop = await getCompanyDocument(
      transaction,
      company.id,
      'stops',
      input.stop_id
    );
    if (!stop) return NOT_FOUND;
    if (stop.status === 'open') return { ok: true };
    if (stop.status === 'canceled') return { ok: false, code: 'stop_canceled' };
    if (stop.status === 'done') return { ok: false, code: 'stop_done' };
    if (stop.driver_id !== caller.id) {
      return { ok: false, code: 'stop_reassigned' };
    }

    // This command can run before the trigger of a preceding `arrival_undone`.
    const events = await transaction.query(
      queryUserStopEvents(company.id, caller.id, stop.id)
    );
    const { status } = events
      .filter((event) => !event.applied_at)
      .reduce(applyStopEvent, stop);
    if (status === 'arrived') return { ok: false, code: 'stop_arrived' };

    const openStop = createOpenStop(stop);
    transaction.set('stops', openStop);
    await notifyOpenStops(context, transaction, {
      stops: [openStop],
      excludedUserId: caller.id,
    });
    return { ok: true };
  });
}

export const releaseStopCommand = defineCommand({
  roles: ['driver'],
  schema: object({ stop_id: idSchema }),
  handler: releaseStop,
});
