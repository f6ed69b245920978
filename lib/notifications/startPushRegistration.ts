import { type StoreApi, createStore } from 'zustand/vanilla';

import { SECOND_MS } from '@/domain/time/durations';
import { hasDeviceResumed } from '@/lib/services/deviceStatus';
import type { PushToken } from '@/lib/services/pushService';
import type { SessionCore } from '@/lib/session/types';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';
import { runWithTimeout } from '@/lib/utils/runWithTimeout';

export const TOKEN_TIMEOUT_MS = 30 * SECOND_MS;

export interface PushRegistration {
  /** `isRefused`: the user turned notifications on, and the phone blocks them. */
  permission: StoreApi<{ isRefused: boolean }>;
  /** Queues the removal of this phone's push token, before sign-out. */
  clearToken(): Promise<void>;
  close(): void;
}

/** Keeps this phone's push token on the user's document. Nothing waits for it. */
export function startPushRegistration({
  userId,
  services,
  data,
  outbox,
}: SessionCore): PushRegistration {
  const { clock, deviceStatus, push } = services;
  const permission = createStore(() => ({ isRefused: false }));
  const runExclusive = createMutex();
  let hasRequestedPermission = false;
  let registeredToken: string | null = null;
  let isActive = !services.isDemo;

  async function checkPermission(): Promise<void> {
    if (!data.getState().user.notifications_enabled) {
      return permission.setState({ isRefused: false });
    }
    const isGranted = await (hasRequestedPermission
      ? push.hasPermission()
      : push.requestPermission());
    hasRequestedPermission = true;
    permission.setState({ isRefused: !isGranted });
  }

  function writeToken(pushToken: PushToken | null): Promise<void> {
    return outbox.enqueueRecord({
      kind: 'user_settings',
      user_id: userId,
      fields: {
        push_token: pushToken?.token ?? null,
        push_platform: pushToken?.platform ?? null,
      },
    });
  }

  /** Also runs with notifications off, to take the token from the phone's previous user. */
  async function registerToken(): Promise<void> {
    const pushToken = await runWithTimeout(
      clock,
      TOKEN_TIMEOUT_MS,
      push.register()
    );
    if (!pushToken || !isActive) return;
    // A launch always writes, because the cached user can be out of date.
    const isStored =
      pushToken.token === registeredToken &&
      pushToken.token === data.getState().user.push_token;
    if (isStored) return;
    registeredToken = pushToken.token;
    await writeToken(pushToken);
  }

  function syncRegistration(): void {
    // A background launch has no screen to prompt on, and would replace the
    // token of the phone that the user opened last.
    if (isActive && deviceStatus.getState().isForeground) {
      runExclusive(checkPermission)
        .catch(logError)
        .then(registerToken)
        .catch(logError);
    }
  }

  const unsubscribes = [
    deviceStatus.subscribe((status, previousStatus) => {
      if (hasDeviceResumed(status, previousStatus)) syncRegistration();
    }),
    data.subscribe(({ user }, previousState) => {
      if (
        user.notifications_enabled !== previousState.user.notifications_enabled
      ) {
        syncRegistration();
      }
    }),
  ];
  syncRegistration();

  return {
    permission,
    async clearToken() {
      isActive = false;
      const storedToken = data.getState().user.push_token;
      const isOtherPhonesToken =
        registeredToken !== null && storedToken !== registeredToken;
      if (storedToken !== null && !isOtherPhonesToken) await writeToken(null);
    },
    close() {
      isActive = false;
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
