import type { InspectionDraft } from '@/domain/inspections/drafts';

import type { CaptureResult } from './captureVideoFile';

/** Returns the draft fields that `result` sets. A failed retake keeps the video. */
export function getCaptureChanges(
  result: CaptureResult
): Partial<InspectionDraft> {
  if (result.status === 'captured')
    return { video: result.file, video_failure: null };
  return { video_failure: result.status === 'failed' ? result.failure : null };
}
