import { subscribeToTriggerEvents } from '@/lib/demo/subscribeToTriggerEvents';
import { createSessionManager } from '@/lib/session/createSessionManager';
import { createFakeClock, flushTasks } from '@/test/fakes/createFakeClock';
import { createFakeServices } from '@/test/fakes/createFakeServices';

import { createTestServer } from './createTestServer';

function startTestServer(documents, now) {
  const server = createTestServer(documents, createFakeClock(now));
  subscribeToTriggerEvents(server);
  return server;
}

/**
 * Launches the app's runtime, without React, on fake device services.
 *
 * - `userId`: who is signed in; null starts signed out.
 * - `documents`, `now`: the new server's data and time.
 * - `server`: another phone's server, to share it.
 * - `services`: replacements for the fakes.
 * - `beforeLaunch(services)`: configures the fakes before the first launch.
 */
export async function createTestPhone(options = {}) {
  const {
    userId = 'driver-1',
    server = startTestServer(options.documents, options.now),
  } = options;
  const services = createFakeServices(server, options.services);
  if (userId) {
    await services.server.restoreSignIn(services.keyValueStorage, userId);
  }
  await options.beforeLaunch?.(services);

  const phone = {
    server,
    services,
    clock: services.clock,
    database: server.database,
    sessionManager: createSessionManager(services),
    get session() {
      return phone.sessionManager.store.getState().session;
    },
    getData: () => phone.session.data.getState(),
    getOutboxEntries: () => phone.session.outbox.store.getState().entries,
    async setConnected(isConnected) {
      services.deviceStatus.setState({ isConnected });
      await flushTasks();
    },
    async setForeground(isForeground) {
      services.deviceStatus.setState({ isForeground });
      await flushTasks();
    },
    /** Ends the process and launches again with the same storage and files. */
    async restartApp() {
      phone.sessionManager.close();
      phone.sessionManager = createSessionManager(services);
      await flushTasks();
    },
  };
  await flushTasks();
  return phone;
}
