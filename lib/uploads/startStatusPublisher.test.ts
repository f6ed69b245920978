import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { flushTasks } from '@/test/fakes/createFakeClock';
import {
  buildNumberedVideo,
  createUploadPhone,
} from '@/test/uploads/phoneUploads';

function getStatusTexts({ services }) {
  return services.lockScreen.content.uploads.map(
    ({ statusText }) => statusText
  );
}

it('shows the cart and the progress of a running upload', async () => {
  const phone = await createUploadPhone({ stepDelayMs: SECOND_MS });

  await phone.clock.advanceTime(4 * SECOND_MS);

  expect(phone.services.lockScreen.content).toEqual({
    summary: '1 sending',
    staleText: 'As of 9:41 AM. Open Cartside for the latest.',
    uploads: [
      {
        videoId: 'video-1',
        title: 'Cart 42 · Check In',
        phase: 'sending',
        statusText: 'Sending · 40%',
        progress: 0.4,
      },
    ],
  });
});

it.each([
  [null, 'Sent'],
  ['network', 'Trying again at 9:41 AM'],
  ['auth', 'Needs you: not accepted'],
  ['missing-file', 'Needs you: video missing'],
  ['disk-full', 'Needs you: phone is full'],
])('describes the failure %s as "%s"', async (failure, expectedText) => {
  const phone = await createUploadPhone({ failure, stepDelayMs: SECOND_MS });

  await phone.clock.advanceTime(10 * SECOND_MS);

  expect(getStatusTexts(phone)).toEqual([expectedText]);
});

it('keeps "Waiting for signal" current while the app runs', async () => {
  const phone = await createUploadPhone({ failure: 'network' });
  await phone.setConnected(false);

  await phone.clock.advanceTime(5 * MINUTE_MS);

  expect(getStatusTexts(phone)).toEqual(['Waiting for signal']);
  expect(phone.services.lockScreen.content.staleText).toContain('9:46 AM');
});

it('lists a sent video until another is queued', async () => {
  const phone = await createUploadPhone({ stepDelayMs: SECOND_MS });
  await phone.clock.advanceTime(MINUTE_MS);
  const nextVideo = buildNumberedVideo(2);
  phone.services.videoFiles.addFile(nextVideo.local_uri);

  await phone.database.runTransaction(async (transaction) =>
    transaction.set('videos', nextVideo)
  );
  await flushTasks();

  expect(getStatusTexts(phone)).toEqual(['Sending · 0%']);
});

it('publishes progress at most once a second', async () => {
  const phone = await createUploadPhone({ stepDelayMs: 200 });
  const { history } = phone.services.lockScreen;
  const publishedCount = history.length;

  await phone.clock.advanceTime(1800);

  expect(history).toHaveLength(publishedCount + 1);
});

it('publishes the final status once', async () => {
  const phone = await createUploadPhone({ stepDelayMs: SECOND_MS });
  await phone.clock.advanceTime(10 * SECOND_MS);
  const publishedCount = phone.services.lockScreen.history.length;

  await phone.setForeground(false);
  await phone.clock.advanceTime(5 * MINUTE_MS);

  expect(phone.services.lockScreen.history).toHaveLength(publishedCount);
});

it('removes what an earlier process showed when nothing is unsent', async () => {
  const phone = await createUploadPhone({ videos: [] });

  expect(phone.services.lockScreen.history).toEqual([null]);
});

it('shows nothing while storage is not configured', async () => {
  const phone = await createUploadPhone({ failure: 'not-configured' });

  expect(phone.services.lockScreen.content).toBeNull();
});

it.each([null, 'auth', 'not-configured'])(
  'releases background execution after an attempt with the failure %s',
  async (failure) => {
    const phone = await createUploadPhone({ failure, stepDelayMs: SECOND_MS });
    expect(phone.services.backgroundExecution.work).toMatchObject({
      description: '1 sending',
    });

    await phone.clock.advanceTime(10 * SECOND_MS);

    expect(phone.services.backgroundExecution.work).toBeNull();
  }
);
