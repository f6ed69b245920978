import type { ReactElement } from 'react';

import IconTruck from '@tabler/icons-react-native/IconTruck';

import type { StackScreenProps } from '@/app/navigation/routes';
import { TruckCheckForm } from '@/components/inspections/TruckCheckForm';
import { UnavailableInspection } from '@/components/inspections/UnavailableInspection';
import { StackScreen } from '@/components/ui/StackScreen';
import { sortTrucks } from '@/domain/fleet/sortTrucks';
import { useData } from '@/hooks/useData';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';
import { t } from '@/translation';

export function TruckCheckScreen({
  navigation,
  route,
}: StackScreenProps<'TruckCheck'>): ReactElement {
  const { kind } = route.params;
  const loadState = useDataLoadState();
  const hasDraft = useInspectionDrafts().drafts.some(
    (draft) => draft.kind === kind
  );
  const trucks = sortTrucks(
    Object.values(useData((state) => state.trucks))
  ).filter((truck) => !truck.retired);

  if (trucks.length === 0 && !hasDraft) {
    return (
      <StackScreen title={t(`inspections.title.${kind}`)}>
        <UnavailableInspection
          loadState={loadState}
          icon={IconTruck}
          title={t('inspections.truck.emptyTitle')}
          message={t('inspections.truck.emptyMessage')}
        />
      </StackScreen>
    );
  }
  return (
    <TruckCheckForm
      key={kind}
      kind={kind}
      trucks={trucks}
      onChangeKind={(nextKind) => navigation.setParams({ kind: nextKind })}
    />
  );
}
