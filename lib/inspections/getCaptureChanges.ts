import type { InspectionDraft } from '@/domain/inspections/drafts';

import type { CaptureResult } from './captureVideoFile';

/** Returns the draft fields that `result` sets. A failed retake keeps the video. */
export function getCaptureChanges(
  result: CaptureResult
): Partial<InspectionDraft> {
  if (result.status === 'captured') {
    return { video: result.file, video_failure: null };
  }
  // A denial is not stored, because the phone's settings can end it at any time.
  const hasFailed =
    result.status === 'failed' && result.failure.code !== 'denied';
  return { video_failure: hasFailed ? result.failure : null };
}
