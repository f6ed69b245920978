import type { Clock } from '@/domain/services/clock';
import { type Backend, getBackendErrorKind } from '@/lib/services/backend';
import { runWithTimeout } from '@/lib/utils/runWithTimeout';

import { getRecordWrites } from './getRecordWrites';
import { isVideoRecordSettled } from './isVideoRecordSettled';
import type { OutboxRecord, OutboxStatus } from './outboxTypes';

export const SEND_TIMEOUT_MS = 20_000;

/** Resolves to null when the security rules deny `request`. */
async function catchPermissionDenied<T>(
  request: Promise<T>
): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (getBackendErrorKind(error) === 'permission_denied') return null;
    throw error;
  }
}

/** Returns whether the server already holds `record`, or no longer needs it. */
async function isRecordStored(
  backend: Backend,
  record: OutboxRecord
): Promise<boolean> {
  switch (record.kind) {
    case 'inspection':
      return (
        (await backend.fetchDocument('inspections', record.inspection.id)) !==
        null
      );
    case 'stop_event':
      return (
        (await backend.fetchDocument('stop_events', record.event.id)) !== null
      );
    case 'clock_in':
      return (await backend.fetchDocument('shifts', record.shift.id)) !== null;
    case 'points':
      return (await backend.fetchDocument('points', record.batch.id)) !== null;
    case 'clock_out': {
      const shift = await backend.fetchDocument('shifts', record.shift_id);
      return shift?.clock_out === record.clock_out;
    }
    case 'video_replaced':
    case 'video_discarded': {
      const video = await backend.fetchDocument('videos', record.video_id);
      return video !== null && isVideoRecordSettled(video, record);
    }
    case 'user_settings':
    case 'notifications_read':
      return false;
  }
}

async function deliverRecord(
  backend: Backend,
  record: OutboxRecord
): Promise<OutboxStatus> {
  async function writeRecord(): Promise<true> {
    await backend.writeDocuments(getRecordWrites(record));
    return true;
  }

  if (await catchPermissionDenied(writeRecord())) return 'delivered';

  // A denial can mean outdated claims, or a resend after a lost response to a
  // document that has changed since.
  await backend.renewToken();
  const isDelivered =
    (await catchPermissionDenied(writeRecord())) ??
    (await catchPermissionDenied(isRecordStored(backend, record)));
  return isDelivered ? 'delivered' : 'refused';
}

/** Makes one attempt to deliver `record` and returns its entry's next status. */
export async function sendRecord(
  backend: Backend,
  clock: Clock,
  record: OutboxRecord
): Promise<OutboxStatus> {
  try {
    return await runWithTimeout(
      clock,
      SEND_TIMEOUT_MS,
      deliverRecord(backend, record)
    );
  } catch (error) {
    return getBackendErrorKind(error) === 'network' ? 'pending' : 'refused';
  }
}
