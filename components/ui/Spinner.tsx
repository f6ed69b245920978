import type { ReactElement } from 'react';

import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { t } from '@/translation';

export function Spinner(): ReactElement {
  const { colors } = useAppTheme();

  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.link}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.md },
});
