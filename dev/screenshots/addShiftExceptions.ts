import type { DocumentLists } from '@/domain/database/collections';
import { EMPTY_ODOMETER } from '@/domain/shifts/mileage';
import type { Shift } from '@/domain/shifts/types';
import { SAMPLE_USER_IDS } from '@/lib/demo/sample/sampleIds';

const UNTRACKED_SHIFT_ID = `${SAMPLE_USER_IDS.driver}-shift-2`;
const FLAGGED_SHIFT_ID = `${SAMPLE_USER_IDS.driver}-shift-1`;

function addException(shift: Shift): Shift {
  if (shift.id === UNTRACKED_SHIFT_ID) {
    return { ...shift, odometer: EMPTY_ODOMETER, miles: 0 };
  }
  if (shift.id !== FLAGGED_SHIFT_ID || !shift.clock_out) return shift;
  return {
    ...shift,
    clock_out: null,
    flag: 'second_clock_in',
    closure: { reason: 'second_clock_in', closed_at: shift.clock_out },
  };
}

/** Flags the driver's Friday shift, and removes the points of the Thursday shift. */
export function addShiftExceptions({
  shifts,
  points,
}: Required<DocumentLists>): DocumentLists {
  return {
    shifts: shifts.map(addException),
    points: points.filter((batch) => batch.shift_id !== UNTRACKED_SHIFT_ID),
  };
}
