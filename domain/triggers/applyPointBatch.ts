import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import type { Trigger } from '@/domain/server/trigger';
import type { DatabaseReader } from '@/domain/services/database';
import type { ServerServices } from '@/domain/services/serverServices';
import { getBatchPoints } from '@/domain/shifts/getBatchPoints';
import {
  advanceOdometer,
  getOdometerMiles,
  sortPoints,
} from '@/domain/shifts/mileage';
import { removePointsAfterClockOut } from '@/domain/shifts/removePointsAfterClockOut';
import { addTakeover } from '@/domain/shifts/takeovers';
import type { Odometer, PointBatch, Shift } from '@/domain/shifts/types';
import { recalculateOdometer } from '@/domain/shifts/writeShift';

/** Reads the shift's other batches only when `batch` arrived out of order. */
async function addBatchToOdometer(
  reader: DatabaseReader,
  shift: Shift,
  batch: PointBatch
): Promise<Odometer> {
  const { odometer } = shift;
  const points = sortPoints(getBatchPoints(shift, [batch]));
  const isInOrder = points.every(
    (point) => point.recorded_at > (odometer?.last_point_at ?? '')
  );
  return odometer && isInOrder
    ? points.reduce(advanceOdometer, odometer)
    : recalculateOdometer(reader, shift);
}

/** Adds a batch to its shift's miles, also after the shift has closed. */
export function applyPointBatch(
  { database, clock }: ServerServices,
  batchId: string
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const batch = await transaction.get('points', batchId);
    if (!batch || batch.applied_at) return;
    const now = clock.getNow().toISOString();
    transaction.update('points', batch.id, { applied_at: now });

    const shift = await getCompanyDocument(
      transaction,
      batch.company_id,
      'shifts',
      batch.shift_id
    );
    if (shift?.user_id !== batch.user_id) return;
    removePointsAfterClockOut(transaction, shift, [batch]);

    // A takeover excludes points of the previous phone that are already counted.
    const nextShift = addTakeover(shift, batch.takeover_at, now);
    const odometer = await (nextShift === shift
      ? addBatchToOdometer(transaction, shift, batch)
      : recalculateOdometer(transaction, nextShift));
    transaction.set('shifts', {
      ...nextShift,
      odometer,
      miles: getOdometerMiles(odometer),
    });
  });
}

export const applyPointBatchTrigger: Trigger = {
  collection: 'points',
  event: 'created',
  handler: applyPointBatch,
};
