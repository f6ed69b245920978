import { buildVideo } from '@/test/builders';
import { createTestPhone } from '@/test/harness/createTestPhone';

/** Returns the `number`th video of the day. A lower number is older. */
export function buildNumberedVideo(number, fields = {}) {
  return buildVideo({
    id: `video-${number}`,
    file_id: `file-${number}`,
    local_uri: `videos/driver-1/file-${number}.mp4`,
    created_at: `2027-07-10T12:1${number}:00.000Z`,
    ...fields,
  });
}

/** Returns options for `createTestPhone` or `renderApp`, with the files of `videos` on the phone. */
export function buildUploadOptions({
  videos = [buildNumberedVideo(1)],
  missingVideos = [],
  failure = null,
  stepDelayMs = 0,
  documents = {},
} = {}) {
  return {
    documents: { ...documents, videos: [...videos, ...missingVideos] },
    beforeLaunch({ videoFiles, videoStore }) {
      videos.forEach((video) => videoFiles.addFile(video.local_uri));
      videoStore.setFailure(failure);
      videoStore.setStepDelayMs(stepDelayMs);
    },
  };
}

export function createUploadPhone(options) {
  return createTestPhone(buildUploadOptions(options));
}

export function getUploadItem(phone, videoId = 'video-1') {
  return phone.session.uploads.store
    .getState()
    .items.find((item) => item.video.id === videoId);
}

export function getAttemptedVideoIds({ services }) {
  return services.videoStore.attempts.map(({ key }) => key.video_id);
}
