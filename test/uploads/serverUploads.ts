import { createVideoUpload } from '@/domain/commands/createVideoUpload';
import { PART_BYTES } from '@/domain/videos/videoParts';
import { buildVideo } from '@/test/builders';
import { createTestContext } from '@/test/harness/createTestContext';
import { updateDocument } from '@/test/harness/updateDocument';

export const VIDEO_KEY = { video_id: 'video-1', file_id: 'file-1' };
export const OBJECT_KEY = 'company-1/video-1/file-1.mp4';
export const THREE_PART_BYTES = 2 * PART_BYTES + 1000;

/** Returns a command context whose caller owns one queued video of three parts. */
export function createUploadContext(videoFields = {}) {
  return createTestContext({
    videos: [buildVideo({ bytes: THREE_PART_BYTES, ...videoFields })],
  });
}

export function getStoredVideo({ database }) {
  return database.listDocuments('videos')[0];
}

function getStoredUpload(server) {
  const { upload_key, upload_id } = getStoredVideo(server);
  return { key: upload_key, uploadId: upload_id };
}

export function updateStoredVideo(server, fields) {
  return updateDocument(server, 'videos', VIDEO_KEY.video_id, fields);
}

/** Starts the upload and stores its first `partCount` parts. */
export async function storeParts(context, partCount = Infinity) {
  const plan = await createVideoUpload(context, VIDEO_KEY);
  for (const { url, bytes } of plan.missing_parts.slice(0, partCount)) {
    context.objectStorage.putPart(url, bytes);
  }
  return getStoredUpload(context);
}

/** Leaves the state after a completion that failed before its database write. */
export async function joinStoredParts({ objectStorage }, upload) {
  await objectStorage.completeUpload(
    upload,
    await objectStorage.listParts(upload)
  );
}
