import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Clock } from '@/domain/services/clock';
import {
  type UploadErrorKind,
  type UploadEvent,
  transitionUpload,
} from '@/domain/videos/transitionUpload';
import type { VersionedStorage } from '@/lib/storage/createVersionedStorage';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';

import type { Upload } from './types';

const KEY_PREFIX = 'uploads/';

/**
 * Changes apply at once and are persisted afterwards. A failed write loses only
 * an attempt count, so a phone with a full disk can still send its videos.
 */
export interface UploadStorage {
  store: StoreApi<{ uploads: ReadonlyMap<string, Upload> }>;
  getUploads(): ReadonlyMap<string, Upload>;
  saveUpload(upload: Upload): void;
  applyEvent(uploadId: string, event: UploadEvent, storedBytes?: number): void;
  /** Queues every upload that needs the user because of `error`. */
  retryUploads(error: UploadErrorKind): void;
  removeUpload(uploadId: string): void;
}

export async function openUploadStorage(
  storage: VersionedStorage,
  clock: Clock
): Promise<UploadStorage> {
  const storedUploads = await storage.readValues<Upload>(KEY_PREFIX);
  const store = createStore<{ uploads: ReadonlyMap<string, Upload> }>(() => ({
    uploads: new Map(storedUploads.map((upload) => [upload.id, upload])),
  }));
  const runExclusive = createMutex();

  function getUploads(): ReadonlyMap<string, Upload> {
    return store.getState().uploads;
  }

  function saveUpload(upload: Upload): void {
    store.setState({ uploads: new Map(getUploads()).set(upload.id, upload) });
    runExclusive(() =>
      storage.writeValue(KEY_PREFIX + upload.id, upload)
    ).catch(logError);
  }

  function applyEvent(
    uploadId: string,
    event: UploadEvent,
    storedBytes?: number
  ): void {
    const upload = getUploads().get(uploadId);
    if (!upload) return;
    const state = transitionUpload(upload.state, event, clock.getNow());
    if (state === upload.state) return;
    saveUpload({
      ...upload,
      state,
      storedBytes: storedBytes ?? upload.storedBytes,
    });
  }

  function retryUploads(error: UploadErrorKind): void {
    for (const { id, state } of getUploads().values()) {
      if (state.name === 'needs_user' && state.error === error) {
        applyEvent(id, { type: 'retry_requested' });
      }
    }
  }

  function removeUpload(uploadId: string): void {
    const uploads = new Map(getUploads());
    uploads.delete(uploadId);
    store.setState({ uploads });
    runExclusive(() => storage.removeValue(KEY_PREFIX + uploadId)).catch(
      logError
    );
  }

  for (const { id } of storedUploads) {
    applyEvent(id, { type: 'interrupted', hasStoredNewParts: false });
  }

  return {
    store,
    getUploads,
    saveUpload,
    applyEvent,
    retryUploads,
    removeUpload,
  };
}
