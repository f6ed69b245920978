import { object, string } from 'yup';

import { createAlert } from '@/domain/alerts/createAlert';
import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import { completeStop } from '@/domain/inspections/completeStop';
import { listHolderAlerts } from '@/domain/inspections/listHolderAlerts';
import { loadCompletionTarget } from '@/domain/inspections/loadCompletionTarget';
import { writeCompletion } from '@/domain/inspections/writeCompletion';
import { notifyStopDrivers } from '@/domain/notifications/writeNotifications';
import { queryCartHistory } from '@/domain/queries/evidenceQueries';
import { queryCartHolders } from '@/domain/queries/inspectionQueries';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { OFFICE_ROLES } from '@/domain/users/types';
import { MAX_NOTE_LENGTH } from '@/domain/validation/limits';

export const closeReasonSchema = string()
  .trim()
  .required()
  .max(MAX_NOTE_LENGTH);

type CloseStopResult =
  { ok: true } | { ok: false; code: 'stop_canceled' | 'stop_done' } | NotFound;

/** Completes a stop without a video, with the effects of its inspection. */
export function closeStop(
  context: CommandContext,
  input: { stop_id: string; reason: string }
): Promise<CloseStopResult> {
  const { caller, clock, company, database } = context;
  return database.runTransaction<CloseStopResult>(async (transaction) => {
    const stop = await getCompanyDocument(
      transaction,
      company.id,
      'stops',
      input.stop_id
    );
    const target =
      stop && (await loadCompletionTarget(transaction, stop, stop.cart_id));
    if (!target) return NOT_FOUND;
    if (stop.close_reason !== null) return { ok: true };
    if (stop.status === 'done') return { ok: false, code: 'stop_done' };
    if (stop.status === 'canceled') return { ok: false, code: 'stop_canceled' };

    const completion = {
      driver_id: stop.driver_id,
      completed_by: caller.id,
      completed_at: clock.getNow().toISOString(),
      inspection_id: null,
      close_reason: input.reason,
      lat: null,
      lng: null,
    };
    const changes = completeStop(target, completion);
    const [[lastStop], cartHolders] = await Promise.all([
      transaction.query({
        ...queryCartHistory(company.id, stop.cart_id),
        limit: 1,
      }),
      transaction.query(queryCartHolders(company.id, stop.cart_id)),
    ]);
    const isWithNextGuest =
      stop.type === 'pickup' &&
      lastStop?.type === 'dropoff' &&
      lastStop.booking_id !== stop.booking_id &&
      lastStop.completed_at === target.cart.status_changed_at;
    await writeCompletion(
      transaction,
      stop.booking_id,
      isWithNextGuest ? { ...changes, carts: [] } : changes
    );
    const alertSource = { ...stop, user_id: caller.id };
    for (const details of listHolderAlerts(target, completion, cartHolders)) {
      transaction.set(
        'alerts',
        createAlert(alertSource, details, completion.completed_at)
      );
    }
    // For its driver, a closed stop is a canceled trip.
    await notifyStopDrivers(context, transaction, {
      kind: 'canceled',
      stops: [stop],
    });
    return { ok: true };
  });
}

export const closeStopCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema: object({ stop_id: idSchema, reason: closeReasonSchema }),
  handler: closeStop,
});
