import { type InferType, object, string } from 'yup';

import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { idSchema } from '@/domain/database/idSchema';
import { queryUserShiftsBetween } from '@/domain/queries/shiftQueries';
import {
  type CommandContext,
  NOT_FOUND,
  type NotFound,
  defineCommand,
} from '@/domain/server/defineCommand';
import type { DatabaseReader } from '@/domain/services/database';
import {
  type ShiftTimes,
  type ShiftTimesError,
  correctionReasonSchema,
  findShiftTimesError,
} from '@/domain/shifts/corrections';
import {
  getLastCorrection,
  getShiftEnd,
  getShiftStart,
} from '@/domain/shifts/shiftTimes';
import type { Shift } from '@/domain/shifts/types';
import { writeShift } from '@/domain/shifts/writeShift';
import { getCompanyDate } from '@/domain/time/companyTime';
import { DAY_MS } from '@/domain/time/durations';
import { OFFICE_ROLES } from '@/domain/users/types';

const OVERLAP_SEARCH_MS = 7 * DAY_MS;

const instantSchema = string()
  .required()
  .test('instant', (value) => new Date(value).toJSON() === value);

const schema = object({
  shift_id: idSchema,
  clock_in: instantSchema,
  clock_out: instantSchema,
  reason: correctionReasonSchema,
});

type CorrectShiftResult =
  | { ok: true }
  | {
      ok: false;
      code: ShiftTimesError | 'start_date_changed' | 'shift_overlap';
    }
  | NotFound;

async function hasOverlappingShift(
  reader: DatabaseReader,
  shift: Shift,
  times: ShiftTimes
): Promise<boolean> {
  const startMs = Date.parse(times.clock_in);
  const endMs = Date.parse(times.clock_out);
  const nearbyShifts = await reader.query(
    queryUserShiftsBetween(
      shift.company_id,
      shift.user_id,
      new Date(startMs - OVERLAP_SEARCH_MS).toISOString(),
      new Date(endMs + OVERLAP_SEARCH_MS).toISOString()
    )
  );
  return nearbyShifts.some((other) => {
    const otherStartMs = Date.parse(getShiftStart(other));
    const otherEndMs = Date.parse(getShiftEnd(other) ?? times.clock_out);
    return (
      other.id !== shift.id &&
      Math.max(startMs, otherStartMs) < Math.min(endMs, otherEndMs)
    );
  });
}

/** Sets the paid times of a shift, closing it. The phone's times stay as they are. */
export async function correctShift(
  { database, clock, caller, company }: CommandContext,
  { shift_id, reason, ...times }: InferType<typeof schema>
): Promise<CorrectShiftResult> {
  const now = clock.getNow();
  const timesError = findShiftTimesError(times, now);
  if (timesError) return { ok: false, code: timesError };

  return database.runTransaction<CorrectShiftResult>(async (transaction) => {
    const shift = await getCompanyDocument(
      transaction,
      company.id,
      'shifts',
      shift_id
    );
    if (!shift) return NOT_FOUND;

    if (
      getLastCorrection(shift)?.reason === reason &&
      getShiftStart(shift) === times.clock_in &&
      getShiftEnd(shift) === times.clock_out &&
      !shift.closure
    ) {
      return { ok: true };
    }
    // Timesheets find a shift by the phone's `clock_in`.
    if (
      getCompanyDate(times.clock_in, company.timezone) !==
      getCompanyDate(shift.clock_in, company.timezone)
    ) {
      return { ok: false, code: 'start_date_changed' };
    }
    if (await hasOverlappingShift(transaction, shift, times)) {
      return { ok: false, code: 'shift_overlap' };
    }

    const correction = {
      ...times,
      reason,
      corrected_by: caller.id,
      corrected_by_name: caller.full_name,
      corrected_at: now.toISOString(),
    };
    await writeShift(
      transaction,
      {
        ...shift,
        closure: null,
        corrections: [...(shift.corrections ?? []), correction],
      },
      now
    );
    return { ok: true };
  });
}

export const correctShiftCommand = defineCommand({
  roles: OFFICE_ROLES,
  schema,
  handler: correctShift,
});
