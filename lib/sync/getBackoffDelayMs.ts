import { MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

/** Returns 1 s after the first failure, doubling up to one minute. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** (failureCount - 1), MINUTE_MS);
}
