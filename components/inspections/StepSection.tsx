import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/ui/Caption';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { spacing } from '@/constants/theme';
import {
  DRAFT_STEPS,
  type DraftProgress,
  type DraftStep,
} from '@/domain/inspections/getDraftProgress';

interface StepSectionProps {
  step: DraftStep;
  progress: DraftProgress;
  title: string;
  hint?: string;
  children: ReactNode;
}

/** A numbered section whose number becomes a check mark when `step` is done. */
export function StepSection({
  step,
  progress,
  title,
  hint,
  children,
}: StepSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        leading={
          <SelectionMark
            checked={progress[step]}
            stepNumber={DRAFT_STEPS.indexOf(step) + 1}
          />
        }
      />
      <View style={styles.content}>
        <Caption>{hint}</Caption>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  content: { gap: spacing.sm },
});
