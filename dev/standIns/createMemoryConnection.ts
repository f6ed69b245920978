import { type StoreApi, createStore } from 'zustand/vanilla';

import { TEST_PASSWORD } from '@/dev/logins';
import { createMemoryBackend } from '@/lib/demo/createMemoryBackend';
import type { MemoryServer } from '@/lib/demo/subscribeToTriggerEvents';
import type { ServerConnection } from '@/lib/services/authService';
import type { DeviceStatusStore } from '@/lib/services/deviceStatus';
import type { KeyValueStorage } from '@/lib/services/keyValueStorage';
import { PROFILE_KEY } from '@/lib/session/createSessionManager';
import { createVersionedStorage } from '@/lib/storage/createVersionedStorage';

import {
  type NetworkConditions,
  type NetworkFault,
  addNetworkFaults,
  sendWithFaults,
} from './addNetworkFaults';

export interface MemoryConnection extends ServerConnection {
  authState: StoreApi<{ userId: string | null }>;
  setFault(fault: NetworkFault | null): void;
  /** Makes the next launch with `storage` start signed in as `userId`. */
  restoreSignIn(storage: KeyValueStorage, userId: string): Promise<void>;
}

/** One phone's connection to an in-memory server. Every user has `TEST_PASSWORD`. */
export function createMemoryConnection(
  server: MemoryServer,
  deviceStatus: DeviceStatusStore
): MemoryConnection {
  const authState = createStore<{ userId: string | null }>(() => ({
    userId: null,
  }));
  const conditions: NetworkConditions = {
    deviceStatus,
    faults: createStore<{ fault: NetworkFault | null }>(() => ({
      fault: null,
    })),
  };

  return {
    authState,
    setFault: (fault) => conditions.faults.setState({ fault }),
    createBackend: (userId) =>
      addNetworkFaults(createMemoryBackend(server, userId), conditions),
    async restoreSignIn(storage, userId) {
      const user = await server.database.get('users', userId);
      if (!user) throw new Error(`users/${userId} does not exist`);
      const company = await server.database.get('companies', user.company_id);
      await createVersionedStorage(storage, 'app').writeValue(PROFILE_KEY, {
        user,
        company,
      });
      authState.setState({ userId });
    },
    auth: {
      signIn: (email, password) =>
        sendWithFaults(conditions, async () => {
          const userId = await server.accountAdmin.findAccountId(email);
          if (!userId || password !== TEST_PASSWORD) {
            return { ok: false, code: 'wrong_credentials' };
          }
          authState.setState({ userId });
          return { ok: true, userId };
        }),
      sendPasswordReset: () =>
        sendWithFaults(conditions, async () => ({ ok: true })),
      signOut: async () => authState.setState({ userId: null }),
      subscribeToUserId: (listener) =>
        authState.subscribe(({ userId }) => listener(userId)),
    },
  };
}
