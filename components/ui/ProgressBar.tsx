import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import Bar from 'react-native-progress/Bar';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { useAppTheme } from '@/contexts/appThemeContext';

const BAR_HEIGHT = 8;
const CAP_WIDTH = 3 * BAR_HEIGHT;
const TIMING = { duration: 300 };

interface ProgressBarProps {
  /** A fraction from 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({
  progress,
  label,
}: ProgressBarProps): ReactElement {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const capStyle = useAnimatedStyle(() => ({
    left: withTiming(`${progress * 100}%` as const, TIMING),
  }));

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
        animationType="timing"
        animationConfig={TIMING}
        useNativeDriver
      >
        {/* Bar scales a rectangle, so its leading edge is square without this cap. */}
        <Animated.View
          style={[
            styles.cap,
            progress > 0 && { backgroundColor: colors.link },
            capStyle,
          ]}
        />
      </Bar>
    </View>
  );
}

const styles = StyleSheet.create({
  cap: {
    position: 'absolute',
    width: CAP_WIDTH,
    height: BAR_HEIGHT,
    marginLeft: BAR_HEIGHT / 2 - CAP_WIDTH,
    borderRadius: BAR_HEIGHT / 2,
  },
});
