import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Clock } from '@/domain/services/clock';
import type {
  OutboxEntry,
  OutboxRecord,
  OutboxStatus,
} from '@/lib/sync/outboxTypes';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';

import type { VersionedStorage } from './createVersionedStorage';

const KEY_PREFIX = 'outbox/';

export interface OutboxState {
  /** In send order. */
  entries: OutboxEntry[];
}

/** An entry enters or leaves `store` only after its disk write succeeded. */
export interface OutboxStorage {
  store: StoreApi<OutboxState>;
  addEntry(record: OutboxRecord): Promise<void>;
  setEntryStatus(sequence: number, status: OutboxStatus): Promise<void>;
  removeEntry(sequence: number): Promise<void>;
  /** Ends all writes, because the user's next session reuses the sequence numbers. */
  closeStorage(): void;
}

/** Loads the outbox. Each entry is one stored value, so adding it is atomic. */
export async function openOutboxStorage(
  storage: VersionedStorage,
  clock: Clock
): Promise<OutboxStorage> {
  const storedEntries = await storage.readValues<OutboxEntry>(KEY_PREFIX);
  storedEntries.sort((left, right) => left.sequence - right.sequence);

  const store = createStore<OutboxState>(() => ({ entries: storedEntries }));
  const runExclusive = createMutex();
  let lastSequence = storedEntries.at(-1)?.sequence ?? 0;
  let isClosed = false;

  async function addEntry(record: OutboxRecord): Promise<void> {
    if (isClosed) {
      throw new Error(`cannot add a ${record.kind} record to a closed outbox`);
    }
    const now = clock.getNow().toISOString();
    const entry: OutboxEntry = {
      sequence: lastSequence + 1,
      record,
      status: 'pending',
      created_at: now,
      status_changed_at: now,
    };
    await storage.writeValue(`${KEY_PREFIX}${entry.sequence}`, entry);
    lastSequence = entry.sequence;
    store.setState(({ entries }) => ({ entries: [...entries, entry] }));
  }

  async function setEntryStatus(
    sequence: number,
    status: OutboxStatus
  ): Promise<void> {
    const { entries } = store.getState();
    const entry = entries.find((candidate) => candidate.sequence === sequence);
    if (!entry || isClosed) return;

    const changedEntry = {
      ...entry,
      status,
      status_changed_at: clock.getNow().toISOString(),
    };
    store.setState({
      entries: entries.map((other) => (other === entry ? changedEntry : other)),
    });
    // A full disk must not block sending, which frees space. If this write
    // fails, the next launch only resends the entry.
    await storage
      .writeValue(`${KEY_PREFIX}${sequence}`, changedEntry)
      .catch(logError);
  }

  async function removeEntry(sequence: number): Promise<void> {
    if (isClosed) return;
    await storage.removeValue(`${KEY_PREFIX}${sequence}`);
    store.setState(({ entries }) => ({
      entries: entries.filter((entry) => entry.sequence !== sequence),
    }));
  }

  return {
    store,
    addEntry: (record) => runExclusive(() => addEntry(record)),
    setEntryStatus: (sequence, status) =>
      runExclusive(() => setEntryStatus(sequence, status)),
    removeEntry: (sequence) => runExclusive(() => removeEntry(sequence)),
    closeStorage() {
      isClosed = true;
    },
  };
}
