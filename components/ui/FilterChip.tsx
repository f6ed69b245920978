import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import {
  type ColorToken,
  radii,
  shadows,
  sizes,
  spacing,
} from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** Omit for a chip that is a plain button, such as a suggestion. */
  selected?: boolean;
  dotColor?: ColorToken;
  variant?: 'outlined' | 'floating';
}

export function FilterChip({
  label,
  onPress,
  selected,
  dotColor,
  variant = 'outlined',
}: FilterChipProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          variant === 'floating' && styles.floating,
          {
            backgroundColor: selected
              ? colors.surfaceSelected
              : colors.background,
            borderColor: selected ? colors.link : colors.border,
          },
        ]}
      >
        {dotColor && (
          <View style={[styles.dot, { backgroundColor: colors[dotColor] }]} />
        )}
        <AppText
          variant="badge"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  floating: {
    paddingHorizontal: spacing.sm + spacing.xxs,
    boxShadow: shadows.raised,
  },
  dot: { width: 10, height: 10, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
