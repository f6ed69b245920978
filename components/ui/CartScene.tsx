import type { ReactElement } from 'react';

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import Svg, { Circle, G, Path } from 'react-native-svg';

import { radii } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { CartDrawing } from './CartDrawing';

interface CartSceneProps {
  /** A square frame cuts through the sun, so it shows none. */
  isSquare?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The cart among dunes. It fills the width of its parent unless `style` sets a size. */
export function CartScene({
  isSquare = false,
  style,
}: CartSceneProps): ReactElement {
  const { colors, scheme } = useAppTheme();

  return (
    <View
      aria-hidden
      style={[
        styles.scene,
        isSquare && styles.square,
        { backgroundColor: colors.sceneSky },
        style,
      ]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={isSquare ? '52 -30 240 240' : '0 0 350 200'}
        preserveAspectRatio="xMidYMid slice"
      >
        {!isSquare && (
          <Circle
            cx={290}
            cy={48}
            r={24}
            fill={colors.sceneSun}
          />
        )}
        {scheme === 'dark' && (
          <Circle
            cx={279}
            cy={41}
            r={21}
            fill={colors.sceneSky}
          />
        )}
        <Path
          d="M0 140q80-45 170-14t180-14v88H0z"
          fill={colors.sceneDune}
        />
        <Path
          d="M0 172h350v38H0z"
          fill={colors.sceneGround}
        />
        <G transform="translate(70 44)">
          <CartDrawing />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    width: '100%',
    aspectRatio: 350 / 200,
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  square: { aspectRatio: 1 },
});
