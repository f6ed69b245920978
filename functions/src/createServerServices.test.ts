import { DEV_BUCKET, DEV_BUCKET_ENDPOINT } from '@/dev/config/servers';
import { getAdminApp } from '@/dev/seed/getAdminApp';

import { createServerServices } from './createServerServices';

const EMPTY_CONFIG = { storage: null, geocoderUrl: null, apns: null };

it('runs without a bucket, a geocoder or an APNs key', async () => {
  const { objectStorage, geocoder, pushSender } = createServerServices(
    getAdminApp(),
    EMPTY_CONFIG
  );

  expect(objectStorage).toBeNull();
  expect(await geocoder.geocodeAddress('214 Sandpiper Lane')).toBeNull();
  expect(await pushSender.sendPush({ platform: 'ios' })).toBe('failed');
});

it('signs URLs for the configured bucket', async () => {
  const { objectStorage } = createServerServices(getAdminApp(), {
    ...EMPTY_CONFIG,
    storage: { ...DEV_BUCKET, endpoint: DEV_BUCKET_ENDPOINT },
  });

  expect(await objectStorage.signDownloadUrl('video.mp4', 60)).toContain(
    `${DEV_BUCKET_ENDPOINT}/${DEV_BUCKET.bucket}/video.mp4?`
  );
});
