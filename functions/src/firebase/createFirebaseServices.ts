import { randomUUID } from 'node:crypto';

import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { ServerServices } from '@/domain/services/serverServices';
import { systemClock } from '@/domain/time/systemClock';

import { createFirebaseAccountAdmin } from './createFirebaseAccountAdmin';
import { createFirestoreDatabase } from './createFirestoreDatabase';

export type FirebaseServices = Pick<
  ServerServices,
  'database' | 'accountAdmin' | 'clock' | 'createId'
>;

/** Returns the services that need no configuration beyond the project of `app`. */
export function createFirebaseServices(app: App): FirebaseServices {
  return {
    database: createFirestoreDatabase(getFirestore(app)),
    accountAdmin: createFirebaseAccountAdmin(getAuth(app)),
    clock: systemClock,
    createId: () => randomUUID(),
  };
}
