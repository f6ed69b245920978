import type { ReactElement } from 'react';

import { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@/contexts/appThemeContext';

/** The cart's shapes in a 204 × 132 coordinate space. Render it inside an `Svg`. */
export function CartDrawing(): ReactElement {
  const { colors } = useAppTheme();

  return (
    <G
      stroke={colors.cartOutline}
      strokeWidth={5}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    >
      <Path d="M42 18 36 78M140 18l18 58M134 76l-12-18m-7 4 14-8" />
      <Path
        d="M26 18q2-12 16-12h92q14 0 20 12z"
        fill={colors.cartOutline}
      />
      <Path
        d="M58 50l5 26h36"
        strokeWidth={11}
      />
      <Path
        d="M16 108V90q0-10 12-10h72l4 20h28l10-24h22q22 4 24 24v8z"
        fill={colors.accent}
      />
      {[50, 160].map((centerX) => (
        <Circle
          key={centerX}
          cx={centerX}
          cy={112}
          r={11.75}
          strokeWidth={11.5}
          fill={colors.background}
        />
      ))}
    </G>
  );
}
