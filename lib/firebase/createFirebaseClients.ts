import type { FirebaseApp } from 'firebase/app';
import {
  type Auth,
  type Persistence,
  connectAuthEmulator,
  initializeAuth,
} from 'firebase/auth';
import {
  type Firestore,
  connectFirestoreEmulator,
  getFirestore,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {
  type Functions,
  connectFunctionsEmulator,
  getFunctions,
} from 'firebase/functions';

import type { FirebaseConfig } from '@/lib/config/readAppConfig';

export interface FirebaseClients {
  auth: Auth;
  /** Serves listeners only. */
  firestore: Firestore;
  /**
   * Serves writes and single reads, as one HTTP request each. The full client
   * would queue every retry of the outbox, and show listeners unconfirmed writes.
   */
  firestoreLite: lite.Firestore;
  functions: Functions;
}

export function createFirebaseClients(
  app: FirebaseApp,
  { functionsRegion, emulators }: FirebaseConfig,
  persistence: Persistence
): FirebaseClients {
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const firestoreLite = lite.getFirestore(app);
  const functions = getFunctions(app, functionsRegion);

  // The client logs the body of a failed request, which can hold locations.
  lite.setLogLevel('silent');

  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, host, firestorePort);
    lite.connectFirestoreEmulator(firestoreLite, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }
  return { auth, firestore, firestoreLite, functions };
}
