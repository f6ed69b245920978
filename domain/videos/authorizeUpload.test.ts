import { completeVideoUpload } from '@/domain/commands/completeVideoUpload';
import { createVideoUpload } from '@/domain/commands/createVideoUpload';
import { MAX_VIDEO_BYTES } from '@/domain/validation/limits';
import { VIDEO_KEY, createUploadContext } from '@/test/uploads/serverUploads';

import { videoKeySchema } from './authorizeUpload';

describe.each([
  ['createVideoUpload', createVideoUpload],
  ['completeVideoUpload', completeVideoUpload],
])('%s', (_name, runCommand) => {
  it.each([
    ['not_found', { id: 'video-2' }],
    ['not_found', { company_id: 'company-2' }],
    ['forbidden', { user_id: 'driver-2' }],
    ['video_changed', { state: 'discarded' }],
    ['video_changed', { file_id: 'file-2' }],
    ['video_too_large', { bytes: MAX_VIDEO_BYTES + 1 }],
  ])('returns %s for a video with %j', async (code, videoFields) => {
    const result = await runCommand(
      createUploadContext(videoFields),
      VIDEO_KEY
    );

    expect(result).toEqual({ ok: false, code });
  });

  it('returns storage_not_configured when there is no bucket', async () => {
    const context = { ...createUploadContext(), objectStorage: null };

    expect(await runCommand(context, VIDEO_KEY)).toEqual({
      ok: false,
      code: 'storage_not_configured',
    });
  });
});

it('rejects a file_id that would address another object key', () => {
  expect(
    videoKeySchema.isValidSync({ ...VIDEO_KEY, file_id: '../other' })
  ).toBe(false);
});
