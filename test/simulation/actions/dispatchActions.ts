import { isStopUnfinished } from '@/domain/stops/stopStatus';

import { DRIVER_IDS } from '../buildInitialDocuments';
import { sendLoggedCommand } from './sendLoggedCommand';

function chooseStopIds(phone, chooser, maxCount) {
  const stops = phone.listDocuments('stops').filter(isStopUnfinished);
  const stopIds = stops
    .slice(0, maxCount)
    .map(() => chooser.chooseItem(stops).id);
  return [...new Set(stopIds)];
}

export function assignStops(phone, chooser) {
  return sendLoggedCommand(phone, 'assignStops', {
    stop_ids: chooseStopIds(phone, chooser, 3),
    driver_id: chooser.chooseItem(DRIVER_IDS),
  });
}

export function publishStops(phone, chooser) {
  return sendLoggedCommand(phone, 'publishStops', {
    stop_ids: chooseStopIds(phone, chooser, 2),
  });
}

export function closeStop(phone, chooser) {
  const [stopId] = chooseStopIds(phone, chooser, 1);
  return sendLoggedCommand(phone, 'closeStop', {
    stop_id: stopId,
    reason: 'The guest came to the yard',
  });
}

export async function handleAlert(phone, chooser) {
  const alert = chooser.chooseItem(phone.listDocuments('alerts'));
  if (!alert) return;
  const name =
    alert.details.kind === 'cart_left_behind' ? 'reopenPickup' : 'resolveAlert';
  await sendLoggedCommand(phone, name, { alert_id: alert.id });
}

export async function correctShift(phone, chooser) {
  const shift = chooser.chooseItem(phone.listDocuments('shifts'));
  if (!shift) return;
  await sendLoggedCommand(phone, 'correctShift', {
    shift_id: shift.id,
    clock_in: shift.clock_in,
    clock_out: phone.services.clock.getNow().toISOString(),
    reason: 'Forgot to clock out',
  });
}
