import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

const PIN_SIZE = 34;

interface CartCountPinProps {
  cartCount: number;
  color: string;
}

/** The map pin of carts that share a position. */
export function CartCountPin({
  cartCount,
  color,
}: CartCountPinProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      // A flattened view would give the marker its text as a second child.
      collapsable={false}
      style={[
        styles.pin,
        { borderColor: color, backgroundColor: colors.background },
      ]}
    >
      <AppText
        variant="badge"
        allowFontScaling={false}
        tabular
      >
        {cartCount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.full,
  },
});
