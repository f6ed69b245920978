import { type ReactElement, useState } from 'react';

import IconTruck from '@tabler/icons-react-native/IconTruck';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { sizes } from '@/constants/theme';
import type { Truck } from '@/domain/fleet/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { StepSection } from './StepSection';
import type { DraftEditor } from './useDraftEditor';

interface TruckSectionProps {
  editor: DraftEditor;
  trucks: Truck[];
  lastUsedTruckId: string | undefined;
}

export function TruckSection({
  editor,
  trucks,
  lastUsedTruckId,
}: TruckSectionProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  // A draft keeps its truck when the office retires it, so `trucks` can lack it.
  const selectedTruck = useData(
    (state) => state.trucks[editor.draft.truck_id ?? '']
  );

  function selectTruck(truck: Truck): void {
    editor.changeDraft({ truck_id: truck.id });
    setIsPicking(false);
  }

  return (
    <StepSection
      step="subject"
      progress={editor.progress}
      title={t('inspections.steps.truck')}
    >
      {selectedTruck ? (
        <ListRow
          leading={
            <IconTile
              icon={IconTruck}
              shape="square"
              size={sizes.button}
            />
          }
          title={selectedTruck.name}
          subtitle={
            selectedTruck.id === lastUsedTruckId
              ? t('inspections.truck.lastUsed')
              : undefined
          }
          trailing={
            <Button
              label={t('common.change')}
              aria-label={t('inspections.truck.change')}
              variant="secondary"
              size="compact"
              onPress={() => setIsPicking(true)}
            />
          }
        />
      ) : (
        <Button
          label={t('inspections.truck.choose')}
          icon={IconTruck}
          variant="secondary"
          onPress={() => setIsPicking(true)}
        />
      )}
      <BottomSheet
        visible={isPicking}
        title={t('inspections.truck.pickerTitle')}
        onClose={() => setIsPicking(false)}
      >
        {trucks.map((truck) => (
          <OptionRow
            key={truck.id}
            role="radio"
            icon={IconTruck}
            label={truck.name}
            checked={truck.id === selectedTruck?.id}
            onPress={() => selectTruck(truck)}
          />
        ))}
      </BottomSheet>
    </StepSection>
  );
}
