import { startDevBucket } from '@/dev/bucket/startDevBucket';
import { DEV_BUCKET, LOOPBACK_HOST } from '@/dev/config/servers';
import { createS3ObjectStorage } from '@/functions/src/storage/createS3ObjectStorage';
import { createTestServer } from '@/test/harness/createTestServer';

import { hashBytes } from './hashBytes';

const runningBuckets = [];

afterEach(() =>
  Promise.all(runningBuckets.splice(0).map((bucket) => bucket.close()))
);

/** Returns the in-memory server with the real S3 client and its own dev bucket. */
export async function createBucketServer(documents = {}) {
  let bucketOffsetMs = 0;
  const bucket = await startDevBucket({
    host: LOOPBACK_HOST,
    port: 0,
    clock: { getNow: () => new Date(Date.now() + bucketOffsetMs) },
  });
  runningBuckets.push(bucket);

  return {
    ...createTestServer(documents),
    objectStorage: createS3ObjectStorage({
      ...DEV_BUCKET,
      endpoint: bucket.endpoint,
    }),
    /** Makes the bucket treat every URL as `ageMs` older than it is. */
    setUrlAgeMs(ageMs) {
      bucketOffsetMs = ageMs;
    },
  };
}

export async function hashStoredVideo(objectStorage, { remote_key }) {
  const response = await fetch(
    await objectStorage.signDownloadUrl(remote_key, 60)
  );
  return hashBytes(new Uint8Array(await response.arrayBuffer()));
}
