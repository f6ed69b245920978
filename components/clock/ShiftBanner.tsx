import type { ReactElement } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconClockPlay from '@tabler/icons-react-native/IconClockPlay';

import { Banner } from '@/components/ui/Banner';
import { Skeleton } from '@/components/ui/Skeleton';
import { radii, sizes } from '@/constants/theme';
import { formatDuration, formatTotals } from '@/domain/shifts/formatShifts';
import { useDataLoadState } from '@/hooks/useDataLoadState';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useOpenShift } from '@/hooks/useOpenShift';
import { useShiftSummary } from '@/hooks/useShiftSummaries';
import { t } from '@/translation';

import { LocationExplanationDialog } from './LocationExplanationDialog';
import { ShiftWarnings } from './ShiftWarnings';
import { useClockIn } from './useClockIn';

/** Below this window width, the miles would wrap onto a second line. */
const MIN_WIDTH_FOR_MILES = 350;

export function ShiftBanner(): ReactElement {
  const navigation = useNavigation();
  const summary = useShiftSummary(useOpenShift());
  const { status } = useDataLoadState();
  const { clockIn, dialogProps } = useClockIn();
  const isNarrow = useIsNarrowWindow(MIN_WIDTH_FOR_MILES);

  // The first sync can bring a shift that another phone opened.
  if (!summary && status === 'loading') {
    return (
      <Skeleton
        height={sizes.touchTarget}
        radius={radii.row}
      />
    );
  }

  return (
    <>
      {summary ? (
        <Banner
          icon={IconClockPlay}
          title={t('clock.clockedIn')}
          message={`· ${isNarrow ? formatDuration(summary.minutes) : formatTotals(summary)}`}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Clock' }, { pop: true })
          }
        />
      ) : (
        <Banner
          icon={IconClock}
          title={t('clock.clockedOut')}
          action={{ label: t('clock.clockIn'), onPress: clockIn }}
        />
      )}
      <ShiftWarnings />
      <LocationExplanationDialog {...dialogProps} />
    </>
  );
}
