import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { createVideoCapture } from './createVideoCapture';

jest.mock('expo-image-picker');

const GRANTED = { granted: true, canAskAgain: true };
const REQUESTABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const videoCapture = createVideoCapture();
const file = new File(Paths.cache, 'clip.mov');
const PICKER_RESULT = {
  canceled: false,
  assets: [{ uri: file.uri, mimeType: 'video/quicktime', duration: 34_200 }],
};
const CAPTURED_VIDEO = {
  uri: file.uri,
  contentType: 'video/quicktime',
  bytes: 64,
  durationMs: 34_200,
};

beforeEach(() => {
  jest.clearAllMocks();
  file.write(new Uint8Array(64));
});

describe('openSource', () => {
  it('records after the permission is granted, and reads the size from the file', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
    ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);

    expect(await videoCapture.openSource('camera')).toEqual(CAPTURED_VIDEO);
    expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: ['videos'], videoMaxDuration: 180 })
    );
  });

  it('does not open the camera when the permission is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue(BLOCKED);

    expect(await videoCapture.openSource('camera')).toBe('denied');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('opens the library, iCloud included, without a permission request', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);

    expect(await videoCapture.openSource('library')).toEqual(CAPTURED_VIDEO);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ shouldDownloadFromNetwork: true })
    );
    expect(
      ImagePicker.requestMediaLibraryPermissionsAsync
    ).not.toHaveBeenCalled();
  });

  it('returns canceled when the picker is dismissed', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: true,
      assets: null,
    });

    expect(await videoCapture.openSource('library')).toBe('canceled');
  });
});

describe('getDeniedSources', () => {
  it.each([
    [[], REQUESTABLE, REQUESTABLE],
    [['camera'], BLOCKED, GRANTED],
    [['camera', 'library'], BLOCKED, BLOCKED],
  ])(
    'returns %j for camera %j and library %j',
    async (expected, camera, library) => {
      ImagePicker.getCameraPermissionsAsync.mockResolvedValue(camera);
      ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(library);

      expect(await videoCapture.getDeniedSources()).toEqual(expected);
    }
  );
});

describe('getPendingVideo', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function waitForPendingVideo() {
    const pendingVideo = videoCapture.getPendingVideo();
    await jest.runAllTimersAsync();
    return pendingVideo;
  }

  it.each([
    ['the pending video', PICKER_RESULT, CAPTURED_VIDEO],
    ['null without a pending result', null, null],
  ])('returns %s', async (_, result, expected) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await waitForPendingVideo()).toEqual(expected);
  });

  it('returns a video that Android stores after the first read', async () => {
    ImagePicker.getPendingResultAsync
      .mockResolvedValueOnce(null)
      .mockResolvedValueOnce(PICKER_RESULT);

    expect(await waitForPendingVideo()).toEqual(CAPTURED_VIDEO);
  });

  it('rejects when the pending result is an error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({
      code: 'ERR_READ',
      message: 'unreadable',
    });

    await expect(videoCapture.getPendingVideo()).rejects.toThrow('ERR_READ');
  });
});
