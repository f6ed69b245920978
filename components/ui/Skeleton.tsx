import { type ReactElement, useEffect } from 'react';

import type { ViewStyle } from 'react-native';

import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: ViewStyle['width'];
  height?: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.badge,
}: SkeletonProps): ReactElement {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(0.9);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true)
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        pulseStyle,
      ]}
    />
  );
}
