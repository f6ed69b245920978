import type { ReactElement } from 'react';

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, shadows, sizes, spacing, tones } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { CountBadge } from './CountBadge';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: tones.accent,
  secondary: tones.neutral,
  onDark: tones.onDark,
  plain: { text: 'textPrimary', fill: 'transparent' },
  floating: { text: 'textHeading', fill: 'background' },
} as const;

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  count = 0,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { text, fill } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.circle,
          variant === 'floating' && styles.floating,
          { backgroundColor: colors[fill] },
        ]}
      >
        <Icon
          source={icon}
          color={text}
        />
      </View>
      <CountBadge
        count={count}
        style={styles.count}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs,
  },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  floating: { boxShadow: shadows.raised },
  disabled: { opacity: 0.4 },
  count: { top: -spacing.xxs, right: -spacing.xxs },
});
