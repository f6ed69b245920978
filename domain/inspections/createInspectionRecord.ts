import type { Coordinates } from '@/domain/geo/types';
import type { Instant } from '@/domain/time/types';
import type { Video, VideoFile } from '@/domain/videos/types';

import { getChecklistItems } from './checklists';
import type { InspectionDraft } from './drafts';
import type { Inspection } from './types';

interface Submission {
  companyId: string;
  userId: string;
  videoId: string;
  file: VideoFile;
  position: Coordinates | null;
  completedAt: Instant;
}

/** Returns the two documents that submitting `draft` creates. */
export function createInspectionRecord(
  draft: InspectionDraft,
  { companyId, userId, videoId, file, position, completedAt }: Submission
): { inspection: Inspection; video: Video } {
  const sharedFields = {
    company_id: companyId,
    user_id: userId,
    kind: draft.kind,
    stop_id: draft.stop_id,
    cart_id: draft.cart_id,
    truck_id: draft.truck_id,
  };
  return {
    inspection: {
      ...sharedFields,
      id: draft.id,
      booking_id: draft.booking_id,
      checklist: Object.fromEntries(
        getChecklistItems(draft.kind).map((item) => [
          item,
          draft.checklist[item] ?? false,
        ])
      ),
      problems: draft.problems,
      note: draft.note.trim(),
      video_id: videoId,
      lat: position?.lat ?? null,
      lng: position?.lng ?? null,
      completed_at: completedAt,
    },
    video: {
      ...sharedFields,
      ...file,
      id: videoId,
      inspection_id: draft.id,
      state: 'queued',
      created_at: completedAt,
    },
  };
}
