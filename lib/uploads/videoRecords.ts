import { compareText } from '@/domain/utils/compareText';
import type { Video } from '@/domain/videos/types';
import type { SessionCore } from '@/lib/session/types';
import type { OutboxRecord, OutboxStatus } from '@/lib/sync/outboxTypes';

/** A replaced file has another id, so it starts with no attempts or progress. */
export function getUploadId(video: Video): string {
  return `${video.id}/${video.file_id}`;
}

/** Returns the signed-in user's videos, oldest first. */
export function getOwnVideos({ data, userId }: SessionCore): Video[] {
  return Object.values(data.getState().videos)
    .filter((video) => video.user_id === userId)
    .sort((left, right) => compareText(left.created_at, right.created_at));
}

export function getUnsentVideos(core: SessionCore): Video[] {
  return getOwnVideos(core).filter((video) => video.state === 'queued');
}

function getVideoId(record: OutboxRecord): string | null {
  if (record.kind === 'inspection') return record.video.id;
  return 'video_id' in record ? record.video_id : null;
}

/** Returns `delivered` once the server has every change to the video's document. */
export function getRecordStatus(
  { outbox }: SessionCore,
  videoId: string
): OutboxStatus {
  const undeliveredEntry = outbox.store
    .getState()
    .entries.find(
      ({ record, status }) =>
        status !== 'delivered' && getVideoId(record) === videoId
    );
  return undeliveredEntry?.status ?? 'delivered';
}
