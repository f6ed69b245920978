import type { DocumentWrite } from '@/lib/services/backend';

import type { OutboxRecord } from './outboxTypes';

/** Returns the writes that deliver `record`, to be committed together. */
export function getRecordWrites(record: OutboxRecord): DocumentWrite[] {
  switch (record.kind) {
    case 'inspection': {
      const { inspection, video } = record;
      return [
        { collection: 'inspections', id: inspection.id, fields: inspection },
        { collection: 'videos', id: video.id, fields: video },
      ];
    }
    case 'video_replaced':
      return [
        { collection: 'videos', id: record.video_id, fields: record.file },
      ];
    case 'video_discarded':
      return [
        {
          collection: 'videos',
          id: record.video_id,
          // The rules deny a discard that changes `file_id`, which protects a
          // replacement from another phone.
          fields: { state: 'discarded', file_id: record.file_id },
        },
      ];
    case 'stop_event':
      return [
        {
          collection: 'stop_events',
          id: record.event.id,
          fields: record.event,
        },
      ];
    case 'clock_in':
      return [
        { collection: 'shifts', id: record.shift.id, fields: record.shift },
      ];
    case 'clock_out':
      return [
        {
          collection: 'shifts',
          id: record.shift_id,
          fields: { clock_out: record.clock_out },
        },
      ];
    case 'points':
      return [
        { collection: 'points', id: record.batch.id, fields: record.batch },
      ];
    case 'user_settings':
      return [
        { collection: 'users', id: record.user_id, fields: record.fields },
      ];
    case 'notifications_read':
      return record.notification_ids.map((id) => ({
        collection: 'notifications',
        id,
        fields: { read_at: record.read_at },
      }));
  }
}

/** Identifies the fields that `record` writes, whatever their values. */
export function getFieldsKey(record: OutboxRecord): string {
  return getRecordWrites(record)
    .map(({ id, fields }) => `${id}:${Object.keys(fields).sort()}`)
    .join();
}
