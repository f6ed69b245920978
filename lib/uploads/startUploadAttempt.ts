import type { Clock } from '@/domain/services/clock';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import type {
  UploadErrorKind,
  UploadEvent,
} from '@/domain/videos/transitionUpload';
import type { DeviceStatusStore } from '@/lib/services/deviceStatus';
import type {
  SuspensionStore,
  UploadProgress,
  VideoStore,
} from '@/lib/services/videoStore';
import { logError } from '@/lib/utils/logError';

import type { Upload } from './types';

export const STALL_TIMEOUT_MS = 2 * MINUTE_MS;
const STALL_CHECK_INTERVAL_MS = 10 * SECOND_MS;

interface AttemptOptions {
  clock: Clock;
  deviceStatus: DeviceStatusStore;
  suspension: SuspensionStore;
  videoStore: VideoStore;
  onProgress(sentBytes: number): void;
  /** Called once. */
  onEnd(event: UploadEvent, storedBytes: number): void;
}

/** Ends an attempt without counting it. */
export type InterruptAttempt = () => void;

export function startUploadAttempt(
  upload: Upload,
  options: AttemptOptions
): InterruptAttempt {
  const { clock, deviceStatus, suspension, videoStore } = options;
  const controller = new AbortController();
  const { signal } = controller;
  let { storedBytes } = upload;
  let hasStoredNewParts = false;
  let stalledMs = 0;
  let cancelStallCheck = clock.setTimer(checkStall, STALL_CHECK_INTERVAL_MS);

  function endAttempt(event: UploadEvent): void {
    if (signal.aborted) return;
    cancelStallCheck();
    controller.abort();
    options.onEnd(event, storedBytes);
  }

  function interruptAttempt(): void {
    endAttempt({ type: 'interrupted', hasStoredNewParts });
  }

  function failAttempt(error: UploadErrorKind): void {
    if (error === 'network' && !deviceStatus.getState().isConnected) {
      interruptAttempt();
    } else {
      endAttempt({ type: 'failed', error, hasStoredNewParts });
    }
  }

  // Counting checks, not reading the clock, excludes time spent suspended. An
  // iOS transfer that waits for signal resumes by itself, so it is not stalled.
  function checkStall(): void {
    cancelStallCheck = clock.setTimer(checkStall, STALL_CHECK_INTERVAL_MS);
    const { isConnected } = deviceStatus.getState();
    if (!isConnected || suspension.getState().isSuspending) return;
    stalledMs += STALL_CHECK_INTERVAL_MS;
    if (stalledMs >= STALL_TIMEOUT_MS) failAttempt('network');
  }

  function recordProgress(progress: UploadProgress): void {
    if (signal.aborted) return;
    stalledMs = 0;
    hasStoredNewParts ||= progress.storedBytes > storedBytes;
    storedBytes = progress.storedBytes;
    options.onProgress(progress.sentBytes);
  }

  videoStore
    .upload(upload.localUri, upload.key, recordProgress, { signal, suspension })
    .then((result) =>
      result.ok ? endAttempt({ type: 'confirmed' }) : failAttempt(result.error)
    )
    .catch((error) => {
      logError(error);
      failAttempt('network');
    });

  return interruptAttempt;
}
