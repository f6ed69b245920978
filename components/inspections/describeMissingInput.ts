import {
  getUncheckedItems,
  isTruckCheck,
} from '@/domain/inspections/checklists';
import type { InspectionDraft } from '@/domain/inspections/drafts';
import type { DraftProgress } from '@/domain/inspections/getDraftProgress';
import { t } from '@/translation';

function describeUncheckedItems(draft: InspectionDraft): string {
  const labels = getUncheckedItems(draft).map((item) =>
    t(`inspections.items.${item}`)
  );
  const values = { item: labels[0] ?? '', itemCount: labels.length };
  const key =
    `inspections.missing.${labels.length === 1 ? 'item' : 'items'}` as const;
  if (isTruckCheck(draft.kind)) return t(`${key}OrNote`, values);
  return t(draft.video ? key : `${key}AndVideo`, values);
}

/** Returns why Submit is disabled, or null when it is enabled. */
export function describeMissingInput(
  draft: InspectionDraft,
  progress: DraftProgress
): string | null {
  if (!progress.subject) {
    return t(
      `inspections.missing.${isTruckCheck(draft.kind) ? 'truck' : 'cart'}`
    );
  }
  if (!progress.checklist) return describeUncheckedItems(draft);
  if (!progress.video) return t('inspections.missing.video');
  return progress.review ? null : t('inspections.missing.shorterNote');
}
