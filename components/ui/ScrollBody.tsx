import type { ReactElement, ReactNode, Ref } from 'react';

import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { useBottomInset } from './insets';

interface ScrollBodyProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** A scrolling column with the screen gutters and bottom inset. */
export function ScrollBody({ ref, children }: ScrollBodyProps): ReactElement {
  const paddingBottom = useBottomInset();

  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
});
