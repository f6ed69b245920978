import { createVideoUpload } from '@/domain/commands/createVideoUpload';
import { buildVideo } from '@/test/builders';
import { createTestContext } from '@/test/harness/createTestContext';
import {
  createUploadContext,
  getStoredVideo,
  joinStoredParts,
  storeParts,
  updateStoredVideo,
} from '@/test/uploads/serverUploads';

import { settleOpenUploads } from './settleOpenUploads';

it('completes an upload whose parts all arrived', async () => {
  const context = createUploadContext();
  await storeParts(context);

  await settleOpenUploads(context);

  expect(getStoredVideo(context).state).toBe('uploaded');
});

it('keeps an unfinished upload open', async () => {
  const context = createUploadContext();
  const upload = await storeParts(context, 2);

  await settleOpenUploads(context);

  expect(getStoredVideo(context)).toMatchObject({
    state: 'queued',
    upload_open: true,
  });
  expect(await context.objectStorage.listParts(upload)).toHaveLength(2);
});

it.each([{ state: 'discarded' }, { file_id: 'file-2' }])(
  'removes the parts after the change %j',
  async (change) => {
    const context = createUploadContext();
    const upload = await storeParts(context);
    await updateStoredVideo(context, change);

    await settleOpenUploads(context);

    expect(await context.objectStorage.listParts(upload)).toBeNull();
    expect(getStoredVideo(context).upload_open).toBe(false);
    expect(getStoredVideo(context).remote_key).toBeUndefined();
  }
);

it('deletes the joined object of a discarded video', async () => {
  const context = createUploadContext();
  const upload = await storeParts(context);
  await joinStoredParts(context, upload);
  await updateStoredVideo(context, { state: 'discarded' });

  await settleOpenUploads(context);

  expect(await context.objectStorage.getObjectBytes(upload.key)).toBeNull();
});

it('settles the other uploads when one fails, and reports the failure', async () => {
  const context = createTestContext({
    videos: [buildVideo(), buildVideo({ id: 'video-0' })],
  });
  await createVideoUpload(context, { video_id: 'video-0', file_id: 'file-1' });
  await storeParts(context);
  const { listParts } = context.objectStorage;
  context.objectStorage.listParts = async (upload) => {
    if (upload.key.includes('video-0')) throw new Error('bucket error');
    return listParts(upload);
  };

  await expect(settleOpenUploads(context)).rejects.toThrow('bucket error');

  const video = await context.database.get('videos', 'video-1');
  expect(video.state).toBe('uploaded');
});
