import {
  type DocumentLists,
  createDocumentMaps,
} from '@/domain/database/collections';
import { mergeDocuments } from '@/domain/database/mergeDocuments';
import { MINUTE_MS } from '@/domain/time/durations';
import { type Backend, getBackendErrorKind } from '@/lib/services/backend';
import type { Unsubscribe } from '@/lib/services/types';
import type { SessionCore } from '@/lib/session/types';
import { logError } from '@/lib/utils/logError';

import { isRecordReflected } from './getReflectedEntries';
import type { OutboxEntry, OutboxRecord } from './outboxTypes';

/**
 * Fetches the document that `record` has changed. Returns null when the record
 * is not applied yet, or is of a kind that no later change can undo.
 */
async function fetchChangedDocuments(
  backend: Backend,
  record: OutboxRecord
): Promise<DocumentLists | null> {
  switch (record.kind) {
    case 'stop_event': {
      const event = await backend.fetchDocument('stop_events', record.event.id);
      if (!event?.applied_at) return null;
      const stop = await backend.fetchDocument('stops', event.stop_id);
      return stop && { stops: [stop] };
    }
    case 'video_replaced': {
      const video = await backend.fetchDocument('videos', record.video_id);
      return video && { videos: [video] };
    }
    case 'user_settings': {
      const user = await backend.fetchDocument('users', record.user_id);
      return user && { users: [user] };
    }
    default:
      return null;
  }
}

/**
 * Removes delivered entries that the office or another phone undid before this
 * phone's listeners reported them. Synced data never reflects such an entry, so
 * it would hide the newer change.
 */
export function startSupersededEntryCheck({
  services: { backend, deviceStatus },
  outbox,
  time,
}: Pick<SessionCore, 'services' | 'outbox' | 'time'>): Unsubscribe {
  async function checkEntry({ record, sequence }: OutboxEntry): Promise<void> {
    const changes = await fetchChangedDocuments(backend, record).catch(
      (error) => {
        // The next minute's check is the retry.
        if (getBackendErrorKind(error) === 'network') return null;
        throw error;
      }
    );
    if (!changes) return;
    const documents = mergeDocuments(createDocumentMaps(), changes);
    if (!isRecordReflected(documents, record)) {
      await outbox.removeEntry(sequence);
    }
  }

  return time.subscribe(({ now }) => {
    if (!deviceStatus.getState().isConnected) return;
    for (const entry of outbox.store.getState().entries) {
      const isOverdue =
        entry.status === 'delivered' &&
        now.getTime() - Date.parse(entry.status_changed_at) >= MINUTE_MS;
      if (isOverdue) checkEntry(entry).catch(logError);
    }
  });
}
