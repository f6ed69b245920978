import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True when the window is under `minWidth` wide at the default text size. Larger text counts as less width. */
export function useIsNarrowWindow(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
