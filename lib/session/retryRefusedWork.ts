import { logError } from '@/lib/utils/logError';

import type { Session } from './types';

/**
 * Retries the records and videos that the server refused while the account was
 * deactivated or its claims were outdated. It waits for the session's first
 * sync, which succeeds only with current claims.
 */
export function retryRefusedWork({ data, outbox, uploads }: Session): void {
  const unsubscribe = data.subscribe(retryIfSynced);

  function retryIfSynced(): void {
    if (data.getState().syncedDate === null) return;
    unsubscribe();
    outbox.retryRefused().catch(logError);
    uploads.retryRefused();
  }

  retryIfSynced();
}
