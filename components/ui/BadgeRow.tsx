import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface BadgeRowProps {
  children: ReactNode;
}

export function BadgeRow({ children }: BadgeRowProps): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
  },
});
