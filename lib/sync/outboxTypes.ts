import type { Inspection } from '@/domain/inspections/types';
import type { PointBatch, Shift } from '@/domain/shifts/types';
import type { StopEvent } from '@/domain/stops/types';
import type { Instant } from '@/domain/time/types';
import type { UserSettings } from '@/domain/users/types';
import type { Video, VideoFile } from '@/domain/videos/types';

/** A change to documents that the signed-in user owns. */
export type OutboxRecord =
  | { kind: 'inspection'; inspection: Inspection; video: Video }
  | { kind: 'video_replaced'; video_id: string; file: VideoFile }
  | { kind: 'video_discarded'; video_id: string; file_id: string }
  | { kind: 'stop_event'; event: StopEvent }
  | { kind: 'clock_in'; shift: Shift }
  | { kind: 'clock_out'; shift_id: string; clock_out: Instant }
  | { kind: 'points'; batch: PointBatch }
  | { kind: 'user_settings'; user_id: string; fields: Partial<UserSettings> }
  | {
      kind: 'notifications_read';
      notification_ids: string[];
      read_at: Instant;
    };

/**
 * `refused` needs the user: the server permanently rejected the entry, or one
 * that it depends on. A `delivered` entry stays until server data reflects it.
 */
export type OutboxStatus = 'pending' | 'refused' | 'delivered';

export interface OutboxEntry {
  /** Identifies the entry and gives its send order. */
  sequence: number;
  record: OutboxRecord;
  status: OutboxStatus;
  created_at: Instant;
  status_changed_at: Instant;
}
