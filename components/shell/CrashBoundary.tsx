import { Component, type ReactNode } from 'react';

import { hide as hideSplashScreen } from 'expo-splash-screen';

import { t } from '@/translation';

import { RecoveryScreen } from './RecoveryScreen';

interface CrashBoundaryProps {
  children: ReactNode;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Offers to remount the UI after a render error. The session runs outside React and continues. */
export class CrashBoundary extends Component<
  CrashBoundaryProps,
  CrashBoundaryState
> {
  state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(): void {
    // React logs the error. After one in the first render, the splash screen is still visible.
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;

    return (
      <RecoveryScreen
        title={t('shell.crash.title')}
        message={t('shell.crash.message')}
        action={{
          label: t('shell.crash.action'),
          onPress: () => this.setState({ hasCrashed: false }),
        }}
      />
    );
  }
}
