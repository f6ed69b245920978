import { type ReactElement, useEffect } from 'react';

import { hide as hideSplashScreen } from 'expo-splash-screen';

import { useStore } from 'zustand';

import { RecoveryScreen } from '@/components/shell/RecoveryScreen';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { useAppRuntime } from '@/contexts/appContext';
import { SessionContext } from '@/contexts/sessionContext';
import { t } from '@/translation';

import { SessionNavigator } from './navigation/SessionNavigator';
import { SignInScreen } from './signIn/SignInScreen';

/** Chooses what to show for the session's state, and hides the splash screen once it is known. */
export function SessionGate(): ReactElement | null {
  const { sessionManager } = useAppRuntime();
  const state = useStore(sessionManager.store);
  const isLaunching = state.status === 'launching';

  useEffect(() => {
    if (!isLaunching) hideSplashScreen();
  }, [isLaunching]);

  switch (state.status) {
    case 'launching':
      return null;
    case 'storage_error':
      return (
        <RecoveryScreen
          title={t('shell.storageError.title')}
          message={t('shell.storageError.message')}
          action={{
            label: t('common.retry'),
            onPress: sessionManager.retryLaunch,
          }}
        />
      );
    case 'signed_out':
      return (
        <OverlayHost>
          <SignInScreen signOutReason={state.reason} />
        </OverlayHost>
      );
    case 'active':
      return (
        <SessionContext
          key={state.session.userId}
          value={state.session}
        >
          <SessionNavigator />
        </SessionContext>
      );
  }
}
