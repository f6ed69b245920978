import {
  type VideoFailure,
  findLimitFailure,
} from '@/domain/inspections/videoFailures';
import { SECOND_MS } from '@/domain/time/durations';
import type { VideoFile, VideoSource } from '@/domain/videos/types';
import type { CapturedVideo } from '@/lib/services/videoCapture';
import { getUserVideoDirectory } from '@/lib/services/videoFiles';
import type { SessionCore } from '@/lib/session/types';
import { logError } from '@/lib/utils/logError';

const LAST_REQUEST_KEY = 'last_capture_request';

export interface CaptureRequest {
  source: VideoSource;
  /** The id of the draft or video that the file is for. */
  targetId: string;
}

export type CaptureResult =
  | { status: 'captured'; file: VideoFile }
  | { status: 'canceled' }
  // `unsavedVideo` is valid and can be imported once the phone has free space.
  | { status: 'failed'; failure: VideoFailure; unsavedVideo?: CapturedVideo };

/** Validates `video` and moves it into the user's directory. Never rejects. */
async function importVideo(
  { services, userId }: SessionCore,
  video: CapturedVideo,
  source: VideoSource
): Promise<CaptureResult> {
  const durationS = Math.round((video.durationMs ?? 0) / SECOND_MS);
  const failure: VideoFailure | null =
    video.durationMs && video.bytes > 0
      ? findLimitFailure(durationS, video.bytes)
      : { code: 'unreadable' };
  if (failure) {
    await services.videoFiles.deleteTemporaryFile(video.uri).catch(logError);
    return { status: 'failed', failure };
  }

  const fileId = services.createId();
  // AVPlayer selects the container format by the file extension.
  const extension = video.contentType === 'video/quicktime' ? 'mov' : 'mp4';
  const file: VideoFile = {
    file_id: fileId,
    local_uri: `${getUserVideoDirectory(userId)}/${fileId}.${extension}`,
    content_type: video.contentType.startsWith('video/')
      ? video.contentType
      : 'video/mp4',
    bytes: video.bytes,
    duration_s: durationS,
    source,
    captured_at: services.clock.getNow().toISOString(),
  };
  try {
    return (await services.videoFiles.importFile(video.uri, file.local_uri))
      ? { status: 'captured', file }
      : { status: 'failed', failure: { code: 'missing_file' } };
  } catch (error) {
    logError(error);
    return {
      status: 'failed',
      failure: { code: 'storage_error' },
      unsavedVideo: video,
    };
  }
}

/** Records or picks a video, and imports it. Never rejects. */
export async function captureVideoFile(
  core: SessionCore,
  request: CaptureRequest
): Promise<CaptureResult> {
  const { source } = request;
  // Only `recoverCapture` reads this, so a failed write does not block the camera.
  await core.storage.writeValue(LAST_REQUEST_KEY, request).catch(logError);
  try {
    const video = await core.services.videoCapture.openSource(source);
    if (video === 'canceled') return { status: 'canceled' };
    if (video === 'denied') {
      return { status: 'failed', failure: { code: 'denied', source } };
    }
    return await importVideo(core, video, source);
  } catch (error) {
    logError(error);
    return { status: 'failed', failure: { code: 'source_error', source } };
  }
}

export type CaptureVideoFile = (
  request: CaptureRequest
) => Promise<CaptureResult>;

/**
 * Returns `captureVideoFile` for one session. After a full disk prevented an
 * import, repeating the request imports that video instead of a new one.
 */
export function createRetryingCapture(core: SessionCore): CaptureVideoFile {
  const unsavedVideos = new Map<string, CapturedVideo>();

  return async (request) => {
    const requestKey = `${request.targetId}/${request.source}`;
    const unsavedVideo = unsavedVideos.get(requestKey);
    unsavedVideos.delete(requestKey);
    const result = unsavedVideo
      ? await importVideo(core, unsavedVideo, request.source)
      : await captureVideoFile(core, request);
    if (result.status === 'failed' && result.unsavedVideo) {
      unsavedVideos.set(requestKey, result.unsavedVideo);
    }
    return result;
  };
}

/**
 * Imports the video that the camera or picker returned after Android ended the
 * app, provided that it was requested for one of `targetIds`.
 */
export async function recoverCapture(
  core: SessionCore,
  targetIds: readonly string[]
): Promise<{ targetId: string; result: CaptureResult } | null> {
  const request =
    await core.storage.readValue<CaptureRequest>(LAST_REQUEST_KEY);
  if (!request || !targetIds.includes(request.targetId)) return null;
  const video = await core.services.videoCapture.getPendingVideo();
  if (!video) return null;
  return {
    targetId: request.targetId,
    result: await importVideo(core, video, request.source),
  };
}
