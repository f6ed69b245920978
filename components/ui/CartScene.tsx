import type { ReactElement } from 'react';

import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import Svg, { Circle, G, Path } from 'react-native-svg';

import { radii } from '@/constants/theme';
import { useTheme } from '@/contexts/themeContext';

import { CartDrawing } from './CartDrawing';

interface CartSceneProps {
  style?: StyleProp<ViewStyle>;
}

/** The cart among dunes. It fills the width of its parent unless `style` sets a size. */
export function CartScene({ style }: CartSceneProps): ReactElement {
  const { colors, scheme } = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.scene, { backgroundColor: colors.sceneSky }, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 350 200"
        preserveAspectRatio="xMidYMid slice"
      >
        <Circle
          cx={290}
          cy={48}
          r={24}
          fill={colors.sceneSun}
        />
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
          d="M0 172h350v28H0z"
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
});
