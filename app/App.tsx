import { type ReactElement, useEffect } from 'react';

import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from '@/components/shell/AppFrame';
import { CrashBoundary } from '@/components/shell/CrashBoundary';
import { fontSources } from '@/constants/fonts';
import { AppContext, type AppRuntime } from '@/contexts/appContext';
import { ThemeChoiceProvider } from '@/contexts/themeChoiceContext';
import { logError } from '@/lib/utils/logError';

import { SessionGate } from './SessionGate';

preventAutoHideAsync().catch(logError);

export function App({ services, sessionManager }: AppRuntime): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontSources);

  useEffect(() => {
    if (fontError) logError(fontError);
  }, [fontError]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={{ services, sessionManager }}>
          <ThemeChoiceProvider>
            <AppFrame>
              <CrashBoundary>
                {(areFontsLoaded || fontError) && <SessionGate />}
              </CrashBoundary>
            </AppFrame>
          </ThemeChoiceProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
