import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import {
  formatDurationFigure,
  formatMilesFigure,
} from '@/domain/shifts/formatShifts';
import type { ShiftTotals } from '@/domain/shifts/shiftSummary';
import { t } from '@/translation';

interface TotalsFiguresProps {
  totals: ShiftTotals;
  period: 'today' | 'shift' | 'total';
}

/** Hours and miles as large figures, for an `emphasis` card. */
export function TotalsFigures({
  totals: { minutes, miles },
  period,
}: TotalsFiguresProps): ReactElement {
  const figures = [
    {
      value: formatDurationFigure(minutes),
      label: t(`clock.figures.${period}.hours`),
    },
    miles === null
      ? { value: '–', label: t('clock.noMiles') }
      : {
          value: formatMilesFigure(miles),
          label: t(`clock.figures.${period}.miles`),
        },
  ];

  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={styles.figure}
        >
          <AppText
            variant="figure"
            color="onEmphasis"
            tabular
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="onEmphasisSecondary"
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  figure: { minWidth: '46%' },
});
