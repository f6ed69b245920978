import { Children, type ReactElement, type ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Lays two buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) =>
        child ? <View style={styles.cell}>{child}</View> : null
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  cell: { flexGrow: 1, minWidth: '44%', maxWidth: '100%' },
});
