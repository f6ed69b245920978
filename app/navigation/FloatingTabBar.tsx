import type { ReactElement } from 'react';

import { StyleSheet } from 'react-native';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { TabButton } from '@/components/shell/TabButton';
import { TabList } from '@/components/ui/TabList';
import { useTabBarOffset } from '@/components/ui/insets';
import { useIsKeyboardVisible } from '@/components/ui/useIsKeyboardVisible';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { useUploadCounts } from '@/hooks/useUploadCounts';
import { t } from '@/translation';

import { TAB_ICONS, type TabName } from './tabs';

interface FloatingTabBarProps extends BottomTabBarProps {
  tabNames: readonly TabName[];
}

export function FloatingTabBar({
  tabNames,
  state,
  navigation,
}: FloatingTabBarProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { attentionCount } = useUploadCounts();
  const bottom = useTabBarOffset();
  const isKeyboardVisible = useIsKeyboardVisible();
  if (isKeyboardVisible) return null;

  return (
    <TabList
      style={[
        styles.bar,
        {
          bottom,
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
      ]}
    >
      {tabNames.map((name, index) => (
        <TabButton
          key={name}
          label={t(`shell.tabs.${name}`)}
          icon={TAB_ICONS[name]}
          badgeCount={name === 'Videos' ? attentionCount : 0}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </TabList>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md + spacing.xxs,
    right: spacing.md + spacing.xxs,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs + spacing.xxs,
    borderWidth: 1,
    borderRadius: radii.full,
    boxShadow: shadows.floating,
  },
});
