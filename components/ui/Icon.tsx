import type { ComponentType, ReactElement } from 'react';

import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

export type IconSource = ComponentType<{
  size?: number;
  color?: string;
  strokeWidth?: number;
}>;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({
  source: Source,
  size = 22,
  color = 'textHeading',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View aria-hidden>
      <Source
        size={size}
        color={colors[color]}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
