import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';

import { createTemporaryDirectory } from '@/dev/cli/createTemporaryDirectory';
import { CACHE_DIRECTORY } from '@/dev/cli/paths';
import { assertSeaweedFsInstalled } from '@/dev/cli/prerequisites';
import { startServerProcess } from '@/dev/cli/processes';
import { waitUntil } from '@/dev/cli/waitUntil';
import { DEV_BUCKET, LOOPBACK_HOST } from '@/dev/config/servers';

import { assertPortsFree, isPortOpen } from './ports';

const LOG_PATH = path.join(CACHE_DIRECTORY, 'seaweedfs.log');
const SEAWEEDFS_PORTS = { master: 9333, volume: 9334, filer: 9335, s3: 9336 };
const ENDPOINT = `http://${LOOPBACK_HOST}:${SEAWEEDFS_PORTS.s3}`;

/** Without an identity, SeaweedFS accepts requests with any signature. */
function writeIdentityConfig(directory: string): string {
  const configPath = path.join(directory, 's3.json');
  const identity = {
    name: 'cartside',
    actions: ['Admin', 'Read', 'Write', 'List'],
    credentials: [
      {
        accessKey: DEV_BUCKET.accessKeyId,
        secretKey: DEV_BUCKET.secretAccessKey,
      },
    ],
  };
  writeFileSync(configPath, JSON.stringify({ identities: [identity] }));
  return configPath;
}

/** Starts SeaweedFS with the dev bucket's name and keys; returns its endpoint. */
export async function startSeaweedFs(): Promise<string> {
  assertSeaweedFsInstalled();
  await assertPortsFree(SEAWEEDFS_PORTS);
  console.log('Starting SeaweedFS…');
  const dataDirectory = createTemporaryDirectory();
  startServerProcess(
    'weed',
    [
      'server',
      `-dir=${dataDirectory}`,
      `-ip=${LOOPBACK_HOST}`,
      `-ip.bind=${LOOPBACK_HOST}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=64',
      '-volume.max=32',
      '-volume.preStopSeconds=0',
      '-s3',
      '-s3.port.iceberg=0',
      `-s3.config=${writeIdentityConfig(dataDirectory)}`,
      ...Object.entries(SEAWEEDFS_PORTS).map(
        ([serverName, port]) => `-${serverName}.port=${port}`
      ),
    ],
    { logPath: LOG_PATH }
  );

  const client = new AwsClient({ ...DEV_BUCKET, service: 's3', retries: 0 });
  const bucketUrl = `${ENDPOINT}/${DEV_BUCKET.bucket}`;
  async function isPutAccepted(url: string, body?: string): Promise<boolean> {
    return (await client.fetch(url, { method: 'PUT', body })).ok;
  }
  // SeaweedFS listens for several seconds before it accepts writes.
  const description = `SeaweedFS (${LOG_PATH})`;
  await waitUntil(description, () => isPortOpen(SEAWEEDFS_PORTS.s3));
  await waitUntil(description, () => isPutAccepted(bucketUrl));
  await waitUntil(description, () => isPutAccepted(`${bucketUrl}/ready`, '1'));
  return ENDPOINT;
}
