import type { Instant } from '@/domain/time/types';
import type { UploadState } from '@/domain/videos/transitionUpload';
import type { Video, VideoKey } from '@/domain/videos/types';

/** The persisted upload state of one file. */
export interface Upload {
  id: string;
  key: VideoKey;
  localUri: string;
  state: UploadState;
  /** What the bucket held when the last attempt ended. */
  storedBytes: number;
}

export type UploadStatus =
  | 'waiting'
  | 'waiting_for_signal'
  | 'retrying'
  | 'not_configured'
  | 'sending'
  | 'sent'
  | 'discarded'
  | 'missing_file'
  | 'disk_full'
  | 'refused'
  | 'attempt_limit'
  | 'record_refused';

/** One of the user's videos, as My Videos and the Lock Screen show it. */
export interface UploadItem {
  uploadId: string;
  video: Video;
  /** The cart's number or the truck's name. */
  vehicleName: string | undefined;
  status: UploadStatus;
  retryAt: Instant | null;
}

/** The bytes sent so far, by upload id. */
export type ProgressState = Record<string, number>;
