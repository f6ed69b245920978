import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { NextActionHeading } from '@/components/route/NextActionHeading';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { useSetupSteps } from '@/hooks/useSetupSteps';
import { t } from '@/translation';

import { SetupStepCard } from './SetupStepCard';

interface SetupGuideProps {
  /** The screen's usual empty state, which the guide replaces. */
  children?: ReactNode;
}

/** Leads the owner of a new company to its first booking. */
export function SetupGuide({ children }: SetupGuideProps): ReactNode {
  const steps = useSetupSteps();
  if (!steps) return children;

  const nextStep = steps.find((step) => !step.isDone);

  return (
    <View style={styles.guide}>
      <Card
        variant="emphasis"
        style={styles.heading}
      >
        <NextActionHeading
          caption={t('setup.progress', {
            doneCount: steps.filter((step) => step.isDone).length,
            stepCount: steps.length,
          })}
          title={t('setup.title')}
          subtitle={t('setup.message')}
          trailing={null}
        />
      </Card>
      {steps.map((step, index) => (
        <SetupStepCard
          key={step.name}
          step={step}
          stepNumber={index + 1}
          isNext={step === nextStep}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: spacing.sm },
  heading: { marginBottom: spacing.xs },
});
