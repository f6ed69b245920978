import type { OutboxEntry, OutboxRecord } from './outboxTypes';

/** Returns the id of the video or shift that `record` creates. */
function getCreatedId(record: OutboxRecord): string | null {
  if (record.kind === 'inspection') return record.video.id;
  if (record.kind === 'clock_in') return record.shift.id;
  return null;
}

/** Returns the id of the video or shift that must exist before `record`. */
function getRequiredId(record: OutboxRecord): string | null {
  switch (record.kind) {
    case 'video_replaced':
    case 'video_discarded':
      return record.video_id;
    case 'clock_out':
      return record.shift_id;
    case 'points':
      return record.batch.shift_id;
    default:
      return null;
  }
}

/** Returns whether `entry` needs a document or a video file that `parent` creates. */
export function dependsOnEntry(
  entry: OutboxEntry,
  parent: OutboxEntry
): boolean {
  if (
    entry.record.kind === 'video_discarded' &&
    parent.record.kind === 'video_replaced'
  ) {
    return entry.record.file_id === parent.record.file.file_id;
  }
  const createdId = getCreatedId(parent.record);
  return createdId !== null && createdId === getRequiredId(entry.record);
}
