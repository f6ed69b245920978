import type { CompanyDocument } from '@/domain/database/types';
import type { InspectionKind } from '@/domain/inspections/types';
import type { Instant } from '@/domain/time/types';

export type VideoSource = 'camera' | 'library';

/** The fields that change together when a video's file is replaced. */
export interface VideoFile {
  /** Unique per capture, so a replacement never resumes an older upload. */
  file_id: string;
  /** Relative to the phone's document directory. */
  local_uri: string;
  content_type: string;
  bytes: number;
  duration_s: number;
  source: VideoSource;
  captured_at: Instant;
}

/** The server's view. Attempts and progress stay on the phone. */
export type VideoState = 'queued' | 'uploaded' | 'discarded';

export interface Video extends CompanyDocument, VideoFile {
  user_id: string;
  inspection_id: string;
  /** `kind` and the three ids repeat the inspection's, for lists. */
  kind: InspectionKind;
  stop_id: string | null;
  cart_id: string | null;
  truck_id: string | null;
  /** Only the server writes `uploaded`. */
  state: VideoState;
  created_at: Instant;
  /** Server-only, as are the fields below. */
  remote_key?: string;
  uploaded_at?: Instant;
  /** The latest multipart upload, which can belong to a replaced file. */
  upload_id?: string;
  upload_key?: string;
  /** True until that upload is completed or removed from the bucket. */
  upload_open?: boolean;
}

/** Identifies one file of one video. */
export interface VideoKey {
  video_id: string;
  file_id: string;
}
