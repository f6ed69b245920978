import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
} from 'react';

import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { useBottomInset } from './insets';
import {
  ScrollToViewContext,
  useFocusedInputScroll,
} from './useFocusedInputScroll';

interface ScrollBodyProps {
  ref?: RefObject<ScrollView | null>;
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
  const defaultRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultRef;
  const contentRef = useRef<View>(null);
  const { scrollToView, ...scrollProps } = useFocusedInputScroll(
    scrollRef,
    contentRef
  );
  // Yoga stretches a content-sized parent to its maximum when a child has flexGrow.
  const flexGrow = fitsContent ? 0 : 1;

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow }}
      contentContainerStyle={{ flexGrow }}
      {...scrollProps}
    >
      <View
        ref={contentRef}
        style={[styles.content, { flexGrow, paddingBottom }]}
      >
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
