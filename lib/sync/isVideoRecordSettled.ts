import type { Video } from '@/domain/videos/types';

import type { OutboxRecord } from './outboxTypes';

/** Returns whether `video` already has the change in `record`, or can no longer take it. */
export function isVideoRecordSettled(
  video: Video | undefined,
  record: Extract<OutboxRecord, { video_id: string }>
): boolean {
  if (video?.state !== 'queued') return true;
  return record.kind === 'video_replaced'
    ? video.file_id === record.file.file_id
    : video.file_id !== record.file_id;
}
