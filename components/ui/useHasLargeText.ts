import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '@/constants/theme';

/** True when the system text size leaves no room for two columns of text in a row. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
