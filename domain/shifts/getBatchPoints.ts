import { filterShiftPoints } from './shiftTimes';
import type { LocationPoint, PointBatch, Shift } from './types';

function isInRange(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value >= min && value <= max;
}

/** Security rules cannot check the elements of a list, so a stored point can be malformed. */
function isValidPoint(point: Partial<LocationPoint> | null): boolean {
  return (
    typeof point?.recorded_at === 'string' &&
    new Date(point.recorded_at).toJSON() === point.recorded_at &&
    isInRange(point.lat, -90, 90) &&
    isInRange(point.lng, -180, 180) &&
    isInRange(point.accuracy_m, 0, Number.MAX_VALUE)
  );
}

/** Returns the valid points of `batches` that were recorded during `shift`. */
export function getBatchPoints(
  shift: Shift,
  batches: readonly Pick<PointBatch, 'points'>[]
): LocationPoint[] {
  const points = batches
    .flatMap((batch) => batch.points)
    .filter(isValidPoint)
    .map(({ lat, lng, accuracy_m, recorded_at }) => ({
      lat,
      lng,
      accuracy_m,
      recorded_at,
    }));
  return filterShiftPoints(shift, points);
}
