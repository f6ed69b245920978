import { createStore } from 'zustand/vanilla';

import type { CancelTimer } from '@/domain/services/clock';
import { SECOND_MS } from '@/domain/time/durations';
import type { SuspensionStore } from '@/lib/services/videoStore';
import type { SessionServices } from '@/lib/session/types';
import { logError } from '@/lib/utils/logError';

/** Location updates can stop in the background. iOS then allows about 30 s. */
export const SUSPENSION_CHECK_INTERVAL_MS = 10 * SECOND_MS;

export function watchSuspension({
  backgroundExecution,
  clock,
  deviceStatus,
}: SessionServices): SuspensionStore & { close(): void } {
  const store = createStore(() => ({ isSuspending: false }));
  let cancelCheck: CancelTimer | null = null;

  function checkSuspension(): void {
    cancelCheck?.();
    if (deviceStatus.getState().isForeground) {
      store.setState({ isSuspending: false });
      return;
    }
    cancelCheck = clock.setTimer(checkSuspension, SUSPENSION_CHECK_INTERVAL_MS);
    backgroundExecution
      .willSuspendInBackground()
      .then((willSuspend) =>
        store.setState({
          isSuspending: willSuspend && !deviceStatus.getState().isForeground,
        })
      )
      .catch(logError);
  }

  const unsubscribe = deviceStatus.subscribe(checkSuspension);
  checkSuspension();

  return {
    ...store,
    close() {
      cancelCheck?.();
      unsubscribe();
    },
  };
}
