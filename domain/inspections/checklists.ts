import type { StopType } from '@/domain/stops/types';

import {
  CART_CHECKLIST_ITEMS,
  type CartInspectionKind,
  type ChecklistItem,
  type Inspection,
  type InspectionKind,
  TRUCK_CHECKLIST_ITEMS,
  type TruckInspectionKind,
} from './types';

export const INSPECTION_KIND_BY_STOP_TYPE: Record<
  StopType,
  CartInspectionKind
> = {
  dropoff: 'checkin',
  pickup: 'checkout',
};

export function isTruckCheck(
  kind: InspectionKind
): kind is TruckInspectionKind {
  return kind === 'truck_morning' || kind === 'truck_eod';
}

export function getChecklistItems(
  kind: InspectionKind
): readonly ChecklistItem[] {
  return isTruckCheck(kind) ? TRUCK_CHECKLIST_ITEMS : CART_CHECKLIST_ITEMS;
}

/** In a submitted truck check, these are the failed items. */
export function getUncheckedItems({
  kind,
  checklist,
}: Pick<Inspection, 'kind' | 'checklist'>): ChecklistItem[] {
  return getChecklistItems(kind).filter((item) => !checklist[item]);
}
