import type { ReactElement, ReactNode } from 'react';

import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { type Tone, radii, shadows, spacing, tones } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { Touchable } from './Touchable';

interface CardProps extends AccessibilityProps {
  variant?: 'outlined' | 'filled' | 'emphasis' | 'floating';
  /** The fill of a `filled` card. */
  tone?: Tone;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({
  variant = 'outlined',
  tone = 'neutral',
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = {
    outlined: colors.background,
    floating: colors.background,
    filled: colors[tones[tone].fill],
    emphasis: colors.surfaceEmphasis,
  }[variant];
  const cardStyle = [
    styles.card,
    styles[variant],
    { backgroundColor, borderColor: colors.border },
    style,
  ];

  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      style={cardStyle}
      {...viewProps}
    />
  ) : (
    <View
      style={cardStyle}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
  },
  outlined: { borderWidth: 1, borderRadius: radii.card },
  filled: { borderRadius: radii.card },
  floating: {
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.floating,
  },
  emphasis: {
    paddingHorizontal: spacing.lg + spacing.xxs,
    paddingVertical: spacing.lg + spacing.xxs,
    borderRadius: radii.sheet,
  },
});
