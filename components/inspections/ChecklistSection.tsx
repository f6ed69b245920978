import type { ReactElement } from 'react';

import IconAngle from '@tabler/icons-react-native/IconAngle';
import IconBulb from '@tabler/icons-react-native/IconBulb';
import IconGasStation from '@tabler/icons-react-native/IconGasStation';
import IconHash from '@tabler/icons-react-native/IconHash';
import IconLink from '@tabler/icons-react-native/IconLink';
import IconPlug from '@tabler/icons-react-native/IconPlug';
import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import IconTruckLoading from '@tabler/icons-react-native/IconTruckLoading';
import IconWheel from '@tabler/icons-react-native/IconWheel';

import type { IconSource } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import {
  getChecklistItems,
  isTruckCheck,
} from '@/domain/inspections/checklists';
import type { ChecklistItem } from '@/domain/inspections/types';
import { t } from '@/translation';

import { StepSection } from './StepSection';
import type { DraftEditor } from './useDraftEditor';

const ITEM_ICONS: Record<ChecklistItem, IconSource> = {
  right_cart: IconHash,
  unloaded: IconTruckLoading,
  cleaned: IconSparkles,
  plugged_in: IconPlug,
  tires: IconWheel,
  lights: IconBulb,
  fuel: IconGasStation,
  straps: IconLink,
  ramp: IconAngle,
};

interface ChecklistSectionProps {
  editor: DraftEditor;
}

export function ChecklistSection({
  editor,
}: ChecklistSectionProps): ReactElement {
  const { kind, checklist } = editor.draft;
  const hints: Partial<Record<ChecklistItem, string>> =
    kind === 'checkout'
      ? t('inspections.pickupHints', { returnObjects: true })
      : {};

  function toggleItem(item: ChecklistItem): void {
    editor.changeDraft({
      checklist: { ...checklist, [item]: !checklist[item] },
    });
  }

  return (
    <StepSection
      step="checklist"
      progress={editor.progress}
      title={t('inspections.steps.checklist')}
      hint={
        isTruckCheck(kind) ? t('inspections.truck.checklistHint') : undefined
      }
    >
      {getChecklistItems(kind).map((item) => (
        <OptionRow
          key={item}
          icon={ITEM_ICONS[item]}
          label={t(`inspections.items.${item}`)}
          hint={hints[item]}
          checked={checklist[item] ?? false}
          onPress={() => toggleItem(item)}
        />
      ))}
    </StepSection>
  );
}
