import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useSyncExternalStore,
} from 'react';

import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';

import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useAppTheme } from '@/contexts/appThemeContext';

import { OverlayContext } from './OverlayHost';

export const OVERLAY_TRANSITION_MS = 180;

interface OverlayProps {
  /** Called on a backdrop press and on Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Renders `children` over a backdrop in the `OverlayHost`, while the screen
 * that owns it is focused. Of the screen's contexts, only navigation is forwarded.
 */
export function Overlay({
  onDismiss,
  children,
}: OverlayProps): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  // useIsFocused throws outside a navigator, where the shell's dialogs render.
  const isFocused = useSyncExternalStore(
    (notify) => {
      const removeFocusListener = navigation?.addListener('focus', notify);
      const removeBlurListener = navigation?.addListener('blur', notify);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    () => navigation?.isFocused() ?? true
  );
  if (!isFocused) return null;

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Backdrop onDismiss={onDismiss} />
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

function Portal({ children }: Pick<OverlayProps, 'children'>): null {
  const id = useId();
  const setOverlays = useContext(OverlayContext);
  if (!setOverlays) throw new Error('Overlay requires an OverlayHost ancestor');

  // Runs before the content mounts, so an autoFocus field inside it keeps its focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, children));
  }, [children, id, setOverlays]);

  useLayoutEffect(
    () => () =>
      setOverlays(
        (overlays) =>
          new Map(
            Array.from(overlays).filter(([overlayId]) => overlayId !== id)
          )
      ),
    [id, setOverlays]
  );

  return null;
}

function Backdrop({
  onDismiss,
}: Pick<OverlayProps, 'onDismiss'>): ReactElement {
  const { colors } = useAppTheme();
  const dismissOverlay = useEffectEvent(onDismiss);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismissOverlay();
        return true;
      }
    );
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      entering={FadeIn.duration(OVERLAY_TRANSITION_MS)}
      exiting={FadeOut.duration(OVERLAY_TRANSITION_MS)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        onPress={() => onDismiss()}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
