import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import {
  MAX_COMPACT_FONT_SCALE,
  type Tone,
  radii,
  tones,
} from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';

const NAME_SUFFIX_PATTERN = /,?\s+(Jr|Sr|II|III|IV)\.?$/;

interface AvatarProps {
  name: string;
  size?: 'regular' | 'large';
  tone?: Tone;
}

/** Returns the initials of the first and last words of `name` that start with a letter. */
function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .replace(NAME_SUFFIX_PATTERN, '')
    .split(/\s+/)
    .flatMap((word) => word.match(/^\p{L}/u) ?? []);
  return `${first}${rest.pop() ?? ''}`.toUpperCase();
}

export function Avatar({
  name,
  size = 'regular',
  tone = 'selected',
}: AvatarProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        styles[size],
        { backgroundColor: colors[tones[tone].fill] },
      ]}
    >
      <AppText
        variant={size === 'large' ? 'cardTitle' : 'bodyStrong'}
        color={tones[tone].text}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  regular: { width: 44, height: 44 },
  large: { width: 64, height: 64 },
});
