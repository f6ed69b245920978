import { createAlert } from '@/domain/alerts/createAlert';
import type { AlertDetails } from '@/domain/alerts/types';
import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import type { Trigger } from '@/domain/server/trigger';
import type { ServerServices } from '@/domain/services/serverServices';
import { applyStopEvent } from '@/domain/stops/applyStopEvent';
import { isStopUnfinished } from '@/domain/stops/stopStatus';

/** Applies a stop event once, and raises an alert for a `blocked` event. */
export function processStopEvent(
  { database, clock }: ServerServices,
  eventId: string
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const event = await transaction.get('stop_events', eventId);
    if (!event || event.applied_at) return;
    transaction.update('stop_events', event.id, {
      applied_at: clock.getNow().toISOString(),
    });

    const stop = await getCompanyDocument(
      transaction,
      event.company_id,
      'stops',
      event.stop_id
    );
    if (!stop) return;
    const changedStop = applyStopEvent(stop, event);
    if (changedStop !== stop) transaction.set('stops', changedStop);

    // The office needs the report even when the stop now has another driver.
    if (event.kind === 'blocked' && event.reason && isStopUnfinished(stop)) {
      const details: AlertDetails = {
        kind: 'stop_blocked',
        stop_id: stop.id,
        booking_id: stop.booking_id,
        cart_id: stop.cart_id,
        reason: event.reason,
        note: event.note,
      };
      transaction.set('alerts', createAlert(event, details, event.occurred_at));
    }
  });
}

export const processStopEventTrigger: Trigger = {
  collection: 'stop_events',
  event: 'created',
  handler: processStopEvent,
};
