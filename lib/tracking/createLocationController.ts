import { type StoreApi, createStore } from 'zustand/vanilla';

import type { LocationPermission } from '@/lib/services/locationService';
import type { SessionServices } from '@/lib/session/types';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';
import { t } from '@/translation';

/** Why an open shift is not being recorded. */
export type LocationProblem =
  Exclude<LocationPermission, 'granted'> | 'failed' | 'other_phone';

export interface LocationState {
  problem: LocationProblem | null;
}

export interface LocationController {
  store: StoreApi<LocationState>;
  /** Starts or stops updates when the required state changed. Never rejects. */
  syncUpdates(): Promise<void>;
  /** Makes the next `syncUpdates` assume nothing about the operating system's state. */
  resetUpdateState(): void;
}

/** While `shouldRecord` returns false, the only location call is `stopUpdates`. */
export function createLocationController(
  { location, deviceStatus }: SessionServices,
  shouldRecord: () => boolean
): LocationController {
  const store = createStore<LocationState>(() => ({ problem: null }));
  const runExclusive = createMutex();
  // The task's registration outlives the process, and its service can be killed.
  let updateState: 'unknown' | 'running' | 'stopped' = 'unknown';

  async function stopUpdates(): Promise<void> {
    if (updateState === 'stopped') return;
    await location.stopUpdates();
    updateState = 'stopped';
  }

  async function startUpdates(): Promise<void> {
    // Android throws when its foreground service is started from the background.
    if (updateState === 'running' || !deviceStatus.getState().isForeground) {
      return;
    }
    updateState = 'unknown';
    await location.startUpdates({
      title: t('clock.recordingNotice.title'),
      body: t('clock.recordingNotice.body'),
    });
    updateState = 'running';
  }

  async function applyRequiredState(): Promise<LocationProblem | null> {
    const permission = shouldRecord() ? await location.getPermission() : null;
    // The driver can clock out while the permission is being read.
    await (permission === 'granted' && shouldRecord()
      ? startUpdates()
      : stopUpdates());
    return permission === 'granted' ? null : permission;
  }

  async function syncUpdates(): Promise<void> {
    const problem = await applyRequiredState().catch((error) => {
      logError(error);
      return 'failed' as const;
    });
    if (problem !== store.getState().problem) store.setState({ problem });
  }

  return {
    store,
    syncUpdates: () => runExclusive(syncUpdates),
    resetUpdateState() {
      updateState = 'unknown';
    },
  };
}
