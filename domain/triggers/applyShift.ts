import { indexById } from '@/domain/database/mergeDocuments';
import {
  queryShiftAndNext,
  queryShiftAndPrevious,
  queryShiftPoints,
} from '@/domain/queries/shiftQueries';
import type { Trigger } from '@/domain/server/trigger';
import type { Transaction } from '@/domain/services/database';
import type { ServerServices } from '@/domain/services/serverServices';
import { removePointsAfterClockOut } from '@/domain/shifts/removePointsAfterClockOut';
import {
  compareShifts,
  getShiftEnd,
  getShiftStart,
} from '@/domain/shifts/shiftTimes';
import type { Shift } from '@/domain/shifts/types';
import { isShiftOutdated, writeShift } from '@/domain/shifts/writeShift';
import type { Instant } from '@/domain/time/types';

/** Returns `shift` closed at `nextStart`, or null when it has ended by then. */
function closeOverlap(
  shift: Shift,
  nextStart: Instant | undefined
): Shift | null {
  const end = getShiftEnd(shift);
  if (!nextStart || (end !== null && end <= nextStart)) return null;
  return {
    ...shift,
    closure: { reason: 'second_clock_in', closed_at: nextStart },
  };
}

/** Ends `shift` before the paid time of `neighbor`, which a correction can have moved. */
function closeBeforePaidTime(shift: Shift, neighbor: Shift | undefined): Shift {
  const { clock_in } = shift;
  if (!neighbor?.minutes || (getShiftEnd(neighbor) ?? '') <= clock_in) {
    return shift;
  }
  const start = getShiftStart(neighbor);
  return closeOverlap(shift, start > clock_in ? start : clock_in) ?? shift;
}

/** An offline phone can deliver the earlier clock-in last, so both neighbors are checked. */
async function applyClockIn(
  transaction: Transaction,
  shift: Shift,
  now: Date
): Promise<void> {
  const { company_id, user_id, clock_in } = shift;
  const results = await Promise.all([
    transaction.query(queryShiftAndPrevious(company_id, user_id, clock_in)),
    transaction.query(queryShiftAndNext(company_id, user_id, clock_in)),
  ]);
  const shifts = Object.values(indexById([...results.flat(), shift])).sort(
    compareShifts
  );
  const index = shifts.indexOf(shift);
  const previousShift = shifts[index - 1];
  const nextShift = shifts[index + 1];
  let newShift = closeBeforePaidTime(
    closeOverlap(shift, nextShift?.clock_in) ?? shift,
    nextShift
  );

  if (previousShift && getShiftStart(previousShift) <= clock_in) {
    const closedShift = closeOverlap(previousShift, clock_in);
    if (closedShift) await writeShift(transaction, closedShift, now);
  } else {
    newShift = closeBeforePaidTime(newShift, previousShift);
  }

  await writeShift(
    transaction,
    { ...newShift, applied_at: now.toISOString() },
    now
  );
}

/** Keeps one shift open per user, and the server-only fields in step with the times. */
export function applyShift(
  { database, clock }: ServerServices,
  shiftId: string
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const now = clock.getNow();
    const shift = await transaction.get('shifts', shiftId);
    if (!shift) return;
    if (!shift.applied_at) {
      await applyClockIn(transaction, shift, now);
    } else if (isShiftOutdated(shift, now)) {
      await writeShift(transaction, shift, now);
    }

    if (shift.clock_out === null) return;
    const batches = await transaction.query(
      queryShiftPoints(shift.company_id, shift.user_id, shift.id)
    );
    removePointsAfterClockOut(transaction, shift, batches);
  });
}

export const applyShiftTrigger: Trigger = {
  collection: 'shifts',
  event: 'written',
  handler: applyShift,
};
