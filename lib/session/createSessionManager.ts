import { type StoreApi, createStore } from 'zustand/vanilla';

import {
  type Demo,
  type DemoRole,
  createDemo,
  deleteDemoFiles,
} from '@/lib/demo/createDemo';
import type { AppServices } from '@/lib/services/appServices';
import type { Unsubscribe } from '@/lib/services/types';
import { createVersionedStorage } from '@/lib/storage/createVersionedStorage';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';

import {
  type SignInFailure,
  authenticateUser,
  sendResetEmail,
} from './authenticateUser';
import { openSession } from './openSession';
import { prepareSignOut } from './prepareSignOut';
import type { Profile } from './profile';
import { registerBackgroundHandlers } from './registerBackgroundHandlers';
import { retryRefusedWork } from './retryRefusedWork';
import type { Session, SessionState, SignOutReason } from './types';
import { watchAccount } from './watchAccount';

export const PROFILE_KEY = 'profile';

/** Owns the current session. An entry point creates one, outside React. */
export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Tries again after `storage_error`. */
  retryLaunch(): Promise<void>;
  signIn(
    email: string,
    password: string
  ): Promise<{ ok: true } | SignInFailure>;
  /** Succeeds without a request in the demo. */
  sendPasswordReset(email: string): Promise<{ ok: true } | SignInFailure>;
  /** Discards pending videos, so the user confirms first. Also exits the demo. */
  signOut(): Promise<void>;
  /** Starts the demo, or switches a running demo to `role`. */
  openDemo(role: DemoRole): Promise<void>;
  /** Stops the session as the end of the process would, changing nothing stored. */
  close(): void;
}

export function createSessionManager(services: AppServices): SessionManager {
  const { server } = services;
  const store = createStore<SessionState>(() => ({ status: 'launching' }));
  const appStorage = createVersionedStorage(services.keyValueStorage, 'app');
  const runExclusive = createMutex();
  let session: Session | null = null;
  let demo: Demo | null = null;
  let unwatchAccount: Unsubscribe | null = null;

  function setState(state: SessionState): void {
    store.setState(state, true);
  }

  function closeSession(): Session | null {
    const closedSession = session;
    unwatchAccount?.();
    closedSession?.close();
    session = null;
    return closedSession;
  }

  async function openUserSession(profile: Profile | null): Promise<void> {
    if (!profile || !server) {
      setState({ status: 'signed_out', reason: null });
      services.location.stopUpdates().catch(logError);
      services.lockScreen.setContent(null).catch(logError);
      services.fileSharing.deleteSharedFiles().catch(logError);
      return;
    }

    const backend = server.createBackend(profile.user.id);
    const openedSession = await openSession(
      { ...services, backend, isDemo: false },
      profile
    );

    function queueTransition(transition: () => Promise<void>): void {
      runExclusive(async () => {
        if (session === openedSession) await transition();
      }).catch(logError);
    }

    session = openedSession;
    unwatchAccount = watchAccount(server.auth, openedSession, profile, {
      onAccessEnd: (reason) => queueTransition(() => endSession(reason)),
      onProfileChange: (changedProfile) =>
        queueTransition(() =>
          appStorage.writeValue(PROFILE_KEY, changedProfile)
        ),
      onRoleChange: (changedProfile) =>
        queueTransition(async () => {
          backend.renewToken().catch(logError);
          await launchSession(async () => {
            await closeSession()?.removeCache();
            return changedProfile;
          });
          if (session) retryRefusedWork(session);
        }),
    });
    setState({ status: 'active', session });
  }

  async function launchSession(
    getProfile: () => Promise<Profile | null>
  ): Promise<void> {
    try {
      await openUserSession(await getProfile());
    } catch (error) {
      logError(error);
      setState({ status: 'storage_error' });
    }
  }

  function launchStoredSession(): Promise<void> {
    return runExclusive(async () => {
      if (!session) {
        await launchSession(() => appStorage.readValue(PROFILE_KEY));
      }
    });
  }

  async function endSession(reason: SignOutReason | null): Promise<void> {
    const closedSession = closeSession();
    const cleanups = demo
      ? [deleteDemoFiles(services)]
      : [
          appStorage.removeValue(PROFILE_KEY),
          closedSession?.removeCache(),
          server?.auth.signOut(),
        ];
    demo = null;
    setState({ status: 'signed_out', reason });
    await Promise.all([
      ...cleanups,
      closedSession?.tracker.stopRecording(),
      services.fileSharing.deleteSharedFiles(),
    ]);
  }

  async function signIn(
    email: string,
    password: string
  ): Promise<{ ok: true } | SignInFailure> {
    if (session) return { ok: true };
    const result = await authenticateUser(services, email, password);
    if (!result.ok) {
      server?.auth.signOut().catch(logError);
      return result;
    }
    try {
      await appStorage.writeValue(PROFILE_KEY, result.profile);
      await openUserSession(result.profile);
    } catch (error) {
      logError(error);
      return { ok: false, code: 'storage_error' };
    }
    if (session) retryRefusedWork(session);
    return { ok: true };
  }

  async function signOut(): Promise<void> {
    if (session && !demo) await prepareSignOut(session);
    await endSession(null);
  }

  async function openDemo(role: DemoRole): Promise<void> {
    const nextDemo = demo ?? createDemo(services);
    closeSession();
    session = await nextDemo.openSession(role);
    demo = nextDemo;
    setState({ status: 'active', session });
  }

  void launchStoredSession();
  // The process can end during a demo.
  runExclusive(() => deleteDemoFiles(services)).catch(logError);
  registerBackgroundHandlers(services, async () => {
    // A launch in the background has no user to press Retry.
    if (store.getState().status === 'storage_error') {
      await launchStoredSession();
    }
    return runExclusive(async () => store.getState());
  });

  return {
    store,
    retryLaunch: launchStoredSession,
    signIn: (email, password) => runExclusive(() => signIn(email, password)),
    sendPasswordReset: async (email) =>
      demo ? { ok: true } : sendResetEmail(services, email),
    signOut: () => runExclusive(signOut),
    openDemo: (role) => runExclusive(() => openDemo(role)),
    close: closeSession,
  };
}
