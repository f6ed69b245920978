import {
  type RefObject,
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';

import {
  type HostInstance,
  Keyboard,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

/** Shows the field's message, and leaves a multiline input room to grow. */
export const MARGIN_BELOW_INPUT = 96;

type ScrollToView = (view: HostInstance | null) => void;

/** Scrolls the enclosing `ScrollBody` down until `view` is visible. */
export const ScrollToViewContext = createContext<ScrollToView | null>(null);

/**
 * Scrolls the focused input into view after the keyboard has reduced the height
 * of `scrollRef`. Spread the returned props on that `ScrollView`.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>
): ScrollViewProps & { scrollToView: ScrollToView } {
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  function scrollToFrame(inputY: number, inputHeight: number): void {
    const { offsetY, height } = viewportRef.current;
    const y = Math.min(
      inputY,
      inputY + inputHeight + MARGIN_BELOW_INPUT - height
    );
    if (y > offsetY) scrollRef.current?.scrollTo({ y });
  }

  function scrollToView(view: HostInstance | null): void {
    if (!contentRef.current) return;
    // The callback runs only for a view inside `contentRef`.
    view?.measureLayout(contentRef.current, (_x, y, _width, height) =>
      scrollToFrame(y, height)
    );
  }

  function scrollToFocusedInput(): void {
    scrollToView(TextInput.State.currentlyFocusedInput());
  }

  const onKeyboardShown = useEffectEvent(scrollToFocusedInput);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      onKeyboardShown()
    );
    return () => subscription.remove();
  }, []);

  return {
    scrollToView,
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
