import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { FIREBASE_OPTIONS, LOOPBACK_HOST, PORTS } from '@/dev/config/servers';
import { TEST_PASSWORD } from '@/dev/logins';
import { connectFirebase } from '@/lib/firebase/connectFirebase';

/** Returns the app's real `ServerConnection`. `ports` replaces emulator ports. */
export function createEmulatorConnection(ports = {}) {
  const emulators = {
    host: LOOPBACK_HOST,
    authPort: PORTS.auth,
    firestorePort: PORTS.firestore,
    functionsPort: PORTS.functions,
    ...ports,
  };
  return connectFirebase(
    { options: FIREBASE_OPTIONS, emulators },
    inMemoryPersistence,
    randomUUID()
  );
}

/** Signs `connection` in as a member of `company` and returns their `Backend`. */
export async function signInBackend(
  company,
  userId,
  connection = createEmulatorConnection()
) {
  const result = await connection.auth.signIn(
    company.getEmail(userId),
    TEST_PASSWORD
  );
  if (!result.ok) {
    throw new Error(`sign-in of ${userId} returned ${result.code}`);
  }
  return connection.createBackend(result.userId);
}

/** An open connection keeps the process from exiting. */
async function closeEmulatorConnections() {
  await Promise.all(getApps().map(deleteApp));
}

// Outside Jest, the caller closes the connections.
globalThis.afterAll?.(closeEmulatorConnections);
