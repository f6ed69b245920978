import { Platform } from 'react-native';

import { DEV_BUCKET, DEV_BUCKET_ENDPOINT } from '@/dev/config/servers';
import { PART_BYTES } from '@/domain/videos/videoParts';
import { createS3ObjectStorage } from '@/functions/src/storage/createS3ObjectStorage';
import { PROGRESS_INTERVAL_MS } from '@/lib/uploads/startStatusPublisher';
import { buildVideo } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { waitForValue } from '@/test/emulators/waitForValue';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';
import { hashStoredVideo } from '@/test/uploads/createBucketServer';
import { createDeviceServices } from '@/test/uploads/createDeviceServices';
import {
  getPendingRequests,
  listPhoneFiles,
  resumeUploader,
  waitForPendingRequests,
  writeVideoFile,
} from '@/test/uploads/deviceFiles';
import {
  getActivityTexts,
  getNotificationTexts,
  nativeSystem,
  setAppState,
} from '@/test/uploads/nativeModules';

const VIDEO = buildVideo({ bytes: 4 * PART_BYTES });

// iOS suspends JavaScript, so the system receives all four parts at once.
const { getLockScreenTexts, lockedRequestCount } = Platform.select({
  ios: { getLockScreenTexts: getActivityTexts, lockedRequestCount: 4 },
  android: { getLockScreenTexts: getNotificationTexts, lockedRequestCount: 2 },
});

function waitForLockScreen(expectedText) {
  return waitForValue(getLockScreenTexts, (texts) =>
    texts.includes(expectedText)
  );
}

it('shows progress on the Lock Screen and ends as uploaded when the phone is locked mid-upload', async () => {
  const fileHash = writeVideoFile(VIDEO);
  const company = await createEmulatorCompany({ videos: [VIDEO] });
  const app = await renderApp(
    createEmulatorPhoneOptions(company, { services: createDeviceServices() })
  );
  await runInAct(() => waitForPendingRequests(2));

  await runInAct(() => setAppState('background'));
  await runInAct(() => waitForPendingRequests(lockedRequestCount));

  expect(nativeSystem.service).not.toBeNull();
  expect(getPendingRequests().map((request) => request.sessionType)).toEqual(
    Array(lockedRequestCount).fill('background')
  );

  await runInAct(async () => {
    for (const request of getPendingRequests().slice(0, 2)) {
      await request.completeTask();
    }
    await app.phone.clock.advanceTime(PROGRESS_INTERVAL_MS);
    await waitForLockScreen('Cart 42 · Check In: Sending · 50%');
    await resumeUploader();
    await waitForLockScreen('Cart 42 · Check In: Sent');
  });

  const video = await company.getDocument('videos', VIDEO.id);
  const bucket = createS3ObjectStorage({
    ...DEV_BUCKET,
    endpoint: DEV_BUCKET_ENDPOINT,
  });
  expect(video.state).toBe('uploaded');
  expect(await hashStoredVideo(bucket, video)).toBe(fileHash);
  expect(listPhoneFiles()).toEqual([]);
  expect(nativeSystem.service).toBeNull();
});
