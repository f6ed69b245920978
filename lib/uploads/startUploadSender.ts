import { type StoreApi, createStore } from 'zustand/vanilla';

import type { CancelTimer } from '@/domain/services/clock';
import { MAX_RETRY_DELAY_MS } from '@/domain/videos/transitionUpload';
import type { VideoStore } from '@/lib/services/videoStore';
import type { SessionCore } from '@/lib/session/types';

import type { UploadStorage } from './openUploadStorage';
import {
  type InterruptAttempt,
  startUploadAttempt,
} from './startUploadAttempt';
import type { ProgressState, Upload } from './types';
import { getRecordStatus, getUnsentVideos, getUploadId } from './videoRecords';
import { watchSuspension } from './watchSuspension';

export interface UploadSender {
  progress: StoreApi<ProgressState>;
  /** Starts the attempts that are due, and ends those that became obsolete. */
  updateAttempts(): void;
  /** Resolves when no attempt is running or the phone is offline. */
  waitUntilIdle(): Promise<void>;
  close(): void;
}

/** Returns the time until `upload` is due, or Infinity when it is not waiting. */
function getDelayMs({ state }: Upload, now: Date): number {
  if (state.name !== 'failed') return state.name === 'queued' ? 0 : Infinity;
  const delayMs = Date.parse(state.retryAt) - now.getTime();
  // A longer delay means that the phone's clock was set back.
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : delayMs;
}

/** Sends one video at a time, oldest first, and all of them before a suspension. */
export function startUploadSender(
  core: SessionCore,
  uploadStorage: UploadStorage,
  videoStore: VideoStore
): UploadSender {
  const { clock, deviceStatus } = core.services;
  const { getUploads, applyEvent } = uploadStorage;
  const suspension = watchSuspension(core.services);
  const progress = createStore<ProgressState>(() =>
    Object.fromEntries(
      [...getUploads()].map(([id, upload]) => [id, upload.storedBytes])
    )
  );
  const attempts = new Map<string, InterruptAttempt>();
  const idleListeners: (() => void)[] = [];
  let cancelRetryTimer: CancelTimer | null = null;
  let isClosed = false;

  function getSendableUploads(): Upload[] {
    if (isClosed) return [];
    return getUnsentVideos(core)
      .filter((video) => getRecordStatus(core, video.id) === 'delivered')
      .flatMap((video) => getUploads().get(getUploadId(video)) ?? []);
  }

  function startAttempt(upload: Upload): void {
    const interruptAttempt = startUploadAttempt(upload, {
      clock,
      deviceStatus,
      suspension,
      videoStore,
      onProgress: (sentBytes) => progress.setState({ [upload.id]: sentBytes }),
      onEnd(event, storedBytes) {
        attempts.delete(upload.id);
        applyEvent(upload.id, event, storedBytes);
        progress.setState({ [upload.id]: storedBytes });
        startDueAttempts();
      },
    });
    attempts.set(upload.id, interruptAttempt);
    applyEvent(upload.id, { type: 'started' });
  }

  function startDueAttempts(): void {
    const { isConnected } = deviceStatus.getState();
    const { isSuspending } = suspension.getState();
    let nextDelayMs = Infinity;
    for (const upload of isConnected ? getSendableUploads() : []) {
      const delayMs = getDelayMs(upload, clock.getNow());
      if (delayMs > 0) nextDelayMs = Math.min(nextDelayMs, delayMs);
      else if (attempts.size === 0 || isSuspending) startAttempt(upload);
    }

    cancelRetryTimer?.();
    if (nextDelayMs < Infinity) {
      cancelRetryTimer = clock.setTimer(startDueAttempts, nextDelayMs);
    }
    if (attempts.size === 0 || !isConnected) {
      idleListeners.splice(0).forEach((listener) => listener());
    }
  }

  function updateAttempts(): void {
    const sendableIds = getSendableUploads().map((upload) => upload.id);
    for (const [uploadId, interruptAttempt] of [...attempts]) {
      if (!sendableIds.includes(uploadId)) interruptAttempt();
    }
    startDueAttempts();
  }

  /** Each interrupted upload starts again by asking the server what it has. */
  function restartAttempts(): void {
    [...attempts.values()].forEach((interruptAttempt) => interruptAttempt());
  }

  const unsubscribes = [
    deviceStatus.subscribe((status, previousStatus) => {
      if (status.isConnected && !previousStatus.isConnected) {
        for (const uploadId of getUploads().keys()) {
          applyEvent(uploadId, { type: 'reconnected' });
        }
        // A request on the lost connection can take minutes to fail.
        if (!suspension.getState().isSuspending) restartAttempts();
      }
      startDueAttempts();
    }),
    suspension.subscribe(({ isSuspending }, previousState) => {
      if (isSuspending) startDueAttempts();
      else if (previousState.isSuspending) restartAttempts();
    }),
    suspension.close,
  ];

  return {
    progress,
    updateAttempts,
    waitUntilIdle: () =>
      new Promise((resolve) => {
        idleListeners.push(resolve);
        startDueAttempts();
      }),
    close() {
      isClosed = true;
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      updateAttempts();
    },
  };
}
