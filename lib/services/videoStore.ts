import type { StoreApi } from 'zustand/vanilla';

import type { UploadErrorKind } from '@/domain/videos/transitionUpload';
import type { VideoKey } from '@/domain/videos/types';

export interface UploadProgress {
  /** The bytes that the bucket has confirmed, in this attempt or earlier ones. */
  storedBytes: number;
  /** `storedBytes` plus the bytes in flight. */
  sentBytes: number;
}

export type UploadResult =
  { ok: true; remote_key: string } | { ok: false; error: UploadErrorKind };

/** `isSuspending` is true while the system is about to suspend JavaScript. */
export type SuspensionStore = StoreApi<{ isSuspending: boolean }>;

export interface UploadControls {
  signal: AbortSignal;
  suspension: SuspensionStore;
}

export interface VideoStore {
  /** True when the local file is the stored video, so it must outlive its upload. */
  storesFilesInPlace: boolean;
  /** Resumes from what is already stored. Every failure is a result. */
  upload(
    localUri: string,
    key: VideoKey,
    onProgress: (progress: UploadProgress) => void,
    controls: UploadControls
  ): Promise<UploadResult>;
  /** Deletes what an interrupted upload of `localUri` left on the phone. */
  deleteTemporaryFiles(localUri: string): Promise<void>;
}
