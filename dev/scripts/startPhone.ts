import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { ROOT_DIRECTORY } from '@/dev/cli/paths';
import { runExpo } from '@/dev/cli/processes';
import { ScriptError, registerCleanup, runScript } from '@/dev/cli/runScript';
import { FIREBASE_OPTIONS, PORTS } from '@/dev/config/servers';
import { forwardPort } from '@/dev/servers/ports';
import {
  formatTestLogins,
  startSeededBackend,
} from '@/dev/servers/startSeededBackend';

const FORWARDED_PORTS = [
  PORTS.auth,
  PORTS.firestore,
  PORTS.functions,
  PORTS.bucket,
];
const ENVIRONMENT_PATH = path.join(ROOT_DIRECTORY, '.env.development.local');
const ENVIRONMENT_HEADER = '# npm run dev:phone writes and deletes this file.';

function findNetworkAddress(): string {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!networkInterface) {
    throw new ScriptError(
      "This computer has no network address. Connect it to the phone's Wi-Fi."
    );
  }
  return networkInterface.address;
}

/**
 * In a development bundle `.env` overrides the process environment, so the
 * phone would use the real project. Only this file overrides `.env`.
 */
function writeEnvironmentFile(host: string): void {
  if (
    existsSync(ENVIRONMENT_PATH) &&
    !readFileSync(ENVIRONMENT_PATH, 'utf8').startsWith(ENVIRONMENT_HEADER)
  ) {
    throw new ScriptError(
      'This script writes .env.development.local. Move your values to .env.development and delete it.'
    );
  }
  writeFileSync(
    ENVIRONMENT_PATH,
    `${ENVIRONMENT_HEADER}
EXPO_PUBLIC_FIREBASE_PROJECT_ID=${FIREBASE_OPTIONS.projectId}
EXPO_PUBLIC_FIREBASE_API_KEY=${FIREBASE_OPTIONS.apiKey}
EXPO_PUBLIC_FIREBASE_APP_ID=${FIREBASE_OPTIONS.appId}
EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION=us-central1
EXPO_PUBLIC_FIREBASE_EMULATOR_HOST=${host}
`
  );
  registerCleanup(() => rmSync(ENVIRONMENT_PATH));
}

runScript(async () => {
  const { values } = parseArgs({ options: { host: { type: 'string' } } });
  const host = values.host ?? findNetworkAddress();
  await startSeededBackend(`http://${host}:${PORTS.bucket}`);
  writeEnvironmentFile(host);
  for (const port of FORWARDED_PORTS) await forwardPort(host, port);

  console.log(`
In the development build on the phone, open http://${host}:${PORTS.preview}

${formatTestLogins()}

Anyone on this network can reach these servers. Press Ctrl-C to stop.
`);
  await runExpo(['start', '--dev-client', '--lan', `--port=${PORTS.preview}`], {
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  });
  return true;
});
