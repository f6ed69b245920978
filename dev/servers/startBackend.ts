import { startDevBucket } from '@/dev/bucket/startDevBucket';
import { assertEmulatorsInstalled } from '@/dev/cli/prerequisites';
import { registerCleanup } from '@/dev/cli/runScript';
import {
  DEV_BUCKET_ENDPOINT,
  EMULATOR_PORTS,
  LOOPBACK_HOST,
  PORTS,
} from '@/dev/config/servers';

import { buildFunctions } from './functionsBundle';
import { assertPortsFree } from './ports';
import { startEmulators } from './startEmulators';

/** Starts the dev bucket and the emulators, empty, until the script exits. */
export async function startBackend(
  storageEndpoint = DEV_BUCKET_ENDPOINT
): Promise<void> {
  assertEmulatorsInstalled();
  await assertPortsFree({ ...EMULATOR_PORTS, bucket: PORTS.bucket });
  console.log('Starting the Firebase emulators and the dev bucket…');
  await buildFunctions();
  const bucket = await startDevBucket({
    host: LOOPBACK_HOST,
    port: PORTS.bucket,
  });
  registerCleanup(() => bucket.close());
  await startEmulators(storageEndpoint);
}
