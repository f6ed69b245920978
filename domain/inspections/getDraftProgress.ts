import { getUncheckedItems, isTruckCheck } from './checklists';
import type { InspectionDraft } from './drafts';
import { hasProblemReport, isNoteTooLong } from './problemReports';

export const DRAFT_STEPS = ['subject', 'checklist', 'video', 'review'] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

/** Which steps are done. `review` is done when the draft can be submitted. */
export type DraftProgress = Record<DraftStep, boolean>;

/** `plannedCartId` is the cart of the draft's stop, or null for a truck check. */
export function getDraftProgress(
  draft: InspectionDraft,
  plannedCartId: string | null
): DraftProgress {
  const isTruck = isTruckCheck(draft.kind);
  const subject = isTruck
    ? draft.truck_id !== null
    : draft.cart_id === plannedCartId || draft.cart_confirmed;
  // A truck can fail an item, provided that a note explains it.
  const checklist =
    getUncheckedItems(draft).length === 0 ||
    (isTruck && hasProblemReport(draft));
  const video = draft.video !== null;
  return {
    subject,
    checklist,
    video,
    review: subject && checklist && video && !isNoteTooLong(draft.note),
  };
}
