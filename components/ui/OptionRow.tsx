import type { ReactElement, ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

import { radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Icon, type IconSource } from './Icon';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

interface OptionRowProps {
  label: string;
  checked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  icon?: IconSource;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  markPosition?: 'leading' | 'trailing';
  disabled?: boolean;
  'aria-label'?: string;
  /** Rendered under the hint, such as a `BadgeRow`. */
  children?: ReactNode;
}

export function OptionRow({
  label,
  checked,
  onPress,
  role = 'checkbox',
  icon,
  hint,
  leading,
  trailing,
  markPosition = 'trailing',
  disabled = false,
  'aria-label': accessibleName,
  children,
}: OptionRowProps): ReactElement {
  const { colors } = useAppTheme();
  const hasLargeText = useHasLargeText();

  function selectOption(): void {
    if (!checked) void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  // The text of a disabled row says why, so it keeps its contrast.
  const mark = (
    <View style={disabled && styles.disabled}>
      <SelectionMark checked={checked} />
    </View>
  );

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={checked}
      disabled={disabled}
      onPress={selectOption}
      style={[
        styles.row,
        {
          backgroundColor: checked ? colors.surfaceSelected : colors.background,
          borderColor: checked ? colors.accent : colors.border,
        },
      ]}
    >
      {markPosition === 'leading' && mark}
      {leading}
      {icon && (
        <Icon
          source={icon}
          color="textPrimary"
        />
      )}
      <View style={styles.text}>
        <AppText
          variant={markPosition === 'leading' ? 'bodyStrong' : 'option'}
          color={disabled ? 'textSecondary' : 'textPrimary'}
        >
          {label}
        </AppText>
        <Caption>{hint}</Caption>
        {trailing && hasLargeText ? (
          <View style={[styles.extra, styles.stackedTrailing]}>{trailing}</View>
        ) : null}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
      {trailing && !hasLargeText ? (
        <View style={styles.trailing}>{trailing}</View>
      ) : null}
      {markPosition === 'trailing' && mark}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.row,
  },
  text: { flex: 1 },
  extra: { paddingTop: spacing.xs },
  trailing: { maxWidth: '50%' },
  stackedTrailing: { alignItems: 'flex-start' },
  disabled: { opacity: 0.4 },
});
