import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CACHE_DIRECTORY } from '@/dev/cli/paths';
import { startServerProcess } from '@/dev/cli/processes';
import { ScriptError } from '@/dev/cli/runScript';
import { waitUntil } from '@/dev/cli/waitUntil';
import { PROJECT_ID } from '@/dev/config/servers';

export const EMULATOR_LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');

/**
 * Starts the Auth, Firestore and Functions emulators. The functions sign video
 * URLs for `storageEndpoint`.
 */
export async function startEmulators(storageEndpoint: string): Promise<void> {
  const readLog = (): string => readFileSync(EMULATOR_LOG_PATH, 'utf8');
  startServerProcess(
    'firebase',
    [
      'emulators:start',
      '--config=firebase.dev.json',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
    ],
    {
      logPath: EMULATOR_LOG_PATH,
      environment: {
        STORAGE_ENDPOINT: storageEndpoint,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        // These three let the emulators start without an internet connection.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        METADATA_SERVER_DETECTION: 'none',
        npm_config_offline: 'true',
      },
    }
  );

  await waitUntil(`the emulators (${EMULATOR_LOG_PATH})`, () =>
    readLog().includes('All emulators ready')
  );
  if (readLog().includes('Failed to load function definition')) {
    throw new ScriptError(
      `The functions failed to load. See ${EMULATOR_LOG_PATH}.`
    );
  }
}
