import { type ReactNode, useEffect, useRef, useState } from 'react';

import { type AccessibilityProps, StyleSheet } from 'react-native';

import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  MAX_COMPACT_FONT_SCALE,
  type Tone,
  radii,
  spacing,
  tones,
} from '@/constants/theme';
import { useAppTheme } from '@/contexts/appThemeContext';

import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';

export interface SwipeAction {
  label: string;
  icon: IconSource;
  tone?: Tone;
  onPress: () => void;
}

export type SwipeAccessibilityProps = Pick<
  AccessibilityProps,
  'accessibilityActions'
> & { onAccessibilityAction?: () => void };

interface SwipeRowProps {
  /** Closes the row when a list recycles it for another item. */
  itemId: string;
  action: SwipeAction | null;
  /** Spread the argument on the row's accessible element, to offer `action` to screen readers. */
  children: (accessibilityProps: SwipeAccessibilityProps) => ReactNode;
}

export function SwipeRow({
  itemId,
  action,
  children,
}: SwipeRowProps): ReactNode {
  const { colors } = useAppTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string | null>(null);

  useEffect(() => {
    if (openItemId === null || openItemId === itemId) return;
    // `reset` skips the animation, but only `close` hides the action.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [itemId, openItemId]);

  if (!action) return children({});
  const { label, icon, tone = 'accent', onPress } = action;

  function runAction(): void {
    swipeableRef.current?.close();
    onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      containerStyle={styles.container}
      onSwipeableWillOpen={() => setOpenItemId(itemId)}
      onSwipeableWillClose={() => setOpenItemId(null)}
      renderRightActions={() => (
        <Touchable
          aria-hidden={openItemId !== itemId}
          onPress={runAction}
          style={[styles.action, { backgroundColor: colors[tones[tone].fill] }]}
        >
          <Icon
            source={icon}
            color={tones[tone].text}
          />
          <AppText
            variant="captionStrong"
            color={tones[tone].text}
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </AppText>
        </Touchable>
      )}
    >
      {children({
        accessibilityActions: [{ name: label, label }],
        onAccessibilityAction: () => onPress(),
      })}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    width: 104,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
  },
});
