import type { ReactElement, ReactNode, Ref } from 'react';

import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { useBottomInset } from './insets';

interface ScrollBodyProps {
  ref?: Ref<ScrollView>;
  /** Takes only the height of `children`. By default it takes all available height. */
  fitsContent?: boolean;
  children: ReactNode;
}

/** A scrolling column with the screen gutters and bottom inset. */
export function ScrollBody({
  ref,
  fitsContent = false,
  children,
}: ScrollBodyProps): ReactElement {
  const paddingBottom = useBottomInset();
  // Yoga stretches a content-sized parent to its maximum when a child has flexGrow.
  const flexGrow = fitsContent ? 0 : 1;

  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow }}
      contentContainerStyle={[styles.content, { flexGrow, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
