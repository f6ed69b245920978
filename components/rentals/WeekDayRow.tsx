import type { ReactElement } from 'react';

import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Caption } from '@/components/ui/Caption';
import { Skeleton } from '@/components/ui/Skeleton';
import {
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { groupByTown } from '@/domain/bookings/groupByTown';
import type { RentalVisit } from '@/domain/rentals/rentalVisits';
import { formatCalendarDate } from '@/domain/time/formatDates';
import type { CalendarDate } from '@/domain/time/types';
import { useData } from '@/hooks/useData';
import type { LoadStatus } from '@/hooks/useLoadState';
import { t } from '@/translation';

import { TownGroup } from './TownGroup';
import { VisitChip } from './VisitChip';

/** A day with more visits than this is grouped by town. */
const MAX_CHIP_COUNT = 6;

interface WeekDayRowProps {
  date: CalendarDate;
  visits: RentalVisit[];
  status: LoadStatus;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function WeekDayRow({
  date,
  visits,
  status,
  onLayout,
}: WeekDayRowProps): ReactElement {
  const { colors } = useAppTheme();
  const isToday = useData((state) => state.today === date);
  const dateText = formatCalendarDate(date, 'long');

  function renderVisits(): ReactElement | ReactElement[] {
    if (visits.length > MAX_CHIP_COUNT) {
      return groupByTown(visits, ({ booking }) => booking.town).map((group) => (
        <TownGroup
          key={group.town}
          group={group}
          date={date}
        />
      ));
    }
    if (visits.length > 0) {
      return visits.map((visit) => (
        <VisitChip
          key={visit.key}
          visit={visit}
        />
      ));
    }
    if (status === 'loading') {
      return (
        <Skeleton
          width={140}
          height={44}
          radius={radii.row}
        />
      );
    }
    return (
      <Caption>
        {t(
          status === 'ready'
            ? 'rentals.week.emptyDay'
            : 'rentals.week.unknownDay'
        )}
      </Caption>
    );
  }

  return (
    <View
      onLayout={onLayout}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <View
        accessible
        role="heading"
        aria-label={isToday ? `${t('common.today')}, ${dateText}` : dateText}
        style={[styles.date, isToday && { backgroundColor: colors.accent }]}
      >
        <AppText
          variant="tileLabel"
          color={isToday ? 'onAccent' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatCalendarDate(date, 'weekday')}
        </AppText>
        <AppText
          variant="tileNumber"
          color={isToday ? 'onAccent' : 'textHeading'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {formatCalendarDate(date, 'day')}
        </AppText>
      </View>
      <View style={styles.visits}>{renderVisits()}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.sm + spacing.xxs,
    borderTopWidth: 1,
  },
  date: {
    width: sizes.touchTarget - spacing.xxs,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.row,
  },
  visits: {
    flex: 1,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs + spacing.xxs,
  },
});
