import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AwsClient } from 'aws4fetch';

import { ROOT_DIRECTORY } from '@/dev/cli/paths';
import {
  DEV_BUCKET,
  DEV_BUCKET_ENDPOINT,
  LOOPBACK_HOST,
  PORTS,
} from '@/dev/config/servers';
import type { Video } from '@/domain/videos/types';

import { buildSeedCompany } from './buildSeedCompany';
import { seedDocuments } from './seedDocuments';

const SAMPLE_VIDEO_PATH = path.join(
  ROOT_DIRECTORY,
  'assets/videos/walk-around.mp4'
);
const HUB_URL = `http://${LOOPBACK_HOST}:${PORTS.hub}`;

function assertSuccess({ ok, status, url }: Response): void {
  if (!ok) throw new Error(`PUT ${url} returned status ${status}`);
}

async function switchTriggers(action: 'enable' | 'disable'): Promise<void> {
  const url = `${HUB_URL}/functions/${action}BackgroundTriggers`;
  assertSuccess(await fetch(url, { method: 'PUT' }));
}

async function storeSampleVideos(videos: Video[]): Promise<void> {
  const client = new AwsClient({ ...DEV_BUCKET, service: 's3' });
  for (const key of new Set(
    videos.flatMap((video) => video.remote_key ?? [])
  )) {
    const response = await client.fetch(
      `${DEV_BUCKET_ENDPOINT}/${DEV_BUCKET.bucket}/${key}`,
      {
        method: 'PUT',
        headers: { 'content-type': 'video/mp4' },
        body: readFileSync(SAMPLE_VIDEO_PATH),
      }
    );
    assertSuccess(response);
  }
}

/** Fills the empty emulators and dev bucket with the sample company. */
export async function seedSampleCompany(): Promise<void> {
  const documents = buildSeedCompany(new Date());
  // The records are already applied, and each event would start a process.
  await switchTriggers('disable');
  await seedDocuments(documents);
  await storeSampleVideos(documents.videos);
  await switchTriggers('enable');
}
