import type { ReactElement } from 'react';

import { View } from 'react-native';

import Svg from 'react-native-svg';

import { CartDrawing } from '@/components/ui/CartDrawing';

interface CartLogoProps {
  width: number;
}

export function CartLogo({ width }: CartLogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * 132) / 204}
        viewBox="0 0 204 132"
      >
        <CartDrawing />
      </Svg>
    </View>
  );
}
