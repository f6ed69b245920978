import type { Clock } from '@/domain/services/clock';

/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function runWithTimeout<T>(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<T>
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(
      () => reject(new Error(`timed out after ${timeoutMs} ms`)),
      timeoutMs
    );
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
