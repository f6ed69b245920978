import type { ReactElement } from 'react';

import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon, type IconSource } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { t } from '@/translation';

interface TabButtonProps {
  label: string;
  icon: IconSource;
  badgeCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({
  label,
  icon,
  badgeCount,
  isSelected,
  onPress,
}: TabButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const color = isSelected ? 'link' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-label={
        badgeCount > 0
          ? t('shell.tabWithBadge', { tab: label, count: badgeCount })
          : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.tab,
        isSelected && { backgroundColor: colors.surfaceSelected },
      ]}
    >
      <View>
        <Icon
          source={icon}
          size={24}
          color={color}
        />
        <CountBadge
          count={badgeCount}
          style={styles.badge}
        />
      </View>
      <AppText
        variant={isSelected ? 'tabStrong' : 'tab'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '18%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.full,
  },
  badge: { top: -spacing.sm, left: spacing.lg },
});
