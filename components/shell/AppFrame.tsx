import { type ReactElement, type ReactNode, useEffect } from 'react';

import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { ToastHost } from '@/components/ui/ToastHost';
import { useAppTheme } from '@/contexts/appThemeContext';
import { logError } from '@/lib/utils/logError';

interface AppFrameProps {
  children: ReactNode;
}

/** Themes the system UI, keeps every screen and sheet above the keyboard, and shows toasts. */
export function AppFrame({ children }: AppFrameProps): ReactElement {
  const { colors, scheme } = useAppTheme();

  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(logError);
  }, [colors.background]);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {/* Android needs the padding too: an edge-to-edge window is not resized. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { backgroundColor: colors.background }]}
      >
        {children}
      </KeyboardAvoidingView>
      <ToastHost />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
