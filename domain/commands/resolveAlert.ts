import { object } from 'yup';

import { writeAlertResolution } from '@/domain/alerts/writeAlertResolution';
import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import { OFFICE_ROLES } from '@/domain/users/types';

type ResolveAlertResult =
  { ok: true } | { ok: false; code: 'cart_not_collected' } | NotFound;

/**
 * Removes an alert from Problems. A cart that was left behind must first be
 * recovered or given a new pickup, because no stop refers to it until then.
 */
export function resolveAlert(
  context: CommandContext,
  input: { alert_id: string }
): Promise<ResolveAlertResult> {
  const { company, database } = context;
  return database.runTransaction<ResolveAlertResult>(async (transaction) => {
    const alert = await getCompanyDocument(
      transaction,
      company.id,
      'alerts',
      input.alert_id
    );
    if (!alert) return NOT_FOUND;

    const { details } = alert;
    if (alert.resolved_at === null && details.kind === 'cart_left_behind') {
      const booking = await transaction.get('bookings', details.booking_id);
      if (booking?.uncollected_cart_ids.includes(details.planned_cart_id)) {
        return { ok: false, code: 'cart_not_collected' };
      }
    }
    writeAlertResolution(context, transaction, alert);
    return { ok: true };
  });
}

export const resolveAlertCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema: object({ alert_id: idSchema }),
  handler: resolveAlert,
});
