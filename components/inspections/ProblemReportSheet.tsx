import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';

import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FilterChip } from '@/components/ui/FilterChip';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { isTruckCheck } from '@/domain/inspections/checklists';
import {
  hasProblemReport,
  isNoteTooLong,
} from '@/domain/inspections/problemReports';
import { CART_PROBLEMS, type CartProblem } from '@/domain/inspections/types';
import { t } from '@/translation';

import { formatProblems } from './formatProblems';
import type { DraftEditor } from './useDraftEditor';

interface ProblemReportSheetProps {
  editor: DraftEditor;
  onClose: () => void;
}

/** Edits the draft directly, so closing the sheet loses nothing. */
export function ProblemReportSheet({
  editor: { draft, changeDraft },
  onClose,
}: ProblemReportSheetProps): ReactElement {
  const isTruck = isTruckCheck(draft.kind);
  const failedItemsText = isTruck ? formatProblems(draft) : '';

  function toggleProblem(toggledProblem: CartProblem): void {
    changeDraft({
      problems: draft.problems.includes(toggledProblem)
        ? draft.problems.filter((problem) => problem !== toggledProblem)
        : [...draft.problems, toggledProblem],
    });
  }

  function removeReport(): void {
    changeDraft({ problems: [], note: '' });
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t('inspections.review.report')}
      subtitle={t('inspections.review.reportSubtitle')}
      onClose={onClose}
      footer={
        <ButtonRow>
          {hasProblemReport(draft) && (
            <Button
              label={t('inspections.review.removeReport')}
              variant="secondary"
              onPress={removeReport}
            />
          )}
          <Button
            label={t('common.done')}
            onPress={onClose}
          />
        </ButtonRow>
      }
    >
      {failedItemsText ? (
        <Banner
          tone="warning"
          icon={IconAlertTriangle}
          title={t('inspections.truck.failedTitle')}
          message={failedItemsText}
        />
      ) : null}
      {!isTruck && (
        <View style={styles.problems}>
          {CART_PROBLEMS.map((problem) => (
            <FilterChip
              key={problem}
              label={t(`inspections.problems.${problem}`)}
              selected={draft.problems.includes(problem)}
              onPress={() => toggleProblem(problem)}
            />
          ))}
        </View>
      )}
      <TextField
        label={t('inspections.review.note')}
        placeholder={t(
          `inspections.${isTruck ? 'truck' : 'review'}.notePlaceholder`
        )}
        multiline
        value={draft.note}
        error={
          isNoteTooLong(draft.note)
            ? t('inspections.review.noteTooLong')
            : undefined
        }
        onChangeText={(note) => changeDraft({ note })}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  problems: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
