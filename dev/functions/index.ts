import { initializeApp } from 'firebase-admin/app';

import { DEV_BUCKET, DEV_BUCKET_ENDPOINT } from '@/dev/config/servers';
import type { PushSender } from '@/domain/services/pushSender';
import { createFunctions } from '@/functions/src/createFunctions';
import { createFirebaseServices } from '@/functions/src/firebase/createFirebaseServices';
import { createS3ObjectStorage } from '@/functions/src/storage/createS3ObjectStorage';
import { sampleGeocoder } from '@/lib/demo/sample/sampleGeocoder';

/** Writes each push to the emulator log. */
const standInPushSender: PushSender = {
  async sendPush({ platform, title, body }) {
    console.log(`Push (${platform}): ${title}. ${body}`);
    return 'sent';
  },
};

const app = initializeApp();

export const { executeCommand, triggers, jobs } = createFunctions(() => ({
  ...createFirebaseServices(app),
  geocoder: sampleGeocoder,
  pushSender: standInPushSender,
  objectStorage: createS3ObjectStorage({
    ...DEV_BUCKET,
    endpoint: process.env.STORAGE_ENDPOINT ?? DEV_BUCKET_ENDPOINT,
  }),
}));
