import type { UploadState } from '@/domain/videos/transitionUpload';
import type { Video } from '@/domain/videos/types';
import type { SessionCore } from '@/lib/session/types';
import type { DataState } from '@/lib/stores/createDataStore';

import type { Upload, UploadItem, UploadStatus } from './types';
import { UPLOAD_PHASES } from './uploadPhases';
import { getOwnVideos, getRecordStatus, getUploadId } from './videoRecords';

const STATUSES_BY_ERROR = {
  network: 'attempt_limit',
  auth: 'refused',
  'missing-file': 'missing_file',
  'disk-full': 'disk_full',
} as const;

const PHASE_RANKS = {
  needs_user: 0,
  sending: 1,
  waiting: 2,
  sent: 3,
  discarded: 3,
};

function getUploadStatus(
  core: SessionCore,
  video: Video,
  state: UploadState | undefined
): UploadStatus {
  if (video.state === 'discarded') return 'discarded';
  if (video.state === 'uploaded' || state?.name === 'uploaded') return 'sent';
  if (getRecordStatus(core, video.id) === 'refused') return 'record_refused';
  if (state?.name === 'needs_user') return STATUSES_BY_ERROR[state.error];
  if (state?.name === 'failed' && state.error === 'not-configured') {
    return 'not_configured';
  }
  if (!core.services.deviceStatus.getState().isConnected) {
    return 'waiting_for_signal';
  }
  if (state?.name === 'uploading') return 'sending';
  return state?.name === 'failed' ? 'retrying' : 'waiting';
}

function getVehicleName(
  { carts, trucks }: DataState,
  video: Video
): string | undefined {
  return (
    carts[video.cart_id ?? '']?.number ?? trucks[video.truck_id ?? '']?.name
  );
}

/** Returns the user's videos, the most urgent first and then the newest first. */
export function getUploadItems(
  core: SessionCore,
  uploads: ReadonlyMap<string, Upload>
): UploadItem[] {
  return getOwnVideos(core)
    .reverse()
    .map((video) => {
      const uploadId = getUploadId(video);
      const state = uploads.get(uploadId)?.state;
      return {
        uploadId,
        video,
        vehicleName: getVehicleName(core.data.getState(), video),
        status: getUploadStatus(core, video, state),
        retryAt: state?.name === 'failed' ? state.retryAt : null,
      };
    })
    .sort(
      (left, right) =>
        PHASE_RANKS[UPLOAD_PHASES[left.status]] -
        PHASE_RANKS[UPLOAD_PHASES[right.status]]
    );
}
