import type { Page } from '@playwright/test';

import { SCENARIO_NOW, type ScenarioOptions } from '@/dev/browser/openScenario';
import { setSignal } from '@/dev/browser/setSignal';
import type { LaunchHook } from '@/dev/preview/types';
import { MINUTE_MS } from '@/domain/time/durations';
import { BYTES_PER_MEGABYTE } from '@/domain/validation/limits';
import {
  INITIAL_UPLOAD_STATE,
  type UploadState,
} from '@/domain/videos/transitionUpload';
import type { Video } from '@/domain/videos/types';
import {
  SAMPLE_COMPANY_ID,
  SAMPLE_USER_IDS,
  getSampleCartId,
  getSampleTruckId,
} from '@/lib/demo/sample/sampleIds';
import type { Upload } from '@/lib/uploads/types';
import { getUploadId } from '@/lib/uploads/videoRecords';
import { buildInspection, buildVideo } from '@/test/builders';

import { buildLoadScenarios } from '../buildLoadScenarios';
import type { ScreenshotScenario } from '../types';

const OWNER_FIELDS = {
  company_id: SAMPLE_COMPANY_ID,
  user_id: SAMPLE_USER_IDS.driver,
};
const RETRYING_STATE: UploadState = {
  name: 'failed',
  attemptCount: 2,
  error: 'network',
  retryAt: new Date(Date.parse(SCENARIO_NOW) + 2.4 * MINUTE_MS).toISOString(),
};
const MISSING_STATE: UploadState = {
  name: 'needs_user',
  error: 'missing-file',
};

function buildCartVideo(
  cartNumber: number,
  fields: Partial<Video> = {}
): Video {
  return buildVideo({
    ...OWNER_FIELDS,
    id: `video-${cartNumber}`,
    cart_id: getSampleCartId(cartNumber),
    local_uri: 'walk-around.mp4',
    bytes: 41 * BYTES_PER_MEGABYTE,
    ...fields,
  });
}

/** Puts the sample clip on the phone, and holds every attempt at 64%. */
const holdUploads: LaunchHook = async ({ services }) => {
  await services.videoFiles.importFile(
    await services.getSampleVideoUri(),
    'walk-around.mp4'
  );
  const { createVideoStore } = services;
  services.createVideoStore = (backend) => ({
    ...createVideoStore(backend),
    upload: (_localUri, _key, onProgress) =>
      new Promise(() => onProgress({ storedBytes: 0, sentBytes: 26_250_000 })),
  });
};

function buildQueueOptions(
  ...entries: [Video, UploadState][]
): ScenarioOptions {
  const uploads = entries.map<Upload>(([video, state]) => ({
    id: getUploadId(video),
    key: { video_id: video.id, file_id: video.file_id },
    localUri: video.local_uri,
    state,
    storedBytes: state === RETRYING_STATE ? video.bytes / 5 : 0,
  }));
  return {
    beforeLaunch: holdUploads,
    replaceDocuments: (sample) => ({
      videos: [...sample.videos, ...entries.map(([video]) => video)],
    }),
    storedValues: {
      [`users/${SAMPLE_USER_IDS.driver}`]: Object.fromEntries(
        uploads.map((upload) => [`uploads/${upload.id}`, upload])
      ),
    },
  };
}

async function openVideos(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: /^Videos/ }).tap();
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

async function openAttentionFilter(page: Page): Promise<void> {
  await openVideos(page, 'Sent');
  await page.getByRole('tab', { name: /^Needs attention/ }).tap();
}

const BUSY_QUEUE_OPTIONS = buildQueueOptions(
  [buildCartVideo(23, { kind: 'checkout' }), MISSING_STATE],
  [buildCartVideo(42), INITIAL_UPLOAD_STATE],
  [buildCartVideo(61), RETRYING_STATE]
);

export const scenarios: ScreenshotScenario[] = [
  {
    name: 'filled',
    hasSmallVariant: true,
    ...BUSY_QUEUE_OPTIONS,
    prepareScreen: (page) => openVideos(page, '64%'),
  },
  {
    name: 'needs-attention',
    hasSmallVariant: true,
    ...buildQueueOptions(
      [buildCartVideo(23), { name: 'needs_user', error: 'auth' }],
      [buildCartVideo(42), { name: 'needs_user', error: 'disk-full' }],
      [
        buildCartVideo(61, {
          kind: 'truck_eod',
          cart_id: null,
          truck_id: getSampleTruckId(2),
        }),
        { name: 'needs_user', error: 'network' },
      ]
    ),
    prepareScreen: openAttentionFilter,
  },
  {
    name: 'offline',
    ...buildQueueOptions(
      [buildCartVideo(61), RETRYING_STATE],
      [buildCartVideo(42), INITIAL_UPLOAD_STATE]
    ),
    async prepareScreen(page) {
      await openVideos(page, '64%');
      await setSignal(page, false);
    },
  },
  {
    name: 'storage-not-configured',
    hasSmallVariant: true,
    ...buildQueueOptions([
      buildCartVideo(42),
      { ...RETRYING_STATE, error: 'not-configured' },
    ]),
    prepareScreen: (page) => openVideos(page, 'Video storage isn’t set up.'),
  },
  {
    name: 'refused-record',
    beforeLaunch: holdUploads,
    fault: 'denied',
    async prepareScreen(page) {
      await openVideos(page, 'Sent');
      const video = buildCartVideo(42);
      const inspection = buildInspection({
        ...OWNER_FIELDS,
        cart_id: video.cart_id,
        video_id: video.id,
      });
      await page.evaluate(
        async (documents) => {
          const state = window.cartside.sessionManager.store.getState();
          if (state.status === 'active') {
            await state.session.outbox.enqueueRecord({
              kind: 'inspection',
              ...documents,
            });
          }
        },
        { inspection, video }
      );
      await page.getByText('Needs attention 1').waitFor();
    },
  },
  {
    name: 'sources-denied',
    ...BUSY_QUEUE_OPTIONS,
    permissions: { camera: 'denied', library: 'denied' },
    prepareScreen: (page) => openVideos(page, 'Open phone settings'),
  },
  {
    name: 'all-sent',
    ...buildQueueOptions([
      buildCartVideo(42, { state: 'discarded' }),
      INITIAL_UPLOAD_STATE,
    ]),
    prepareScreen: (page) => openVideos(page, 'Discarded'),
  },
  { name: 'nothing-needs-attention', prepareScreen: openAttentionFilter },
  {
    name: 'empty',
    user: 'idleDriver',
    prepareScreen: (page) => openVideos(page, 'No videos yet'),
  },
  ...buildLoadScenarios((page) => openVideos(page, 'My Videos')),
];
