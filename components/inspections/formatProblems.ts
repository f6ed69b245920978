import {
  getUncheckedItems,
  isTruckCheck,
} from '@/domain/inspections/checklists';
import type { Inspection } from '@/domain/inspections/types';
import { t } from '@/translation';

/** Returns a cart's reported problems or a truck's failed items: "Lights, Ramp". */
export function formatProblems(
  inspection: Pick<Inspection, 'kind' | 'checklist' | 'problems'>
): string {
  const labels = isTruckCheck(inspection.kind)
    ? getUncheckedItems(inspection).map((item) =>
        t(`inspections.items.${item}`)
      )
    : inspection.problems.map((problem) =>
        t(`inspections.problems.${problem}`)
      );
  return labels.join(', ');
}
