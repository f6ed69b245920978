import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { captureVideoFile } from '@/lib/inspections/captureVideoFile';
import { buildAssignedStop } from '@/test/builders';
import { INSPECTION_RECORD } from '@/test/builders/outboxRecords';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { createTestPhone } from '@/test/harness/createTestPhone';
import { signInUser } from '@/test/harness/signInUser';
import {
  buildNumberedVideo,
  buildUploadOptions,
  createUploadPhone,
  getAttemptedVideoIds,
  getUploadItem,
} from '@/test/uploads/phoneUploads';
import {
  getStoredVideo,
  updateStoredVideo,
} from '@/test/uploads/serverUploads';

jest.mock('@/lib/utils/logError');

const VIDEO = buildNumberedVideo(1);

async function submitInspection(fault) {
  const phone = await createUploadPhone({
    videos: [],
    documents: { stops: [buildAssignedStop()] },
  });
  phone.services.server.setFault(fault);
  phone.services.videoFiles.addFile(VIDEO.local_uri);
  await phone.session.outbox.enqueueRecord(INSPECTION_RECORD);
  await flushTasks();
  return phone;
}

async function expireSignIn(phone) {
  phone.services.server.authState.setState({ userId: null });
  await flushTasks();
}

describe('the file on the phone', () => {
  it('is deleted only after the server confirms the upload', async () => {
    const phone = await createUploadPhone({ stepDelayMs: SECOND_MS });
    await phone.clock.advanceTime(9 * SECOND_MS);
    expect(phone.services.videoFiles.listFiles()).toEqual([VIDEO.local_uri]);

    await phone.clock.advanceTime(SECOND_MS);

    expect(getStoredVideo(phone).state).toBe('uploaded');
    expect(phone.services.videoFiles.listFiles()).toEqual([]);
  });

  it('is not reported missing when the app restarts offline right after the upload', async () => {
    const phone = await createUploadPhone({ stepDelayMs: SECOND_MS });
    await phone.clock.advanceTime(10 * SECOND_MS);
    phone.services.server.setFault('unreachable');

    await phone.restartApp();

    expect(phone.getData().videos['video-1'].state).toBe('queued');
    expect(getUploadItem(phone).status).toBe('sent');
  });

  it('leaves no stored entry behind after a later launch', async () => {
    const phone = await createUploadPhone();
    await phone.clock.advanceTime(SECOND_MS);

    await phone.restartApp();

    expect(await phone.session.storage.readValues('uploads/')).toEqual([]);
  });

  it('is kept while the phone has not synced the video', async () => {
    const phone = await createUploadPhone({ failure: 'network' });
    await phone.session.removeCache();
    phone.services.server.setFault('unreachable');

    await phone.restartApp();

    expect(phone.getData().videos).toEqual({});
    expect(phone.services.videoFiles.listFiles()).toEqual([VIDEO.local_uri]);
  });

  it('is kept when the cache lacks the video and the server is unreachable', async () => {
    const phone = await createUploadPhone({ failure: 'network' });
    await phone.setConnected(false);
    await phone.session.storage.removeValues('cache/chunks/videos');

    await phone.restartApp();

    expect(phone.getData().videos).toEqual({});
    expect(phone.services.videoFiles.listFiles()).toEqual([VIDEO.local_uri]);
  });

  it('is sent although the queue cannot write its state', async () => {
    const phone = await createUploadPhone({ failure: 'network' });
    phone.services.keyValueStorage.faults.failsWrites = true;
    phone.services.videoStore.setFailure(null);

    await phone.clock.advanceTime(MINUTE_MS);

    expect(getStoredVideo(phone).state).toBe('uploaded');
  });

  it('frees the disk space that another video was waiting for', async () => {
    const phone = await createUploadPhone({
      videos: [VIDEO, buildNumberedVideo(2)],
      failure: 'disk-full',
    });
    phone.services.videoStore.setFailure(null);

    phone.session.uploads.retryUpload(getUploadItem(phone).uploadId);
    await phone.clock.advanceTime(SECOND_MS);

    expect(getUploadItem(phone, 'video-2').status).toBe('sent');
  });
});

