import type { Clock } from '@/domain/services/clock';
import type { Backend, BackendError } from '@/lib/services/backend';
import type { Unsubscribe } from '@/lib/services/types';
import { logError } from '@/lib/utils/logError';

import { getBackoffDelayMs } from './getBackoffDelayMs';

/** Calls `subscribe` again after each error, because an error ends a listener. */
export function subscribeWithRetry(
  { backend, clock }: { backend: Backend; clock: Clock },
  subscribe: (onError: (error: BackendError) => void) => Unsubscribe
): Unsubscribe {
  let failureCount = 0;
  let cancelCurrent = subscribe(scheduleRetry);

  function scheduleRetry(error: BackendError): void {
    failureCount += 1;
    cancelCurrent = clock.setTimer(() => {
      // A trigger sets the claims, so they can lag behind a role change.
      if (error.kind === 'permission_denied') {
        backend.renewToken().catch(logError);
      }
      cancelCurrent = subscribe(scheduleRetry);
    }, getBackoffDelayMs(failureCount));
  }

  return () => cancelCurrent();
}
