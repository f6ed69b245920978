import type { ReactElement } from 'react';

import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTranslation } from 'react-i18next';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/themeContext';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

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
