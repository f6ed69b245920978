import type { ReactElement } from 'react';

import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorToken,
  MAX_FONT_SCALE,
  type TextVariant,
  textStyles,
} from '@/constants/theme';
import { useTheme } from '@/contexts/themeContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for times and counts. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  tabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.shrinkable,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  // A fixed line height does not shrink with the font, so after a rounding error
  // in the frame's height iOS reduces the font to its minimum size.
  shrinkable: { lineHeight: undefined },
});
