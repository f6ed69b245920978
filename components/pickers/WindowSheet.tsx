import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { FilterChip } from '@/components/ui/FilterChip';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/constants/theme';
import { formatWindow } from '@/domain/time/formatTimes';
import { type TimeWindow, createWindowFrom } from '@/domain/time/timeWindows';
import type { TimeOfDay } from '@/domain/time/types';
import { t } from '@/translation';

import { FieldRow } from './FieldRow';
import { TimeField } from './TimeField';

const PRESET_WINDOWS = [
  '08:00',
  '09:00',
  '10:00',
  '12:00',
  '14:00',
  '15:00',
  '16:00',
].map(createWindowFrom);

interface WindowSheetProps {
  title: string;
  value: TimeWindow;
  onConfirm: (value: TimeWindow) => void;
  onClose: () => void;
}

export function WindowSheet({
  title,
  value,
  onConfirm,
  onClose,
}: WindowSheetProps): ReactElement {
  const [draft, setDraft] = useState(value);
  const isValid = draft.start < draft.end;

  function changeStart(start: TimeOfDay): void {
    setDraft(start < draft.end ? { ...draft, start } : createWindowFrom(start));
  }

  return (
    <BottomSheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          disabled={!isValid}
          onPress={() => onConfirm(draft)}
        />
      }
    >
      <View style={styles.presets}>
        {PRESET_WINDOWS.map((preset) => (
          <FilterChip
            key={preset.start}
            label={formatWindow(preset.start, preset.end, 'compact')}
            selected={preset.start === draft.start && preset.end === draft.end}
            onPress={() => onConfirm(preset)}
          />
        ))}
      </View>
      <SectionHeader title={t('pickers.customWindow')} />
      <FieldRow>
        <TimeField
          label={t('pickers.windowStart')}
          value={draft.start}
          onChange={changeStart}
        />
        <TimeField
          label={t('pickers.windowEnd')}
          value={draft.end}
          onChange={(end) => setDraft({ ...draft, end })}
        />
      </FieldRow>
      {!isValid && <FieldMessage error={t('pickers.windowOrder')} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
