import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { flushTasks } from '@/test/fakes/createFakeClock';
import {
  buildNumberedVideo,
  createUploadPhone,
  getAttemptedVideoIds,
  getUploadItem,
} from '@/test/uploads/phoneUploads';

import { STALL_TIMEOUT_MS } from './startUploadAttempt';
import { SUSPENSION_CHECK_INTERVAL_MS } from './watchSuspension';

const TWO_VIDEOS = [buildNumberedVideo(2), buildNumberedVideo(1)];
const STALLED_STEP_MS = DAY_MS;

it('sends one video at a time, oldest first', async () => {
  const phone = await createUploadPhone({
    videos: TWO_VIDEOS,
    stepDelayMs: SECOND_MS,
  });
  expect(getAttemptedVideoIds(phone)).toEqual(['video-1']);

  await phone.clock.advanceTime(10 * SECOND_MS);

  expect(getAttemptedVideoIds(phone)).toEqual(['video-1', 'video-2']);
});

it('sends the next video while one waits for its retry', async () => {
  const phone = await createUploadPhone({
    videos: TWO_VIDEOS,
    failure: 'network',
  });

  expect(getAttemptedVideoIds(phone)).toEqual(['video-1', 'video-2']);
});

describe('retries', () => {
  it('waits 30 s, 2 min, 10 min and 1 h, and then needs the user', async () => {
    const phone = await createUploadPhone({ failure: 'network' });

    for (const [index, delayS] of [30, 120, 600, 3600].entries()) {
      await phone.clock.advanceTime(delayS * SECOND_MS - 1);
      expect(getAttemptedVideoIds(phone)).toHaveLength(index + 1);
      await phone.clock.advanceTime(1);
      expect(getAttemptedVideoIds(phone)).toHaveLength(index + 2);
    }

    expect(getUploadItem(phone).status).toBe('attempt_limit');
  });

  it('keeps the retry time across a restart', async () => {
    const phone = await createUploadPhone({ failure: 'network' });
    const { retryAt } = getUploadItem(phone);

    await phone.restartApp();

    expect(getUploadItem(phone)).toMatchObject({ status: 'retrying', retryAt });
    expect(getAttemptedVideoIds(phone)).toHaveLength(1);
  });

  it('retries at once on reconnection', async () => {
    const phone = await createUploadPhone({ failure: 'network' });
    phone.services.videoStore.setFailure(null);

    await phone.setConnected(false);
    await phone.setConnected(true);

    expect(getUploadItem(phone).status).toBe('sent');
  });

  it('makes an overdue retry when the background task runs', async () => {
    const phone = await createUploadPhone({ failure: 'network' });
    phone.services.videoStore.setFailure(null);
    phone.clock.setNow(getUploadItem(phone).retryAt);

    await phone.services.backgroundTask.runTask();

    expect(getUploadItem(phone).status).toBe('sent');
  });

  it('retries after the clock of the phone is set back a day', async () => {
    const phone = await createUploadPhone({ failure: 'network' });
    phone.services.videoStore.setFailure(null);
    phone.clock.setNow(phone.clock.getNow().getTime() - DAY_MS);

    await phone.services.backgroundTask.runTask();

    expect(getUploadItem(phone).status).toBe('sent');
  });

  it('sends the video within an hour of storage being configured', async () => {
    const phone = await createUploadPhone({ failure: 'not-configured' });
    await phone.clock.advanceTime(6 * HOUR_MS);
    phone.services.videoStore.setFailure(null);

    await phone.clock.advanceTime(HOUR_MS);

    expect(getUploadItem(phone).status).toBe('sent');
  });

  it('uses no attempts during eight hours offline', async () => {
    const phone = await createUploadPhone({
      failure: 'network',
      stepDelayMs: SECOND_MS,
    });
    await phone.setConnected(false);

    await phone.clock.advanceTime(8 * HOUR_MS);
    await phone.services.backgroundTask.runTask();

    expect(getAttemptedVideoIds(phone)).toHaveLength(1);
    expect(getUploadItem(phone).status).toBe('waiting_for_signal');
    expect(await phone.session.storage.readValues('uploads/')).toMatchObject([
      { state: { name: 'queued', attemptCount: 0 } },
    ]);
  });
});

describe('stalls', () => {
  it('fails an attempt that makes no progress', async () => {
    const phone = await createUploadPhone({ stepDelayMs: STALLED_STEP_MS });

    await phone.clock.advanceTime(STALL_TIMEOUT_MS);

    expect(getUploadItem(phone).status).toBe('retrying');
  });

  it('lets a slow attempt finish', async () => {
    const phone = await createUploadPhone({ stepDelayMs: MINUTE_MS });

    await phone.clock.advanceTime(10 * MINUTE_MS);

    expect(getUploadItem(phone).status).toBe('sent');
    expect(getAttemptedVideoIds(phone)).toHaveLength(1);
  });

  it('does not count the time that JavaScript was suspended', async () => {
    const phone = await createUploadPhone({ stepDelayMs: STALLED_STEP_MS });

    phone.clock.setNow(phone.clock.getNow().getTime() + HOUR_MS);
    await phone.clock.advanceTime(SECOND_MS);

    expect(getUploadItem(phone).status).toBe('sending');
  });

  it('replaces an attempt that outlived its connection', async () => {
    const phone = await createUploadPhone({ stepDelayMs: STALLED_STEP_MS });
    phone.services.videoStore.setStepDelayMs(0);

    await phone.setConnected(false);
    await phone.setConnected(true);

    expect(getUploadItem(phone).status).toBe('sent');
  });
});

describe('suspension', () => {
  it('starts every video once the system is about to suspend the app', async () => {
    const phone = await createUploadPhone({
      videos: TWO_VIDEOS,
      stepDelayMs: MINUTE_MS,
    });
    await phone.setForeground(false);
    expect(getAttemptedVideoIds(phone)).toEqual(['video-1']);

    phone.services.backgroundExecution.suspendsInBackground = true;
    await phone.clock.advanceTime(SUSPENSION_CHECK_INTERVAL_MS);

    expect(getAttemptedVideoIds(phone)).toEqual(['video-1', 'video-2']);
  });

  it('asks the server again and returns to one video in the foreground', async () => {
    const phone = await createUploadPhone({
      videos: TWO_VIDEOS,
      stepDelayMs: MINUTE_MS,
    });
    phone.services.backgroundExecution.suspendsInBackground = true;
    await phone.setForeground(false);

    await phone.setForeground(true);
    await flushTasks();

    expect(getAttemptedVideoIds(phone)).toEqual([
      'video-1',
      'video-2',
      'video-1',
    ]);
    expect(getUploadItem(phone, 'video-2').status).toBe('waiting');
  });
});
