import { shallow } from 'zustand/vanilla/shallow';

import type { DocumentMaps } from '@/domain/database/collections';
import { isStopEventCurrent } from '@/domain/stops/applyStopEvent';
import { HOUR_MS } from '@/domain/time/durations';

import { getFieldsKey } from './getRecordWrites';
import { isVideoRecordSettled } from './isVideoRecordSettled';
import { dependsOnEntry } from './outboxDependencies';
import type { OutboxEntry, OutboxRecord } from './outboxTypes';

/** A delivered record outside the synced range never appears in the server data. */
const REFLECTION_TIMEOUT_MS = 12 * HOUR_MS;

export function isRecordReflected(
  documents: DocumentMaps,
  record: OutboxRecord
): boolean {
  switch (record.kind) {
    case 'inspection': {
      const { id, stop_id, video_id } = record.inspection;
      const stop = stop_id && documents.stops[stop_id];
      return (
        id in documents.inspections &&
        video_id in documents.videos &&
        (!stop || stop.status === 'done')
      );
    }
    case 'video_replaced':
    case 'video_discarded':
      return isVideoRecordSettled(documents.videos[record.video_id], record);
    case 'stop_event': {
      const stop = documents.stops[record.event.stop_id];
      return (
        !stop ||
        stop.last_event_at === record.event.occurred_at ||
        !isStopEventCurrent(stop, record.event)
      );
    }
    case 'clock_in':
      return record.shift.id in documents.shifts;
    case 'clock_out':
      return documents.shifts[record.shift_id]?.clock_out !== null;
    case 'points':
      return true;
    case 'user_settings': {
      const user = documents.users[record.user_id];
      return shallow<object | undefined>(user, { ...user, ...record.fields });
    }
    case 'notifications_read':
      return record.notification_ids.every(
        (id) => documents.notifications[id]?.read_at !== null
      );
  }
}

/** Returns the delivered entries that `documents`, received at `receivedAt`, make redundant. */
export function getReflectedEntries(
  documents: DocumentMaps,
  entries: readonly OutboxEntry[],
  receivedAt: Date
): OutboxEntry[] {
  const deliveredEntries = entries.filter(
    (entry) => entry.status === 'delivered'
  );
  const lastEntriesByFields = new Map(
    deliveredEntries.map((entry) => [getFieldsKey(entry.record), entry])
  );
  const retainedEntries: OutboxEntry[] = [];
  const reflectedEntries: OutboxEntry[] = [];

  for (const entry of deliveredEntries) {
    const isOverwritten =
      lastEntriesByFields.get(getFieldsKey(entry.record)) !== entry;
    const hasTimedOut =
      receivedAt.getTime() - Date.parse(entry.status_changed_at) >
      REFLECTION_TIMEOUT_MS;
    // Without its clock-out entry, a retained clock-in would reopen the shift.
    const hasRetainedParent = retainedEntries.some((parent) =>
      dependsOnEntry(entry, parent)
    );
    const isReflected =
      !hasRetainedParent &&
      (isOverwritten ||
        hasTimedOut ||
        isRecordReflected(documents, entry.record));
    (isReflected ? reflectedEntries : retainedEntries).push(entry);
  }
  return reflectedEntries;
}
