import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import type { SetupStep } from '@/hooks/useSetupSteps';
import { t } from '@/translation';

const SCREEN_BY_STEP = {
  carts: 'CartForm',
  truck: 'Trucks',
  drivers: 'MemberForm',
  booking: 'BookingForm',
} as const;

interface SetupStepCardProps {
  step: SetupStep;
  stepNumber: number;
  isNext: boolean;
}

export function SetupStepCard({
  step: { name, isDone },
  stepNumber,
  isNext,
}: SetupStepCardProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const title = t(`setup.steps.${name}.title`);

  return (
    <Card
      aria-label={isDone ? t('setup.doneStep', { title }) : undefined}
      onPress={() => navigation.navigate(SCREEN_BY_STEP[name])}
      style={[
        styles.card,
        isNext && {
          backgroundColor: colors.surfaceSelected,
          borderColor: colors.accent,
        },
      ]}
    >
      <ListRow
        leading={
          <SelectionMark
            checked={isDone}
            stepNumber={stepNumber}
          />
        }
        title={title}
        subtitle={isDone ? t('common.done') : t(`setup.steps.${name}.hint`)}
        trailing={
          <Icon
            source={IconChevronRight}
            size={20}
            color="textPrimary"
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});
