import {
  type ReactElement,
  type ReactNode,
  createContext,
  useContext,
} from 'react';

import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { LayoutBody, type LayoutBodyProps } from './LayoutBody';
import { BottomInsetContext, useTabBarOffset, useTopPadding } from './insets';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The actions that the tab navigator shows in the header of every tab. */
export const TabHeaderActionsContext = createContext<ReactNode>(null);

interface TabScreenProps extends LayoutBodyProps {
  title: string;
  subtitle?: string;
  /** This screen's own header actions, shown before the shared ones. */
  actions?: ReactNode;
  /** Shows the content below the tab bar too, as a map needs. */
  isFullBleed?: boolean;
}

export function TabScreen({
  title,
  subtitle,
  actions,
  isFullBleed = false,
  ...bodyProps
}: TabScreenProps): ReactElement {
  const { colors } = useAppTheme();
  const sharedActions = useContext(TabHeaderActionsContext);
  const paddingTop = useTopPadding();
  const tabBarOffset = useTabBarOffset();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = tabBarOffset + sizes.tabBar + spacing.lg;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop, backgroundColor: colors.background },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="title"
            color="textHeading"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </AppText>
          <Caption>{subtitle}</Caption>
        </View>
        {actions}
        {sharedActions}
      </View>
      <BottomInsetContext value={bottomInset}>
        <LayoutBody {...bodyProps} />
      </BottomInsetContext>
      {!isFullBleed && !isKeyboardVisible && (
        <View
          style={[
            styles.mask,
            {
              height: tabBarOffset + sizes.tabBar / 2,
              backgroundColor: colors.background,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.gutter - spacing.xxs,
    paddingBottom: spacing.md,
  },
  mask: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  titles: { flex: 1 },
});
