import type { ReactElement, ReactNode } from 'react';

import { View } from 'react-native';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const DOUBLE_TAP_INTERVAL_MS = 700;

interface DoubleTapGuardProps {
  hasClockOut: boolean;
  children: ReactNode;
}

/**
 * Ignores taps just after `hasClockOut` changes. Clock Out shares its position
 * with another button, so a double tap would otherwise press both.
 */
export function DoubleTapGuard({
  hasClockOut,
  children,
}: DoubleTapGuardProps): ReactElement {
  const isLocked =
    useDebouncedValue(hasClockOut, DOUBLE_TAP_INTERVAL_MS) !== hasClockOut;

  return <View pointerEvents={isLocked ? 'none' : 'auto'}>{children}</View>;
}
