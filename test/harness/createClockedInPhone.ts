import { flushTasks } from '@/test/fakes/createFakeClock';

import { createTestPhone } from './createTestPhone';

/** Takes the options of `createTestPhone`, and clocks the driver in. */
export async function createClockedInPhone(options = {}) {
  const phone = await createTestPhone(options);
  await phone.session.tracker.clockIn();
  await flushTasks();
  return phone;
}

/** Clocks out, and returns the server's newest shift once its triggers have run. */
export async function clockOutPhone(phone) {
  await phone.session.tracker.clockOut();
  await flushTasks();
  return phone.database.listDocuments('shifts').at(-1);
}

export function listStoredPoints(phone) {
  return phone.database
    .listDocuments('points')
    .flatMap((batch) => batch.points);
}
