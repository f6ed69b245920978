import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import {
  addNetworkFaults,
  sendWithFaults,
} from '@/dev/standIns/addNetworkFaults';
import { PROFILE_KEY } from '@/lib/session/createSessionManager';
import { createVersionedStorage } from '@/lib/storage/createVersionedStorage';
import { createFakeClock } from '@/test/fakes/createFakeClock';

import {
  createEmulatorConnection,
  signInBackend,
} from './createEmulatorConnection';
import { waitForValue } from './waitForValue';

// A test can end while its phone has a request in flight, which the SDK cannot
// abort. Until that socket closes, it keeps the Jest worker from exiting.
afterAll(() =>
  waitForValue(
    process.getActiveResourcesInfo,
    (resources) => !resources.includes('TCPSocketWrap')
  )
);

function createPhoneConnection(company, deviceStatus) {
  const connection = createEmulatorConnection();
  const conditions = {
    deviceStatus,
    faults: createStore(() => ({ fault: null })),
  };

  return {
    auth: {
      ...connection.auth,
      signIn: (email, password) =>
        sendWithFaults(conditions, () =>
          connection.auth.signIn(email, password)
        ),
    },
    createBackend: (userId) =>
      addNetworkFaults(connection.createBackend(userId), conditions),
    setFault: (fault) => conditions.faults.setState({ fault }),
    async restoreSignIn(storage, userId) {
      await signInBackend(company, userId, connection);
      await createVersionedStorage(storage, 'app').writeValue(PROFILE_KEY, {
        user: await company.getDocument('users', userId),
        company: await company.getDocument('companies', company.id),
      });
    },
  };
}

/** Stores a part of zeros in the dev bucket, for the fake video store. */
async function putPart(url, byteCount) {
  const body = new Uint8Array(byteCount);
  return (await fetch(url, { method: 'PUT', body })).status;
}

/**
 * Returns `options` for `createTestPhone` or `renderApp`, changed so that the
 * phone uses the emulators. Its fake clock starts at the real time.
 */
export function createEmulatorPhoneOptions(company, options = {}) {
  const deviceStatus =
    options.services?.deviceStatus ??
    createStore(() => ({ isConnected: true, isForeground: true }));

  return {
    ...options,
    server: {
      clock: createFakeClock(options.now ?? new Date().toISOString()),
      createId: () => randomUUID(),
      database: company.database,
      objectStorage: { putPart },
    },
    services: {
      server: createPhoneConnection(company, deviceStatus),
      deviceStatus,
      ...options.services,
    },
  };
}
