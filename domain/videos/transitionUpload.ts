import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import type { Instant } from '@/domain/time/types';

const MAX_UPLOAD_ATTEMPTS = 5;
const RETRY_DELAYS_MS = [30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];
export const MAX_RETRY_DELAY_MS = HOUR_MS;

export type UploadErrorKind =
  'network' | 'auth' | 'missing-file' | 'disk-full' | 'not-configured';

/** `attemptCount` counts consecutive failed attempts that stored nothing. */
export type UploadState =
  | { name: 'queued' | 'uploading'; attemptCount: number }
  | {
      name: 'failed';
      attemptCount: number;
      error: 'network' | 'not-configured';
      retryAt: Instant;
    }
  | { name: 'needs_user'; error: Exclude<UploadErrorKind, 'not-configured'> }
  | { name: 'uploaded' };

interface FailureEvent {
  type: 'failed';
  error: UploadErrorKind;
  hasStoredNewParts: boolean;
}

/** `interrupted`: the app or the phone's connection ended during the attempt. */
export type UploadEvent =
  | { type: 'started' }
  | { type: 'confirmed' }
  | { type: 'reconnected' }
  | { type: 'retry_requested' }
  | { type: 'interrupted'; hasStoredNewParts: boolean }
  | FailureEvent;

export const INITIAL_UPLOAD_STATE: UploadState = {
  name: 'queued',
  attemptCount: 0,
};

/** Returns the delay before the next attempt, given `attemptCount` failed attempts. */
function getRetryDelayMs(attemptCount: number): number {
  return RETRY_DELAYS_MS[Math.max(attemptCount - 1, 0)] ?? MAX_RETRY_DELAY_MS;
}

function applyFailure(
  previousCount: number,
  { error, hasStoredNewParts }: FailureEvent,
  now: Date
): UploadState {
  function getRetryInstant(delayMs: number): Instant {
    return new Date(now.getTime() + delayMs).toISOString();
  }

  if (error === 'not-configured') {
    const retryAt = getRetryInstant(MAX_RETRY_DELAY_MS);
    return { name: 'failed', attemptCount: previousCount, error, retryAt };
  }
  // The parts that were stored have freed their temporary files.
  if (error === 'disk-full' && hasStoredNewParts) return INITIAL_UPLOAD_STATE;

  const attemptCount = hasStoredNewParts ? 0 : previousCount + 1;
  if (error !== 'network' || attemptCount >= MAX_UPLOAD_ATTEMPTS) {
    return { name: 'needs_user', error };
  }

  const retryAt = getRetryInstant(getRetryDelayMs(attemptCount));
  return { name: 'failed', attemptCount, error, retryAt };
}

/** Returns the state after `event`, or `state` itself when the event does not apply. */
export function transitionUpload(
  state: UploadState,
  event: UploadEvent,
  now: Date
): UploadState {
  if (state.name === 'uploaded') return state;
  if (event.type === 'confirmed') return { name: 'uploaded' };
  if (event.type === 'retry_requested') {
    return state.name === 'uploading' ? state : INITIAL_UPLOAD_STATE;
  }
  if (state.name === 'needs_user') return state;

  const { name, attemptCount } = state;
  switch (event.type) {
    case 'started':
      return { name: 'uploading', attemptCount };
    case 'interrupted':
      if (name !== 'uploading') return state;
      return event.hasStoredNewParts
        ? INITIAL_UPLOAD_STATE
        : { name: 'queued', attemptCount };
    case 'reconnected':
      return name === 'failed' ? { name: 'queued', attemptCount } : state;
    case 'failed':
      return applyFailure(attemptCount, event, now);
  }
}
