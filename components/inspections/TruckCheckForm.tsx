import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Truck } from '@/domain/fleet/types';
import { findLastUsedTruck } from '@/domain/inspections/findLastUsedTruck';
import type { TruckInspectionKind } from '@/domain/inspections/types';
import { useData } from '@/hooks/useData';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';
import { t } from '@/translation';

import { InspectionForm } from './InspectionForm';
import { TruckSection } from './TruckSection';
import { useDraftEditor } from './useDraftEditor';

const KINDS: TruckInspectionKind[] = ['truck_morning', 'truck_eod'];

interface TruckCheckFormProps {
  kind: TruckInspectionKind;
  /** The trucks in service. */
  trucks: Truck[];
  onChangeKind: (kind: TruckInspectionKind) => void;
}

export function TruckCheckForm({
  kind,
  trucks,
  onChangeKind,
}: TruckCheckFormProps): ReactElement {
  const { drafts } = useInspectionDrafts();
  const inspections = useData((state) => state.inspections);
  const lastUsedTruck = findLastUsedTruck(trucks, Object.values(inspections));
  const preselectedTruck = trucks.length === 1 ? trucks[0] : lastUsedTruck;
  const editor = useDraftEditor({
    kind,
    stop_id: null,
    booking_id: null,
    cart_id: null,
    truck_id: preselectedTruck?.id ?? null,
  });

  /** The answers move to `nextKind`, unless it has a draft of its own. */
  function changeKind(nextKind: TruckInspectionKind): void {
    if (editor.isStarted && !drafts.some((draft) => draft.kind === nextKind)) {
      editor.changeDraft({ kind: nextKind });
    }
    onChangeKind(nextKind);
  }

  return (
    <InspectionForm editor={editor}>
      <SegmentedControl
        aria-label={t('inspections.truck.kindLabel')}
        options={KINDS.map((value) => ({
          value,
          label: t(`inspections.truck.kind.${value}`),
        }))}
        value={kind}
        onChange={changeKind}
      />
      <TruckSection
        editor={editor}
        trucks={trucks}
        lastUsedTruckId={lastUsedTruck?.id}
      />
    </InspectionForm>
  );
}
