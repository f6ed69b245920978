import { Children, type ReactElement, type ReactNode } from 'react';

import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '@/constants/theme';

const MIN_FIELD_WIDTH = 130;

interface FieldRowProps {
  children: ReactNode;
}

/** Lays fields out side by side, and stacks them when the text is enlarged. */
export function FieldRow({ children }: FieldRowProps): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
