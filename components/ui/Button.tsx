import type { ReactElement } from 'react';

import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { radii, sizes, spacing, tones } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: tones.accent,
  secondary: tones.neutral,
  tinted: tones.selected,
  onDark: tones.onDark,
  onFill: { text: 'textHeading', fill: 'background' },
  danger: tones.danger,
  link: { text: 'link', fill: 'transparent' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'regular' | 'compact';
  icon?: IconSource;
  loading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { text, fill } = disabled ? tones.muted : VARIANT_COLORS[variant];
  const isLink = variant === 'link';

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isLink && [styles[size], { backgroundColor: colors[fill] }],
        style,
      ]}
    >
      <View style={[styles.content, loading && styles.hidden]}>
        {icon && (
          <Icon
            source={icon}
            size={20}
            color={text}
          />
        )}
        <AppText
          variant={
            size === 'regular' && !isLink ? 'bodyStrong' : 'calloutStrong'
          }
          color={text}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {loading && (
        <ActivityIndicator
          aria-hidden
          color={colors[text]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  compact: { paddingHorizontal: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
