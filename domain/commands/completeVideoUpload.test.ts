import { NOW } from '@/test/builders';
import {
  OBJECT_KEY,
  THREE_PART_BYTES,
  VIDEO_KEY,
  createUploadContext,
  getStoredVideo,
  joinStoredParts,
  storeParts,
  updateStoredVideo,
} from '@/test/uploads/serverUploads';

import { completeVideoUpload } from './completeVideoUpload';

const SUCCESS = { ok: true, remote_key: OBJECT_KEY };

it('marks the video uploaded once the bucket has every part', async () => {
  const context = createUploadContext();
  await storeParts(context);

  expect(await completeVideoUpload(context, VIDEO_KEY)).toEqual(SUCCESS);
  expect(getStoredVideo(context)).toMatchObject({
    state: 'uploaded',
    remote_key: OBJECT_KEY,
    uploaded_at: NOW,
    upload_open: false,
  });
});

it('succeeds again after a lost response', async () => {
  const context = createUploadContext();
  await storeParts(context);
  await completeVideoUpload(context, VIDEO_KEY);

  expect(await completeVideoUpload(context, VIDEO_KEY)).toEqual(SUCCESS);
});

it('succeeds when an earlier call joined the parts and then failed', async () => {
  const context = createUploadContext();
  await joinStoredParts(context, await storeParts(context));

  expect(await completeVideoUpload(context, VIDEO_KEY)).toEqual(SUCCESS);
});

it('returns parts_missing before the upload has started', async () => {
  const result = await completeVideoUpload(createUploadContext(), VIDEO_KEY);

  expect(result.code).toBe('parts_missing');
});

it('returns parts_missing and keeps the stored parts', async () => {
  const context = createUploadContext();
  const upload = await storeParts(context, 2);

  const result = await completeVideoUpload(context, VIDEO_KEY);

  expect(result.code).toBe('parts_missing');
  expect(await context.objectStorage.listParts(upload)).toHaveLength(2);
});

it('returns size_mismatch when the object differs from the declared size', async () => {
  const context = createUploadContext();
  await joinStoredParts(context, await storeParts(context, 2));

  const result = await completeVideoUpload(context, VIDEO_KEY);

  expect(result.code).toBe('size_mismatch');
  expect(getStoredVideo(context).state).toBe('queued');
});

it('returns video_changed when the file is replaced during the call', async () => {
  const context = createUploadContext();
  await storeParts(context);
  context.objectStorage.getObjectBytes = async () => {
    await updateStoredVideo(context, { file_id: 'file-2' });
    return THREE_PART_BYTES;
  };

  const result = await completeVideoUpload(context, VIDEO_KEY);

  expect(result.code).toBe('video_changed');
  expect(getStoredVideo(context).state).toBe('queued');
});
