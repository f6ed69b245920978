import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { t } from '@/translation';

interface CartTileProps {
  number: string;
  variant?: 'default' | 'onDark';
}

export function CartTile({
  number,
  variant = 'default',
}: CartTileProps): ReactElement {
  const { colors } = useAppTheme();
  const isOnDark = variant === 'onDark';

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.cartNumber', { number })}
      style={[
        styles.tile,
        { backgroundColor: isOnDark ? colors.onEmphasis : colors.surface },
      ]}
    >
      <AppText
        variant="tileLabel"
        color={isOnDark ? 'surfaceEmphasis' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('common.cart')}
      </AppText>
      <AppText
        variant="tileNumber"
        color={isOnDark ? 'surfaceEmphasis' : 'textHeading'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    maxWidth: 96,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs + spacing.xxs,
    borderRadius: radii.row,
  },
});
