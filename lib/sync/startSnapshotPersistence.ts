import type { CancelTimer, Clock } from '@/domain/services/clock';
import type { DeviceStatusStore } from '@/lib/services/deviceStatus';
import type { Unsubscribe } from '@/lib/services/types';
import type { DocumentCache } from '@/lib/storage/createDocumentCache';
import { logError } from '@/lib/utils/logError';

import { getReflectedEntries } from './getReflectedEntries';
import type { Outbox } from './openOutbox';
import type { ServerSync } from './startServerSync';

export const PERSIST_DELAY_MS = 250;

interface PersistenceOptions {
  cache: DocumentCache;
  clock: Clock;
  deviceStatus: DeviceStatusStore;
  outbox: Outbox;
  serverSync: ServerSync;
}

/**
 * Saves server data to the cache, and only then removes the outbox entries that
 * it reflects, so a restart at any point still shows a finished stop as done.
 */
export function startSnapshotPersistence({
  cache,
  clock,
  deviceStatus,
  outbox,
  serverSync,
}: PersistenceOptions): Unsubscribe {
  let cancelTimer: CancelTimer | null = null;

  async function persistSnapshot(): Promise<void> {
    const snapshot = serverSync.store.getState();
    const receivedAt = serverSync.getReceivedTime();
    const reflectedEntries = receivedAt
      ? getReflectedEntries(
          snapshot.documents,
          outbox.store.getState().entries,
          receivedAt
        )
      : [];
    await cache.saveSnapshot(snapshot);
    for (const entry of reflectedEntries) {
      await outbox.removeEntry(entry.sequence);
    }
  }

  function persistNow(): void {
    cancelTimer?.();
    cancelTimer = null;
    persistSnapshot().catch(logError);
  }

  function schedulePersist(): void {
    cancelTimer ??= clock.setTimer(persistNow, PERSIST_DELAY_MS);
  }

  const unsubscribes = [
    serverSync.store.subscribe(schedulePersist),
    outbox.store.subscribe(schedulePersist),
    // The timer may never fire once the app is in the background.
    deviceStatus.subscribe(persistNow),
  ];
  return () => {
    cancelTimer?.();
    unsubscribes.forEach((unsubscribe) => unsubscribe());
  };
}
