import { File } from 'expo-file-system';
import {
  type ImagePickerErrorResult,
  type ImagePickerOptions,
  type ImagePickerResult,
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { SECOND_MS } from '@/domain/time/durations';
import { MAX_VIDEO_DURATION_S } from '@/domain/validation/limits';
import {
  type CapturedVideo,
  VIDEO_SOURCES,
  type VideoCapture,
} from '@/lib/services/videoCapture';

const PICKER_OPTIONS: ImagePickerOptions = {
  mediaTypes: ['videos'],
  // Library picks and some Android cameras ignore this limit.
  videoMaxDuration: MAX_VIDEO_DURATION_S,
  // iOS otherwise fails on a video that is stored only in iCloud.
  shouldDownloadFromNetwork: true,
};

const PENDING_RESULT_RETRY_DELAY_MS = 2 * SECOND_MS;

function toCapturedVideo(result: ImagePickerResult): CapturedVideo | null {
  const asset = result.assets?.[0];
  if (!asset) return null;
  // `asset.fileSize` and `asset.mimeType` can be missing.
  const file = new File(asset.uri);
  return {
    uri: asset.uri,
    contentType: asset.mimeType ?? file.type,
    bytes: file.size,
    durationMs: asset.duration ?? null,
  };
}

/**
 * Android stores the result on its main thread after the activity resumes, which
 * can be later than the foreground event that leads to this call.
 */
async function readPendingResult(): Promise<
  ImagePickerResult | ImagePickerErrorResult | null
> {
  const result = await getPendingResultAsync();
  if (result) return result;
  await new Promise((resolve) =>
    setTimeout(resolve, PENDING_RESULT_RETRY_DELAY_MS)
  );
  return getPendingResultAsync();
}

export function createVideoCapture(): VideoCapture {
  return {
    async getDeniedSources() {
      const permissions = {
        camera: await getCameraPermissionsAsync(),
        library: await getMediaLibraryPermissionsAsync(),
      };
      // Android reports an expired one-time grant as denied, but asks again.
      return VIDEO_SOURCES.filter(
        (source) =>
          !permissions[source].granted && !permissions[source].canAskAgain
      );
    },
    async openSource(source) {
      // The library picker runs outside the app and needs no permission.
      if (source === 'camera') {
        const { granted } = await requestCameraPermissionsAsync();
        if (!granted) return 'denied';
      }
      const launchPicker =
        source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      return toCapturedVideo(await launchPicker(PICKER_OPTIONS)) ?? 'canceled';
    },
    async getPendingVideo() {
      const result = await readPendingResult();
      if (result && 'code' in result) {
        throw new Error(
          `pending picker result has error ${result.code}: ${result.message}`
        );
      }
      return result && toCapturedVideo(result);
    },
  };
}
