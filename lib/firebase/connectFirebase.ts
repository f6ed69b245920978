import { initializeApp } from 'firebase/app';
import type { Persistence } from 'firebase/auth';

import type { FirebaseConfig } from '@/lib/config/readAppConfig';
import type { ServerConnection } from '@/lib/services/authService';

import { createFirebaseAuthService } from './createFirebaseAuthService';
import { createFirebaseBackend } from './createFirebaseBackend';
import { createFirebaseClients } from './createFirebaseClients';

/** Each `appName` is an independent connection with its own signed-in user. */
export function connectFirebase(
  config: FirebaseConfig,
  persistence: Persistence,
  appName?: string
): ServerConnection {
  const app = initializeApp(config.options, appName);
  const clients = createFirebaseClients(app, config, persistence);
  return {
    auth: createFirebaseAuthService(clients.auth),
    createBackend: (userId) => createFirebaseBackend(clients, userId),
  };
}
