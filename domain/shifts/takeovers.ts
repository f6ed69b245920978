import type { Instant } from '@/domain/time/types';

import type { LocationPoint, Shift } from './types';

/**
 * Returns when another phone took `shift` over from the one that took it over
 * at `takeoverAt`, or null. Without `takeoverAt`, that is the phone that clocked in.
 */
export function findNextTakeover(
  { takeovers = [] }: Shift,
  takeoverAt: Instant = ''
): Instant | null {
  return takeovers.find((instant) => instant > takeoverAt) ?? null;
}

/** Keeps the `points` from `takeoverAt` until the next takeover of `shift`. */
export function filterTakeoverPoints(
  shift: Shift,
  points: readonly LocationPoint[],
  takeoverAt: Instant = ''
): LocationPoint[] {
  const end = findNextTakeover(shift, takeoverAt);
  return points.filter(
    ({ recorded_at }) =>
      recorded_at >= takeoverAt && (end === null || recorded_at < end)
  );
}

/** Returns `shift` itself when it already lists `takeoverAt`. */
export function addTakeover(shift: Shift, takeoverAt?: Instant): Shift {
  const { takeovers = [] } = shift;
  if (!takeoverAt || takeovers.includes(takeoverAt)) return shift;
  return { ...shift, takeovers: [...takeovers, takeoverAt].sort() };
}
