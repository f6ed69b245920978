import { filterShiftPoints } from './shiftTimes';
import { filterTakeoverPoints } from './takeovers';
import type { LocationPoint, PointBatch, Shift } from './types';

function isInRange(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

/** Security rules cannot check the elements of a list, so a stored point can be malformed. */
export function isValidPoint(point: Partial<LocationPoint> | null): boolean {
  return (
    typeof point?.recorded_at === 'string' &&
    new Date(point.recorded_at).toJSON() === point.recorded_at &&
    isInRange(point.lat, -90, 90) &&
    isInRange(point.lng, -180, 180) &&
    isInRange(point.accuracy_m, 0, Number.MAX_VALUE)
  );
}

/** Returns the valid points of `batches` from during `shift`, one phone at a time. */
export function getBatchPoints(
  shift: Shift,
  batches: readonly Pick<PointBatch, 'points' | 'takeover_at'>[]
): LocationPoint[] {
  const points = batches
    .flatMap((batch) =>
      filterTakeoverPoints(
        shift,
        batch.points.filter(isValidPoint),
        batch.takeover_at
      )
    )
    .map(({ lat, lng, accuracy_m, recorded_at }) => ({
      lat,
      lng,
      accuracy_m,
      recorded_at,
    }));
  return filterShiftPoints(shift, points);
}
