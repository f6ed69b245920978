import { isStopUnfinished } from '@/domain/stops/stopStatus';
import { buildStopEvent } from '@/test/builders';

import { sendLoggedCommand } from './sendLoggedCommand';

export function listOwnStops(phone) {
  return phone
    .listDocuments('stops')
    .filter((stop) => stop.driver_id === phone.userId)
    .filter(isStopUnfinished);
}

export async function claimStop(phone, chooser) {
  const stop = chooser.chooseItem(
    phone.listDocuments('stops').filter(({ status }) => status === 'open')
  );
  if (stop) await sendLoggedCommand(phone, 'claimStop', { stop_id: stop.id });
}

export async function releaseStop(phone, chooser) {
  const stop = chooser.chooseItem(listOwnStops(phone));
  if (stop) await sendLoggedCommand(phone, 'releaseStop', { stop_id: stop.id });
}

/** Reports "Not here yet" for an arrived stop, or else "Can't complete". */
export async function reportStopEvent(phone, chooser) {
  const { clock, createId } = phone.services;
  const stop = chooser.chooseItem(listOwnStops(phone));
  if (!stop) return;
  const event = buildStopEvent({
    id: createId(),
    user_id: phone.userId,
    stop_id: stop.id,
    occurred_at: clock.getNow().toISOString(),
    ...(stop.status === 'arrived'
      ? { kind: 'arrival_undone' }
      : { kind: 'blocked', reason: 'no_access' }),
  });
  await phone.session.outbox.enqueueRecord({ kind: 'stop_event', event });
}
