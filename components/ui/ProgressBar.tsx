import type { ReactElement } from 'react';

import { View } from 'react-native';

import Bar from 'react-native-progress/Bar';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/contexts/themeContext';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** A fraction from 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({
  progress,
  label,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={colors.link}
        unfilledColor={colors.border}
        animated={!isMotionReduced}
        useNativeDriver
      />
    </View>
  );
}
