import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { t } from '@/translation';

const SYMBOL_SIZE = 12;

interface PathLegendProps {
  isShiftOpen: boolean;
}

export function PathLegend({ isShiftOpen }: PathLegendProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      aria-hidden
      style={styles.legend}
    >
      <View
        style={[
          styles.symbol,
          styles.startSymbol,
          { borderColor: colors.link, backgroundColor: colors.background },
        ]}
      />
      <AppText
        variant="footnote"
        color="textSecondary"
      >
        {t('clock.path.start')}
      </AppText>
      <View
        style={[
          styles.symbol,
          styles.endSymbol,
          { backgroundColor: colors.link },
        ]}
      />
      <AppText
        variant="footnote"
        color="textSecondary"
      >
        {t(isShiftOpen ? 'clock.path.latest' : 'clock.path.end')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
  symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE },
  startSymbol: { borderWidth: 2, borderRadius: radii.full },
  endSymbol: { marginLeft: spacing.md, borderRadius: spacing.xxs },
});
