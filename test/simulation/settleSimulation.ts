import assert from 'node:assert/strict';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { retryRefusedWork } from '@/lib/session/retryRefusedWork';
import { UPLOAD_PHASES } from '@/lib/uploads/uploadPhases';

import { clearFaults } from './faults';

const ROUND_RUN_MS = 20 * SECOND_MS;
const ROUND_SKIP_MS = 6 * MINUTE_MS;
/** Two hours: longer than any backoff, and shorter than the outbox's 12-hour timeout. */
const MAX_ROUND_COUNT = 20;

function listPendingWork(phone) {
  if (!phone.session) return ['sign-in'];
  const recordings = phone.session.tracker.recordings.getState();
  return [
    ...phone
      .getOutboxEntries()
      .filter(({ status }) => status !== 'refused')
      .map(({ status, record }) => `${status} ${record.kind} entry`),
    ...phone
      .getUploadItems()
      .filter(({ status }) =>
        ['waiting', 'sending'].includes(UPLOAD_PHASES[status])
      )
      .map(({ status, uploadId }) => `${status} upload ${uploadId}`),
    ...Object.values(recordings)
      .filter(({ pendingPoints }) => pendingPoints.length > 0)
      .map(({ shiftId }) => `points of shift ${shiftId}`),
  ].map((work) => `${phone.name}: ${work}`);
}

function listAllPendingWork({ server, phones }) {
  return [
    ...(server.pendingTriggerCount > 0 ? ['triggers'] : []),
    ...phones.flatMap(listPendingWork),
  ];
}

/**
 * Ends every fault, and waits until nothing is left to send. Users only sign in
 * and retry refused records and videos once; the app must do the rest by itself.
 */
export async function settleSimulation(simulation) {
  const { clock, phones } = simulation;
  simulation.logEvent('settling');
  phones.forEach(clearFaults);
  await clock.advanceTime(ROUND_RUN_MS);
  for (const phone of phones) {
    if (phone.session) retryRefusedWork(phone.session);
    else phone.signIn().catch(simulation.reportError);
  }
  await clock.advanceTime(ROUND_RUN_MS);

  for (let roundCount = 0; roundCount < MAX_ROUND_COUNT; roundCount++) {
    clock.skipTime(ROUND_SKIP_MS);
    await clock.advanceTime(ROUND_RUN_MS);
    if (listAllPendingWork(simulation).length === 0) return;
  }
  assert.fail(`work never finished: ${listAllPendingWork(simulation)}`);
}
