import type { ReactElement } from 'react';

import IconFlag from '@tabler/icons-react-native/IconFlag';
import IconRouteOff from '@tabler/icons-react-native/IconRouteOff';

import type { StackScreenProps } from '@/app/navigation/routes';
import { MissingShiftState } from '@/components/clock/MissingShiftState';
import { ShiftChanges } from '@/components/clock/ShiftChanges';
import { ShiftRoute } from '@/components/clock/ShiftRoute';
import { ShiftSummaryCard } from '@/components/clock/ShiftSummaryCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { useShift } from '@/hooks/useShift';
import { t } from '@/translation';

export function ShiftDetailScreen({
  navigation,
  route,
}: StackScreenProps<'ShiftDetail'>): ReactElement {
  const { shiftId } = route.params;
  const { summary, ...loadState } = useShift(shiftId);
  const canCorrect = useHasOfficeRole();

  if (!summary) {
    return (
      <StackScreen title={t('clock.detail.title')}>
        <MissingShiftState {...loadState} />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={formatCalendarDate(summary.date, 'long')}
      footer={
        canCorrect ? (
          <Button
            label={t('clock.detail.correct')}
            variant={summary.flag ? 'primary' : 'secondary'}
            onPress={() => navigation.navigate('ShiftCorrection', { shiftId })}
          />
        ) : undefined
      }
    >
      <ShiftSummaryCard summary={summary} />
      {summary.flag && (
        <Banner
          tone="danger"
          icon={IconFlag}
          title={`${t(`clock.flags.${summary.flag}`)}.`}
          message={t(`clock.flagDetails.${summary.flag}`)}
        />
      )}
      {summary.isMileageIncomplete && (
        <Banner
          tone="warning"
          icon={IconRouteOff}
          title={`${t('clock.notes.mileage_incomplete')}.`}
          message={t('clock.detail.incompleteMessage')}
        />
      )}
      <ShiftChanges shift={summary.shift} />
      <ShiftRoute summary={summary} />
    </StackScreen>
  );
}
