import { NOW } from '@/test/builders';
import { createTestPhone } from '@/test/harness/createTestPhone';

import { captureVideoFile, recoverCapture } from './captureVideoFile';

jest.mock('@/lib/utils/logError');

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

function pickVideo(result?) {
  phone.services.videoCapture.queueResult(result);
  return captureVideoFile(phone.session, {
    source: 'library',
    targetId: 'video-1',
  });
}

describe('captureVideoFile', () => {
  it("moves the file to a relative path in the user's directory", async () => {
    const { file } = await pickVideo({ contentType: 'video/quicktime' });

    expect(file).toEqual({
      file_id: expect.any(String),
      local_uri: `videos/driver-1/${file.file_id}.mov`,
      content_type: 'video/quicktime',
      bytes: 1000,
      duration_s: 34,
      source: 'library',
      captured_at: NOW,
    });
    expect(phone.services.videoFiles.listFiles()).toEqual([file.local_uri]);
  });

  it.each([
    { durationMs: 9500 },
    { durationMs: 180_499 },
    { bytes: 500_000_000 },
  ])('accepts the boundary value %j', async (fields) => {
    expect(await pickVideo(fields)).toMatchObject({ status: 'captured' });
  });

  it.each([
    [{ durationMs: 9499 }, 'too_short'],
    [{ durationMs: 180_500 }, 'too_long'],
    [{ bytes: 500_000_001 }, 'too_large'],
    [{ durationMs: null }, 'unreadable'],
    [{ bytes: 0 }, 'unreadable'],
  ])(
    'rejects %j as %s and deletes the temporary file',
    async (fields, code) => {
      expect(await pickVideo(fields)).toMatchObject({ failure: { code } });
      expect(phone.services.videoFiles.listFiles()).toEqual([]);
    }
  );

  it.each([
    ['denied', 'denied'],
    [new Error('iCloud download failed'), 'source_error'],
  ])('maps the picker outcome %s to %s', async (outcome, code) => {
    expect(await pickVideo(outcome)).toEqual({
      status: 'failed',
      failure: { code, source: 'library' },
    });
  });

  it('keeps the temporary file when the disk is full', async () => {
    phone.services.videoFiles.faults.isDiskFull = true;

    const { failure, unsavedVideo } = await pickVideo();

    expect(failure).toEqual({ code: 'storage_error' });
    expect(phone.services.videoFiles.listFiles()).toEqual([unsavedVideo.uri]);
  });
});

describe('recoverCapture', () => {
  it('ignores a pending video that was requested for another target', async () => {
    await pickVideo('canceled');
    phone.services.videoCapture.setPendingVideo();

    expect(await recoverCapture(phone.session, ['draft-1'])).toBeNull();
  });
});
