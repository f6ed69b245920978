import { File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import { THUMBNAIL_RETENTION_MS, createVideoFiles } from './createVideoFiles';

jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('@/lib/utils/logError');

const LOCAL_URI = 'videos/driver-1/file-1.mp4';
const OTHER_USER_URI = 'videos/driver-2/file-2.mp4';
const videoFiles = createVideoFiles();

function writeCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write(name);
  return file;
}

/** Imports a video and returns its thumbnail's URI. */
async function importVideo(localUri) {
  await videoFiles.importFile(writeCacheFile('capture.mp4').uri, localUri);
  return videoFiles.getThumbnailUri(localUri);
}

beforeEach(() => {
  jest.restoreAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) =>
    entry.delete()
  );
  getThumbnailAsync.mockImplementation(async () => writeCacheFile('frame.jpg'));
});

describe('videos', () => {
  it('moves a capture from the cache to the document directory', async () => {
    await importVideo(LOCAL_URI);

    expect(await videoFiles.resolveUri(LOCAL_URI)).toBe(
      `${Paths.document.uri}${LOCAL_URI}`
    );
    expect(new File(Paths.cache, 'capture.mp4').exists).toBe(false);
  });

  it('returns false for a capture that the system has deleted', async () => {
    expect(
      await videoFiles.importFile(`${Paths.cache.uri}deleted.mp4`, LOCAL_URI)
    ).toBe(false);
  });

  it('keeps the capture when the move fails', async () => {
    jest.spyOn(File.prototype, 'move').mockRejectedValue(new Error('ENOSPC'));

    await expect(importVideo(LOCAL_URI)).rejects.toThrow('ENOSPC');

    expect(new File(Paths.cache, 'capture.mp4').exists).toBe(true);
  });

  it('accepts the deletion of a missing file', async () => {
    await expect(videoFiles.deleteFile(LOCAL_URI)).resolves.toBeUndefined();
  });

  it("deletes one user's videos and thumbnails only", async () => {
    await importVideo(LOCAL_URI);
    await importVideo(OTHER_USER_URI);

    await videoFiles.deleteUserFiles('driver-1');

    expect(await videoFiles.resolveUri(LOCAL_URI)).toBeNull();
    expect(await videoFiles.getThumbnailUri(LOCAL_URI)).toBeNull();
    expect(await videoFiles.resolveUri(OTHER_USER_URI)).not.toBeNull();
  });
});

describe('thumbnails', () => {
  it('keeps a thumbnail after its video is deleted', async () => {
    await importVideo(LOCAL_URI);

    await videoFiles.deleteFile(LOCAL_URI);

    expect(await videoFiles.resolveUri(LOCAL_URI)).toBeNull();
    expect(await videoFiles.getThumbnailUri(LOCAL_URI)).toMatch(/\.jpg$/);
  });

  it.each([
    ['keeps', THUMBNAIL_RETENTION_MS, true],
    ['deletes', THUMBNAIL_RETENTION_MS + 1, false],
  ])(
    '%s a thumbnail aged %d ms when another is created',
    async (_, ageMs, isKept) => {
      const oldThumbnailUri = await importVideo(LOCAL_URI);
      const nativePrototype = Object.getPrototypeOf(File.prototype);
      jest
        .spyOn(nativePrototype, 'lastModified', 'get')
        .mockImplementation(function () {
          return this.uri === oldThumbnailUri ? 0 : ageMs;
        });

      await importVideo(OTHER_USER_URI);

      expect(new File(oldThumbnailUri).exists).toBe(isKept);
    }
  );

  it('imports a video whose thumbnail cannot be created', async () => {
    getThumbnailAsync.mockRejectedValue(new Error('unsupported codec'));

    expect(await importVideo(LOCAL_URI)).toBeNull();
    expect(await videoFiles.resolveUri(LOCAL_URI)).not.toBeNull();
  });
});
