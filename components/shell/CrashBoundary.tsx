import { Component, type ReactNode } from 'react';

import { hide as hideSplashScreen } from 'expo-splash-screen';

import { translator } from '@/translation';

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
        title={translator.t('shell.crash.title')}
        message={translator.t('shell.crash.message')}
        action={{
          label: translator.t('shell.crash.action'),
          onPress: () => this.setState({ hasCrashed: false }),
        }}
      />
    );
  }
}
