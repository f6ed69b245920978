import {
  getUncheckedItems,
  isTruckCheck,
} from '@/domain/inspections/checklists';
import type { Inspection } from '@/domain/inspections/types';
import { translator } from '@/translation';

/** Returns a cart's reported problems or a truck's failed items: "Lights, Ramp". */
export function formatProblems(
  inspection: Pick<Inspection, 'kind' | 'checklist' | 'problems'>
): string {
  const labels = isTruckCheck(inspection.kind)
    ? getUncheckedItems(inspection).map((item) =>
        translator.t(`inspections.items.${item}`)
      )
    : inspection.problems.map((problem) =>
        translator.t(`inspections.problems.${problem}`)
      );
  return labels.join(', ');
}
