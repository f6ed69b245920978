import { type StoreApi, createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { INITIAL_UPLOAD_STATE } from '@/domain/videos/transitionUpload';
import type { Video, VideoFile } from '@/domain/videos/types';
import { recoverCapture } from '@/lib/inspections/captureVideoFile';
import type { SessionCore } from '@/lib/session/types';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';

import { createFileCleaner } from './createFileCleaner';
import { getUploadItems } from './getUploadItems';
import { openUploadStorage } from './openUploadStorage';
import { startStatusPublisher } from './startStatusPublisher';
import { startUploadSender } from './startUploadSender';
import type { ProgressState, UploadItem } from './types';
import { getUnsentVideos, getUploadId } from './videoRecords';

/** Sends each of the user's `queued` videos once the outbox has delivered its record. */
export interface UploadQueue {
  /** An unchanged item keeps its object identity. */
  store: StoreApi<{ items: UploadItem[] }>;
  /** Separate from `store`, so that progress renders only its own row. */
  progress: StoreApi<ProgressState>;
  /** Starts the uploads that are due, and resolves when none is running. */
  sendPending(): Promise<void>;
  retryUpload(uploadId: string): void;
  /** Queues every upload that the server refused again. */
  retryRefused(): void;
  /** Rejects when the change cannot be stored. */
  replaceFile(video: Video, file: VideoFile): Promise<void>;
  /** Deletes this phone's unsent videos and records them as discarded. */
  discardPendingVideos(): Promise<void>;
  close(): void;
}

export async function openUploadQueue(core: SessionCore): Promise<UploadQueue> {
  const { data, outbox, services } = core;
  const videoStore = services.createVideoStore(services.backend);
  const uploadStorage = await openUploadStorage(core.storage, services.clock);
  const sender = startUploadSender(core, uploadStorage, videoStore);
  const cleaner = createFileCleaner(core, uploadStorage, videoStore);
  const store = createStore<{ items: UploadItem[] }>(() => ({ items: [] }));
  const runExclusive = createMutex();
  let isClosed = false;

  async function registerVideo(video: Video): Promise<void> {
    const id = getUploadId(video);
    if (uploadStorage.getUploads().has(id)) return;
    const fileUri = await services.videoFiles.resolveUri(video.local_uri);
    uploadStorage.saveUpload({
      id,
      key: { video_id: video.id, file_id: video.file_id },
      localUri: video.local_uri,
      state: fileUri
        ? INITIAL_UPLOAD_STATE
        : { name: 'needs_user', error: 'missing-file' },
      storedBytes: 0,
    });
  }

  async function reconcileUploads(): Promise<void> {
    for (const video of getUnsentVideos(core)) {
      await registerVideo(video).catch(logError);
    }
    if (isClosed) return;
    sender.updateAttempts();
    cleaner.deleteObsoleteFiles();
  }

  function updateItems(): void {
    const previousItems = store.getState().items;
    const itemsById = new Map(
      previousItems.map((item) => [item.uploadId, item])
    );
    const items = getUploadItems(core, uploadStorage.getUploads()).map(
      (item) => {
        const previousItem = itemsById.get(item.uploadId);
        return previousItem && shallow(previousItem, item)
          ? previousItem
          : item;
      }
    );
    if (!shallow(previousItems, items)) store.setState({ items });
  }

  function updateQueue(): void {
    updateItems();
    runExclusive(reconcileUploads).catch(logError);
  }

  async function replaceFile(video: Video, file: VideoFile): Promise<void> {
    try {
      await outbox.enqueueRecord({
        kind: 'video_replaced',
        video_id: video.id,
        file,
      });
    } finally {
      // `cleaner` deletes `file` when the write failed or the earlier file arrived.
      await runExclusive(() => registerVideo({ ...video, ...file }));
    }
  }

  /** Android can end the app while the camera records a replacement. */
  async function recoverReplacement(): Promise<void> {
    const videos = getUnsentVideos(core);
    if (videos.length === 0) return;
    const recovery = await recoverCapture(
      core,
      videos.map(({ id }) => id)
    );
    const video = videos.find(({ id }) => id === recovery?.targetId);
    if (video && recovery?.result.status === 'captured') {
      await replaceFile(video, recovery.result.file);
    }
  }

  async function discardVideo(video: Video): Promise<void> {
    // A file that is not here may still be uploading from another phone.
    if (!(await services.videoFiles.resolveUri(video.local_uri))) return;
    await registerVideo(video);
    await outbox.enqueueRecord({
      kind: 'video_discarded',
      video_id: video.id,
      file_id: video.file_id,
    });
    for (const upload of uploadStorage.getUploads().values()) {
      if (upload.key.video_id === video.id) {
        await cleaner.deleteUploadFiles(upload);
      }
    }
  }

  updateQueue();
  recoverReplacement().catch(logError);
  const unsubscribes = [
    data.subscribe(updateQueue),
    services.deviceStatus.subscribe((status, previousStatus) => {
      updateQueue();
      if (status.isForeground && !previousStatus.isForeground) {
        recoverReplacement().catch(logError);
      }
    }),
    uploadStorage.store.subscribe(updateQueue),
    startStatusPublisher(core, store, sender.progress),
    sender.close,
  ];

  return {
    store,
    progress: sender.progress,
    async sendPending() {
      await runExclusive(reconcileUploads);
      await sender.waitUntilIdle();
    },
    retryUpload: (uploadId) =>
      uploadStorage.applyEvent(uploadId, { type: 'retry_requested' }),
    retryRefused: () => uploadStorage.retryUploads('auth'),
    replaceFile,
    discardPendingVideos: () =>
      runExclusive(async () => {
        for (const video of getUnsentVideos(core)) await discardVideo(video);
      }),
    close() {
      isClosed = true;
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
