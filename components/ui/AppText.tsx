import type { ReactElement } from 'react';

import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
} from 'react-native';

import {
  type ColorToken,
  MAX_FONT_SCALE,
  type TextVariant,
  textStyles,
} from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for times and counts. */
  tabular?: boolean;
  maxFontSizeMultiplier?: number;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  tabular = false,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useAppTheme();
  // A fixed line height does not shrink with the font, so after a rounding error
  // in the frame's height iOS reduces the font to its minimum size. Android
  // scales it beyond `maxFontSizeMultiplier`.
  const hasAutomaticLineHeight =
    textProps.adjustsFontSizeToFit ||
    (Platform.OS === 'android' &&
      PixelRatio.getFontScale() > maxFontSizeMultiplier);

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align },
        tabular && styles.tabular,
        hasAutomaticLineHeight && styles.automaticLineHeight,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  automaticLineHeight: { lineHeight: undefined },
});
