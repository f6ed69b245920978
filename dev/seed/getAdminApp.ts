import { type App, getApps, initializeApp } from 'firebase-admin/app';

import { EMULATOR_ENVIRONMENT, PROJECT_ID } from '@/dev/config/servers';

/** Returns the firebase-admin app, which is connected to the emulators. */
export function getAdminApp(): App {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });
}
