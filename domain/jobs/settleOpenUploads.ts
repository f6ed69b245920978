import type { ScheduledJob } from '@/domain/server/trigger';
import type { ObjectStorage } from '@/domain/services/objectStorage';
import type { ServerServices } from '@/domain/services/serverServices';
import { finalizeUpload } from '@/domain/videos/finalizeUpload';
import type { Video } from '@/domain/videos/types';
import {
  getCurrentUpload,
  removeStoredUpload,
} from '@/domain/videos/videoObjects';

async function settleUpload(
  services: ServerServices,
  objectStorage: ObjectStorage,
  video: Video
): Promise<void> {
  if (video.state !== 'discarded' && getCurrentUpload(video)) {
    await finalizeUpload(services, objectStorage, video);
    return;
  }

  await removeStoredUpload(objectStorage, video);
  await services.database.runTransaction(async (transaction) => {
    const latestVideo = await transaction.get('videos', video.id);
    if (latestVideo?.upload_id === video.upload_id) {
      transaction.update('videos', video.id, { upload_open: false });
    }
  });
}

/**
 * Completes the uploads whose parts all arrived while the app was not running,
 * and removes the parts of discarded videos and replaced files.
 */
export async function settleOpenUploads(
  services: ServerServices
): Promise<void> {
  const { database, objectStorage } = services;
  if (!objectStorage) return;

  const videos = await database.query({
    collection: 'videos',
    filters: [['upload_open', '==', true]],
  });
  const results = await Promise.allSettled(
    videos.map((video) => settleUpload(services, objectStorage, video))
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

export const settleOpenUploadsJob: ScheduledJob = {
  intervalMinutes: 5,
  handler: settleOpenUploads,
};