describe('the record of the video', () => {
  it('must be delivered before the first attempt', async () => {
    const phone = await submitInspection('unreachable');
    await phone.clock.advanceTime(10 * MINUTE_MS);
    expect(getAttemptedVideoIds(phone)).toEqual([]);

    phone.services.server.setFault(null);
    await phone.clock.advanceTime(MINUTE_MS);

    expect(getStoredVideo(phone).state).toBe('uploaded');
  });

  it('holds the video back while it is refused', async () => {
    const phone = await submitInspection('denied');

    expect(getUploadItem(phone).status).toBe('record_refused');
    expect(getAttemptedVideoIds(phone)).toEqual([]);
    expect(phone.services.videoFiles.listFiles()).toEqual([VIDEO.local_uri]);
  });
});

describe('a replacement', () => {
  const MISSING_FILE_OPTIONS = { videos: [], missingVideos: [VIDEO] };

  function recordReplacement({ session }) {
    return captureVideoFile(session, { source: 'camera', targetId: VIDEO.id });
  }

  it('is recovered when the app was ended behind the camera', async () => {
    const phone = await createUploadPhone(MISSING_FILE_OPTIONS);
    phone.services.videoCapture.queueResult('stalled');
    void recordReplacement(phone);
    await phone.clock.advanceTime(MINUTE_MS);
    phone.services.videoCapture.setPendingVideo({ durationMs: 20_000 });

    await phone.restartApp();

    expect(getStoredVideo(phone)).toMatchObject({
      state: 'uploaded',
      duration_s: 20,
    });
  });

  it('is deleted when the earlier file arrived meanwhile', async () => {
    const phone = await createUploadPhone(MISSING_FILE_OPTIONS);
    const { file } = await recordReplacement(phone);
    await updateStoredVideo(phone, { state: 'uploaded' });

    await phone.session.uploads.replaceFile(VIDEO, file);
    await flushTasks();

    expect(phone.services.videoFiles.listFiles()).toEqual([]);
  });

  it('is deleted when its outbox entry cannot be stored', async () => {
    const phone = await createUploadPhone(MISSING_FILE_OPTIONS);
    const { file } = await recordReplacement(phone);
    phone.services.keyValueStorage.faults.failsWrites = true;

    await expect(
      phone.session.uploads.replaceFile(VIDEO, file)
    ).rejects.toThrow('storage fault');
    await flushTasks();

    expect(phone.services.videoFiles.listFiles()).toEqual([]);
  });
});

describe('sign-out', () => {
  it('discards only the videos whose file is on this phone', async () => {
    const phone = await createUploadPhone({
      failure: 'network',
      missingVideos: [buildNumberedVideo(2)],
    });

    await phone.sessionManager.signOut();

    expect(phone.database.listDocuments('videos')).toMatchObject([
      { id: 'video-1', state: 'discarded' },
      { id: 'video-2', state: 'queued' },
    ]);
    expect(phone.services.videoFiles.listFiles()).toEqual([]);
  });

  it('shows and sends nothing of the previous user to the next one', async () => {
    const phone = await createUploadPhone({ stepDelayMs: SECOND_MS });
    await expireSignIn(phone);

    await signInUser(phone, 'driver-2');
    await phone.clock.advanceTime(HOUR_MS);

    expect(phone.session.uploads.store.getState().items).toEqual([]);
    expect(phone.services.lockScreen.content).toBeNull();
    expect(getAttemptedVideoIds(phone)).toHaveLength(1);
    expect(getStoredVideo(phone).state).toBe('queued');
  });

  it('sends the videos of a user who signs in again after an expiry', async () => {
    const phone = await createUploadPhone({ stepDelayMs: SECOND_MS });
    await expireSignIn(phone);

    await signInUser(phone, 'driver-1');
    await phone.clock.advanceTime(MINUTE_MS);

    expect(getStoredVideo(phone).state).toBe('uploaded');
  });
});

it('ignores the pending videos of drivers on the phone of an owner', async () => {
  const phone = await createTestPhone({
    ...buildUploadOptions(),
    userId: 'owner-1',
  });

  expect(phone.getData().videos).toHaveProperty('video-1');
  expect(phone.session.uploads.store.getState().items).toEqual([]);
});
