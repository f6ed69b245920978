import type { StoreApi } from 'zustand/vanilla';

import type { CancelTimer, Clock } from '@/domain/services/clock';
import type { Backend } from '@/lib/services/backend';
import {
  type DeviceStatusStore,
  hasDeviceResumed,
} from '@/lib/services/deviceStatus';
import type { VersionedStorage } from '@/lib/storage/createVersionedStorage';
import {
  type OutboxState,
  openOutboxStorage,
} from '@/lib/storage/openOutboxStorage';
import { logError } from '@/lib/utils/logError';

import { getBackoffDelayMs } from './getBackoffDelayMs';
import { getFieldsKey } from './getRecordWrites';
import { dependsOnEntry } from './outboxDependencies';
import type { OutboxEntry, OutboxRecord, OutboxStatus } from './outboxTypes';
import { sendRecord } from './sendRecord';

/** Stores the user's records on the phone and sends them in order. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  /** Resolves after the disk write, without waiting for the network. */
  enqueueRecord(record: OutboxRecord): Promise<void>;
  /** Resolves when no entry is pending or an attempt failed. Never rejects. */
  sendPending(): Promise<void>;
  /** Queues every refused entry again. */
  retryRefused(): Promise<void>;
  /** Removes a refused entry and the entries that depend on it. */
  discardEntry(sequence: number): Promise<void>;
  /** Removes a delivered entry that the server data now reflects. */
  removeEntry(sequence: number): Promise<void>;
  close(): void;
}

interface OutboxOptions {
  backend: Backend;
  clock: Clock;
  deviceStatus: DeviceStatusStore;
  storage: VersionedStorage;
}

export async function openOutbox({
  backend,
  clock,
  deviceStatus,
  storage,
}: OutboxOptions): Promise<Outbox> {
  const { store, addEntry, setEntryStatus, removeEntry, closeStorage } =
    await openOutboxStorage(storage, clock);
  let activeRun: Promise<void> | null = null;
  let cancelRetry: CancelTimer | null = null;
  let failureCount = 0;
  let isClosed = false;

  function getEntries(status: OutboxStatus): OutboxEntry[] {
    return store.getState().entries.filter((entry) => entry.status === status);
  }

  function getNextEntry(): OutboxEntry | undefined {
    if (isClosed || !deviceStatus.getState().isConnected) return undefined;
    return getEntries('pending')[0];
  }

  /** Returns false after a network error, which leaves the entry at the head of the queue. */
  async function sendEntries(): Promise<boolean> {
    for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
      const status = await sendEntry(entry);
      if (status === 'pending' || isClosed) return false;
      if (status === 'delivered') await retryDependents(entry);
      await setEntryStatus(entry.sequence, status);
      failureCount = 0;
    }
    return true;
  }

  /** A dependent can be refused just before the retry of `parent` takes effect. */
  async function retryDependents(parent: OutboxEntry): Promise<void> {
    for (const entry of getEntries('refused')) {
      if (dependsOnEntry(entry, parent)) {
        await setEntryStatus(entry.sequence, 'pending');
      }
    }
  }

  /** A retry, or a resend after a failed status write, can follow a newer value. */
  function isOverwritten({ sequence, record }: OutboxEntry): boolean {
    return getEntries('delivered').some(
      (other) =>
        other.sequence > sequence &&
        getFieldsKey(other.record) === getFieldsKey(record)
    );
  }

  async function sendEntry(entry: OutboxEntry): Promise<OutboxStatus> {
    if (isOverwritten(entry)) return 'delivered';
    const hasRefusedParent = getEntries('refused').some((parent) =>
      dependsOnEntry(entry, parent)
    );
    return hasRefusedParent
      ? 'refused'
      : sendRecord(backend, clock, entry.record);
  }

  async function runSender(): Promise<void> {
    cancelRetry?.();
    const hasSucceeded = await sendEntries().catch(logError);
    activeRun = null;
    if (!getNextEntry()) return;
    // An entry can arrive between the end of the loop and this line.
    if (hasSucceeded) return sendPending();

    failureCount += 1;
    cancelRetry = clock.setTimer(
      () => void sendPending(),
      getBackoffDelayMs(failureCount)
    );
  }

  function sendPending(): Promise<void> {
    activeRun ??= runSender();
    return activeRun;
  }

  const unsubscribe = deviceStatus.subscribe((status, previousStatus) => {
    if (!hasDeviceResumed(status, previousStatus)) return;
    failureCount = 0;
    void sendPending();
  });
  void sendPending();

  return {
    store,
    sendPending,
    removeEntry,
    async enqueueRecord(record) {
      await addEntry(record);
      void sendPending();
    },
    async retryRefused() {
      for (const entry of getEntries('refused')) {
        await setEntryStatus(entry.sequence, 'pending');
      }
      void sendPending();
    },
    async discardEntry(sequence) {
      const parent = getEntries('refused').find(
        (entry) => entry.sequence === sequence
      );
      if (!parent) return;
      for (const entry of store.getState().entries) {
        if (dependsOnEntry(entry, parent)) await removeEntry(entry.sequence);
      }
      await removeEntry(sequence);
    },
    close() {
      isClosed = true;
      closeStorage();
      cancelRetry?.();
      unsubscribe();
    },
  };
}
