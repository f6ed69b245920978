import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';

import {
  Keyboard,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

/** Shows the field's message, and leaves a multiline input room to grow. */
export const MARGIN_BELOW_INPUT = 96;

/**
 * Scrolls the focused input into view after the keyboard has reduced the height
 * of `scrollRef`. Spread the result on that `ScrollView`.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>
): Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> {
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  function scrollToFrame(inputY: number, inputHeight: number): void {
    const { offsetY, height } = viewportRef.current;
    const y = Math.min(
      inputY,
      inputY + inputHeight + MARGIN_BELOW_INPUT - height
    );
    if (y > offsetY) scrollRef.current?.scrollTo({ y });
  }

  function scrollToFocusedInput(): void {
    const scrollView = scrollRef.current?.getNativeScrollRef();
    if (!scrollView) return;
    // The callback runs only for an input inside `scrollView`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView,
      (_x, y, _width, height) => scrollToFrame(y, height)
    );
  }

  const onKeyboardShown = useEffectEvent(scrollToFocusedInput);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      onKeyboardShown()
    );
    return () => subscription.remove();
  }, []);

  return {
    scrollEventThrottle: 16,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      // iOS reduces the height before `keyboardDidShow`, and Android after it.
      if (Keyboard.isVisible()) scrollToFocusedInput();
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
  };
}
