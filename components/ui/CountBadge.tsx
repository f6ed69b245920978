import type { ReactElement } from 'react';

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** A count over an icon's corner. The parent control includes it in its accessible name. */
export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  const { colors } = useAppTheme();
  if (count === 0) return null;

  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { backgroundColor: colors.danger, borderColor: colors.background },
        style,
      ]}
    >
      <AppText
        variant="tabStrong"
        color="background"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.full,
  },
});
