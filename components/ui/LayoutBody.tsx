import type { ReactElement, ReactNode, RefObject } from 'react';

import { type ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { ScrollBody } from './ScrollBody';

export interface LayoutBodyProps {
  /** Controls that stay above the scrolling content, such as a search field. */
  toolbar?: ReactNode;
  /**
   * `scroll` wraps `children` in a `ScrollBody`, and `fit` in one of their own
   * height. `fill` is for an `ItemList` or a map.
   */
  layout?: 'scroll' | 'fit' | 'fill';
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The area under the header of a screen or sheet. */
export function LayoutBody({
  toolbar,
  layout = 'scroll',
  scrollRef,
  children,
}: LayoutBodyProps): ReactElement {
  return (
    <>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {layout !== 'fill' ? (
        <ScrollBody
          ref={scrollRef}
          fitsContent={layout === 'fit'}
        >
          {children}
        </ScrollBody>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  fill: { flex: 1 },
});
