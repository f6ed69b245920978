import type { Transaction } from '@/domain/services/database';

import { isValidPoint } from './getBatchPoints';
import type { PointBatch, Shift } from './types';

/** A phone without signal keeps recording after a clock-out on another phone. */
export function removePointsAfterClockOut(
  transaction: Transaction,
  { clock_out }: Shift,
  batches: readonly PointBatch[]
): void {
  if (clock_out === null) return;
  for (const batch of batches) {
    const points = batch.points.filter(
      (point) => isValidPoint(point) && point.recorded_at <= clock_out
    );
    if (points.length < batch.points.length) {
      transaction.update('points', batch.id, { points });
    }
  }
}
