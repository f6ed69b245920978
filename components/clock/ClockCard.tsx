import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconCurrentLocation from '@tabler/icons-react-native/IconCurrentLocation';
import IconCurrentLocationOff from '@tabler/icons-react-native/IconCurrentLocationOff';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { formatShiftTime } from '@/domain/shifts/formatShifts';
import { type ShiftSummary, sumTotals } from '@/domain/shifts/shiftSummary';
import { useData } from '@/hooks/useData';
import { useLocationProblem } from '@/hooks/useLocationProblem';
import { useOpenShift } from '@/hooks/useOpenShift';
import { useShiftSummary } from '@/hooks/useShiftSummaries';
import { t } from '@/translation';

import { ClockOutButton } from './ClockOutButton';
import { DoubleTapGuard } from './DoubleTapGuard';
import { LocationExplanationDialog } from './LocationExplanationDialog';
import { ShiftNoteBadges } from './ShiftNoteBadges';
import { TotalsFigures } from './TotalsFigures';
import { useClockIn } from './useClockIn';

interface ClockCardProps {
  todaySummaries: ShiftSummary[];
}

export function ClockCard({ todaySummaries }: ClockCardProps): ReactElement {
  const navigation = useNavigation();
  const today = useData((state) => state.today);
  const timeZone = useData((state) => state.company.timezone);
  const openSummary = useShiftSummary(useOpenShift());
  const locationProblem = useLocationProblem();
  const { clockIn, dialogProps } = useClockIn();

  // A shift belongs to the day it started, so after midnight today's total is 0.
  const isOvernight = openSummary !== null && openSummary.date !== today;
  const summaries = isOvernight ? [openSummary] : todaySummaries;
  const isRecording =
    openSummary !== null && !openSummary.flag && !locationProblem;
  const stoppedText = t(
    openSummary ? 'clock.locationNotRecorded' : 'clock.locationOff'
  );
  const figures = (
    <TotalsFigures
      totals={sumTotals(summaries)}
      period={isOvernight ? 'shift' : 'today'}
    />
  );

  return (
    <Card variant="emphasis">
      <AppText
        variant="captionStrong"
        color="accent"
      >
        {openSummary
          ? t('clock.clockedInSince', {
              time: formatShiftTime(openSummary.start, today, timeZone),
            })
          : t('clock.clockedOut')}
      </AppText>
      {openSummary ? (
        <Touchable
          onPress={() =>
            navigation.navigate('ShiftDetail', {
              shiftId: openSummary.shift.id,
            })
          }
        >
          {figures}
        </Touchable>
      ) : (
        figures
      )}
      {summaries.some((summary) => summary.isMileageIncomplete) && (
        <ShiftNoteBadges notes={['mileage_incomplete']} />
      )}
      <DoubleTapGuard hasClockOut={openSummary !== null}>
        {openSummary ? (
          <ClockOutButton />
        ) : (
          <Button
            label={t('clock.clockIn')}
            onPress={clockIn}
          />
        )}
      </DoubleTapGuard>
      <View style={styles.footnote}>
        <Icon
          source={isRecording ? IconCurrentLocation : IconCurrentLocationOff}
          size={16}
          color="onEmphasisSecondary"
        />
        <AppText
          variant="caption"
          color="onEmphasisSecondary"
          style={styles.footnoteText}
        >
          {isRecording ? t('clock.locationStops') : stoppedText}
        </AppText>
      </View>
      <LocationExplanationDialog {...dialogProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  footnoteText: { flex: 1 },
});
