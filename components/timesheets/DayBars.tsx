import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import {
  type ColorToken,
  MAX_COMPACT_FONT_SCALE,
  radii,
  spacing,
} from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import {
  MINUTES_PER_HOUR,
  formatDuration,
  formatDurationFigure,
} from '@/domain/shifts/formatShifts';
import type { TimesheetDay } from '@/domain/shifts/timesheets';
import { formatCalendarDate } from '@/domain/time/formatDates';

/** A fixed scale keeps the bars of different drivers and weeks comparable. */
const FULL_BAR_MINUTES = 12 * MINUTES_PER_HOUR;
const MIN_BAR_HEIGHT = 3;

interface DayBarsProps {
  days: TimesheetDay[];
  height: number;
}

function getBarColor({
  hasFlaggedShift,
  hasOpenShift,
}: TimesheetDay): ColorToken {
  if (hasFlaggedShift) return 'danger';
  return hasOpenShift ? 'markerGreen' : 'link';
}

export function DayBars({ days, height }: DayBarsProps): ReactElement {
  const { colors } = useAppTheme();
  const description = days
    .filter((day) => day.minutes > 0)
    .map(
      (day) =>
        `${formatCalendarDate(day.date, 'weekday')} ${formatDuration(day.minutes)}`
    )
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.row}
    >
      {days.map((day) => (
        <View
          key={day.date}
          style={styles.column}
        >
          <View
            style={[styles.track, { height, backgroundColor: colors.surface }]}
          >
            {day.minutes > 0 && (
              <View
                style={{
                  height: Math.max(
                    MIN_BAR_HEIGHT,
                    height * Math.min(1, day.minutes / FULL_BAR_MINUTES)
                  ),
                  backgroundColor: colors[getBarColor(day)],
                }}
              />
            )}
          </View>
          <AppText
            variant="tab"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {formatCalendarDate(day.date, 'weekday')}
          </AppText>
          <AppText
            variant="tabStrong"
            color={day.minutes > 0 ? 'textPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
            tabular
          >
            {day.minutes > 0 ? formatDurationFigure(day.minutes) : '–'}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
  track: {
    width: '64%',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    marginBottom: spacing.xs,
    borderRadius: radii.badge,
  },
});
