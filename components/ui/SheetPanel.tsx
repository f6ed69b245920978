import { type ReactElement, useEffect } from 'react';

import { StyleSheet, View, useWindowDimensions } from 'react-native';

import IconX from '@tabler/icons-react-native/IconX';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';
import { t } from '@/translation';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { FooterLayout, type FooterLayoutProps } from './FooterLayout';
import { IconButton } from './IconButton';
import { OVERLAY_TRANSITION_MS } from './Overlay';
import { useTopPadding } from './insets';
import { useAnnouncement } from './useAnnouncement';

const SHEET_SPRING = {
  damping: 32,
  stiffness: 320,
  mass: 1,
  overshootClamping: true,
};
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

export interface SheetPanelProps extends FooterLayoutProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** The visible part of a `BottomSheet`. Dragging its header down calls `onClose`. */
export function SheetPanel({
  title,
  subtitle,
  onClose,
  layout,
  ...layoutProps
}: SheetPanelProps): ReactElement {
  const { colors } = useAppTheme();
  const paddingTop = useTopPadding() + spacing.xl;
  const offsetY = useSharedValue(useWindowDimensions().height);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offsetY.get() }],
  }));
  const heightStyle =
    layout === 'fill' ? styles.fullHeight : styles.contentHeight;

  useAnnouncement(title);
  useEffect(() => {
    offsetY.set(withSpring(0, SHEET_SPRING));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => {
      offsetY.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      // onClose can leave the sheet open to confirm, so it always springs back.
      offsetY.set(withSpring(0, SHEET_SPRING));
      if (
        event.translationY > DISMISS_DISTANCE ||
        event.velocityY > DISMISS_VELOCITY
      ) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <Animated.View
      exiting={SlideOutDown.duration(OVERLAY_TRANSITION_MS)}
      pointerEvents="box-none"
      style={[styles.container, { paddingTop }]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          heightStyle,
          { backgroundColor: colors.background, borderColor: colors.border },
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View
            collapsable={false}
            style={styles.header}
          >
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <View style={styles.titleRow}>
              <View style={styles.titles}>
                <AppText
                  role="heading"
                  variant="cardTitle"
                  color="textHeading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {title}
                </AppText>
                <Caption
                  numberOfLines={3}
                  maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                >
                  {subtitle}
                </Caption>
              </View>
              <IconButton
                icon={IconX}
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          </View>
        </GestureDetector>
        <FooterLayout
          layout={layout === 'fill' ? 'fill' : 'fit'}
          {...layoutProps}
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  contentHeight: { flexShrink: 1 },
  fullHeight: { flex: 1 },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: radii.full,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
