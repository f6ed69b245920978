import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { subscribeToTriggerEvents } from '@/lib/demo/subscribeToTriggerEvents';
import { createTestServer } from '@/test/harness/createTestServer';

import { buildInitialDocuments } from './buildInitialDocuments';
import { wrapMethods } from './wrapMethods';

const MAX_SERVICE_LATENCY_MS = SECOND_MS;
const MAX_TRIGGER_DELAY_MS = 5 * MINUTE_MS;
const DUPLICATE_TRIGGER_PROBABILITY = 0.3;

/** An in-memory server whose triggers run late, in any order and sometimes twice. */
export function createSimulatedServer({
  clock,
  chooser,
  mutations,
  reportError,
}) {
  const testServer = createTestServer(buildInitialDocuments(), clock);

  // Other requests run while a command waits for the geocoder or the bucket.
  function addLatency(service) {
    return wrapMethods(service, (method) => async (...args) => {
      await clock.waitForDelay(chooser.chooseDelayMs(MAX_SERVICE_LATENCY_MS));
      return method(...args);
    });
  }

  const server = {
    ...testServer,
    geocoder: addLatency(testServer.geocoder),
    objectStorage: addLatency(testServer.objectStorage),
    pendingTriggerCount: 0,
    /** Every document change so far. */
    changes: [],
  };

  async function deliverEvent(runTrigger) {
    server.pendingTriggerCount += 1;
    await clock.waitForDelay(chooser.chooseDelayMs(MAX_TRIGGER_DELAY_MS));
    await runTrigger().catch(reportError);
    server.pendingTriggerCount -= 1;
  }

  server.database.subscribeToChanges((changes) =>
    server.changes.push(...changes)
  );
  subscribeToTriggerEvents(
    mutations.mutateTriggerServices?.(server) ?? server,
    (runTrigger) => {
      void deliverEvent(runTrigger);
      if (chooser.chooseBoolean(DUPLICATE_TRIGGER_PROBABILITY)) {
        void deliverEvent(runTrigger);
      }
    }
  );
  return server;
}
