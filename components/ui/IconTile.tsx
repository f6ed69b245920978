import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { type Tone, radii, tones } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { Icon, type IconSource } from './Icon';

interface IconTileProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
  shape?: 'circle' | 'square';
}

export function IconTile({
  icon,
  tone = 'neutral',
  size = 44,
  shape = 'circle',
}: IconTileProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: shape === 'circle' ? radii.full : radii.row,
          backgroundColor: colors[tones[tone].fill],
        },
      ]}
    >
      <Icon
        source={icon}
        size={Math.max(22, Math.round(size * 0.42))}
        color={tones[tone].text}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
