import type { ReactElement, ReactNode } from 'react';

import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

interface ChipScrollerProps {
  children: ReactNode;
}

/** One scrolling line of chips that extends across its parent's gutters. */
export function ChipScroller({ children }: ChipScrollerProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.xs + spacing.xxs, paddingHorizontal: spacing.gutter },
});
