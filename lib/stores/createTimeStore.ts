import { type StoreApi, createStore } from 'zustand/vanilla';

import type { CancelTimer, Clock } from '@/domain/services/clock';
import { MINUTE_MS } from '@/domain/time/durations';
import type { DeviceStatusStore } from '@/lib/services/deviceStatus';

export interface TimeStore extends StoreApi<{ now: Date }> {
  /** Reads the clock. Background work calls it, because timers pause there. */
  updateTime(): void;
  close(): void;
}

/** Holds the current time, updated each minute and when the app resumes. */
export function createTimeStore(
  clock: Clock,
  deviceStatus: DeviceStatusStore
): TimeStore {
  const store = createStore(() => ({ now: clock.getNow() }));
  let cancelTimer: CancelTimer | null = null;

  function updateTime(): void {
    const now = clock.getNow();
    cancelTimer?.();
    cancelTimer = clock.setTimer(
      updateTime,
      MINUTE_MS - (now.getTime() % MINUTE_MS)
    );
    store.setState({ now });
  }

  const unsubscribe = deviceStatus.subscribe(updateTime);
  updateTime();

  return {
    ...store,
    updateTime,
    close() {
      cancelTimer?.();
      unsubscribe();
    },
  };
}
