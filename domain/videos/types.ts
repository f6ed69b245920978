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
  upload_id?: string;
  /** The `file_id` that `upload_id` was created for. */
  upload_file_id?: string;
  uploaded_at?: Instant;
}
