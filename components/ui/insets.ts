import { createContext, useContext } from 'react';

import { Platform } from 'react-native';

import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export const BottomInsetContext = createContext<number>(spacing.lg);

/** Returns the padding that keeps content clear of the tab bar, footer or home indicator. */
export function useBottomInset(): number {
  return useContext(BottomInsetContext);
}

/** Returns the padding that keeps a screen's header clear of the status bar. */
export function useTopPadding(): number {
  return Math.max(useSafeAreaInsets().top + spacing.xs, spacing.md);
}

/** Returns the padding between bottom-aligned content and the system bar or keyboard. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return spacing.md;
  return Platform.OS === 'android'
    ? bottom + spacing.md
    : Math.max(bottom, spacing.lg);
}

/** Returns the distance from the bottom of the screen to the floating tab bar. */
export function useTabBarOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // Android's navigation buttons fill their inset; the iOS home indicator does not.
  return Platform.OS === 'android'
    ? bottom + spacing.sm
    : Math.max(bottom - spacing.md, spacing.md);
}
