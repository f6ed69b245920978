import type { ObjectStorage } from '@/domain/services/objectStorage';
import type { ServerServices } from '@/domain/services/serverServices';

import type { Video } from './types';
import { getCurrentUpload } from './videoObjects';
import { getMissingParts, splitIntoParts } from './videoParts';

export type FinalizeResult =
  | { ok: true; remote_key: string }
  | { ok: false; code: 'parts_missing' | 'size_mismatch' | 'video_changed' };

const PARTS_MISSING = { ok: false, code: 'parts_missing' } as const;

function markVideoUploaded(
  { database, clock }: ServerServices,
  { id, file_id }: Video,
  remoteKey: string
): Promise<FinalizeResult> {
  return database.runTransaction(async (transaction) => {
    const video = await transaction.get('videos', id);
    if (video?.file_id !== file_id || video.state === 'discarded') {
      return { ok: false, code: 'video_changed' };
    }

    transaction.update('videos', id, {
      state: 'uploaded',
      remote_key: remoteKey,
      uploaded_at: video.uploaded_at ?? clock.getNow().toISOString(),
      upload_open: false,
    });
    return { ok: true, remote_key: remoteKey };
  });
}

/** Joins the parts of `video`, verifies the stored size and marks it uploaded. */
export async function finalizeUpload(
  services: ServerServices,
  objectStorage: ObjectStorage,
  video: Video
): Promise<FinalizeResult> {
  if (video.remote_key) return { ok: true, remote_key: video.remote_key };
  const upload = getCurrentUpload(video);
  if (!upload) return PARTS_MISSING;

  // Null when an earlier call joined the parts and failed before its write.
  const storedParts = await objectStorage.listParts(upload);
  if (storedParts) {
    if (getMissingParts(video.bytes, storedParts).length > 0) {
      return PARTS_MISSING;
    }
    const partCount = splitIntoParts(video.bytes).length;
    await objectStorage.completeUpload(upload, storedParts.slice(0, partCount));
  }

  const storedBytes = await objectStorage.getObjectBytes(upload.key);
  if (storedBytes === null) return PARTS_MISSING;
  if (storedBytes !== video.bytes) return { ok: false, code: 'size_mismatch' };
  return markVideoUploaded(services, video, upload.key);
}
