import type { VideoStore } from '@/lib/services/videoStore';
import { sendCommand } from '@/lib/session/sendCommand';
import type { SessionCore } from '@/lib/session/types';
import { logError } from '@/lib/utils/logError';

import type { UploadStorage } from './openUploadStorage';
import type { Upload } from './types';
import { getRecordStatus, getUnsentVideos, getUploadId } from './videoRecords';

export interface FileCleaner {
  /** Deletes the files that the server has confirmed or can no longer accept. */
  deleteObsoleteFiles(): void;
  deleteUploadFiles(upload: Upload): Promise<void>;
}

export function createFileCleaner(
  core: SessionCore,
  uploadStorage: UploadStorage,
  videoStore: VideoStore
): FileCleaner {
  const restoredUploads = uploadStorage.getUploads();
  const handledIds = new Set<string>();

  async function deleteUploadFiles({ localUri }: Upload): Promise<void> {
    await videoStore.deleteTemporaryFiles(localUri);
    if (!videoStore.storesFilesInPlace) {
      await core.services.videoFiles.deleteFile(localUri);
    }
  }

  /** Local data can be incomplete, so the server decides for a delivered video that is queued or absent. */
  async function isFileObsolete({ key, state }: Upload): Promise<boolean> {
    const { videos, syncedDate } = core.data.getState();
    const video = videos[key.video_id];
    if (state.name === 'uploaded' || (video && video.state !== 'queued')) {
      return true;
    }
    if (!syncedDate || getRecordStatus(core, key.video_id) !== 'delivered') {
      return false;
    }

    const result = await sendCommand(core.services, 'completeVideoUpload', key);
    return result.ok || ['not_found', 'video_changed'].includes(result.code);
  }

  async function cleanUpUpload(
    upload: Upload,
    isListedAsUnsent: boolean
  ): Promise<void> {
    handledIds.add(upload.id);
    if (!(await isFileObsolete(upload))) {
      handledIds.delete(upload.id);
      return;
    }

    if (
      core.data.getState().videos[upload.key.video_id]?.state === 'uploaded'
    ) {
      uploadStorage.applyEvent(upload.id, { type: 'confirmed' });
    }
    await deleteUploadFiles(upload);
    // Before a suspension, the parts of one video can use all free disk space.
    uploadStorage.retryUploads('disk-full');
    // The entry stays until a later launch, whose cached data could otherwise
    // list the video as unsent and report its file as missing.
    if (restoredUploads.has(upload.id) && !isListedAsUnsent) {
      uploadStorage.removeUpload(upload.id);
    }
  }

  function deleteObsoleteFiles(): void {
    const unsentIds = getUnsentVideos(core).map(getUploadId);
    for (const upload of uploadStorage.getUploads().values()) {
      const isListedAsUnsent = unsentIds.includes(upload.id);
      const isNeeded = isListedAsUnsent && upload.state.name !== 'uploaded';
      if (!isNeeded && !handledIds.has(upload.id)) {
        cleanUpUpload(upload, isListedAsUnsent).catch(logError);
      }
    }
  }

  return { deleteObsoleteFiles, deleteUploadFiles };
}
