import { randomUUID } from 'node:crypto';

import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { EMULATOR_ADDRESSES, FIREBASE_OPTIONS } from '@/dev/config/servers';
import { TEST_PASSWORD } from '@/dev/logins';
import { connectFirebase } from '@/lib/firebase/connectFirebase';

// An open connection keeps the Jest worker from exiting.
afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Returns the app's real `ServerConnection`. `ports` replaces emulator ports. */
export function createEmulatorConnection(ports = {}) {
  const emulators = { ...EMULATOR_ADDRESSES, ...ports };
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
