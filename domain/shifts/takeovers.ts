import type { Instant } from '@/domain/time/types';
import { compareText } from '@/domain/utils/compareText';

import type { LocationPoint, Shift, ShiftTakeover } from './types';

function findTakeover(
  { takeovers }: Shift,
  takeoverAt: Instant
): ShiftTakeover | undefined {
  return takeovers?.find(({ takeover_at }) => takeover_at === takeoverAt);
}

/**
 * Returns the part of `shift` that belongs to the phone that took it over at
 * `takeoverAt`. Without `takeoverAt`, that is the phone that clocked in.
 */
export function getTakeoverInterval(
  shift: Shift,
  takeoverAt: Instant = ''
): { start: Instant; end: Instant | null } {
  const start = findTakeover(shift, takeoverAt)?.effective_at ?? takeoverAt;
  const nextTakeover = shift.takeovers?.find(
    ({ effective_at }) => effective_at > start
  );
  return { start, end: nextTakeover?.effective_at ?? null };
}

/** Keeps the `points` in the interval of `takeoverAt`. */
export function filterTakeoverPoints(
  shift: Shift,
  points: readonly LocationPoint[],
  takeoverAt?: Instant
): LocationPoint[] {
  const { start, end } = getTakeoverInterval(shift, takeoverAt);
  return points.filter(
    ({ recorded_at }) =>
      recorded_at >= start && (end === null || recorded_at < end)
  );
}

/** Returns `shift` itself when it already lists `takeoverAt`. */
export function addTakeover(
  shift: Shift,
  takeoverAt: Instant | undefined,
  receivedAt: Instant
): Shift {
  if (!takeoverAt || findTakeover(shift, takeoverAt)) return shift;
  const takeovers = [
    ...(shift.takeovers ?? []),
    {
      takeover_at: takeoverAt,
      effective_at: takeoverAt < receivedAt ? takeoverAt : receivedAt,
    },
  ].sort((left, right) => compareText(left.effective_at, right.effective_at));
  return { ...shift, takeovers };
}
