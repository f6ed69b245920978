import {
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_S,
  MIN_VIDEO_DURATION_S,
} from '@/domain/validation/limits';
import type { VideoSource } from '@/domain/videos/types';

/** Why a video could not be attached. */
export type VideoFailure =
  | { code: 'too_short' | 'too_long'; duration_s: number }
  | { code: 'too_large'; bytes: number }
  | { code: 'denied' | 'source_error'; source: VideoSource }
  | { code: 'unreadable' | 'missing_file' | 'storage_error' };

/** Returns the limit that a video violates, or null. The limits are inclusive. */
export function findLimitFailure(
  durationS: number,
  bytes: number
): VideoFailure | null {
  if (durationS < MIN_VIDEO_DURATION_S) {
    return { code: 'too_short', duration_s: durationS };
  }
  if (durationS > MAX_VIDEO_DURATION_S) {
    return { code: 'too_long', duration_s: durationS };
  }
  return bytes > MAX_VIDEO_BYTES ? { code: 'too_large', bytes } : null;
}
