import {
  type CompletionChanges,
  type CompletionTarget,
  completeStop,
} from './completeStop';
import type { Inspection } from './types';

export interface AppliedInspection {
  inspection: Inspection;
  /** The documents before the inspection. */
  target: CompletionTarget;
  changes: CompletionChanges;
}

/**
 * Returns the documents that a Check In or Check Out changes. The server and
 * the phone's outbox both call it. The stop is credited to the inspecting
 * driver, whoever it was assigned to.
 */
export function applyInspection(
  target: CompletionTarget,
  inspection: Inspection
): CompletionChanges {
  return completeStop(target, {
    driver_id: inspection.user_id,
    completed_by: inspection.user_id,
    completed_at: inspection.completed_at,
    inspection_id: inspection.id,
    close_reason: null,
    lat: inspection.lat,
    lng: inspection.lng,
  });
}
