import { createAlert } from '@/domain/alerts/createAlert';
import type { Alert } from '@/domain/alerts/types';
import { queryShiftPoints } from '@/domain/queries/shiftQueries';
import type { DatabaseReader, Transaction } from '@/domain/services/database';

import { getBatchPoints } from './getBatchPoints';
import { calculateOdometer, getOdometerMiles } from './mileage';
import {
  getLastCorrection,
  getShiftFlag,
  getShiftMinutes,
  isShiftOpen,
} from './shiftTimes';
import type { Odometer, Shift, ShiftFlag } from './types';

type ShiftStatus = Required<Pick<Shift, 'open' | 'minutes' | 'flag'>>;

function deriveStatus(shift: Shift, now: Date): ShiftStatus {
  const open = isShiftOpen(shift);
  return {
    open,
    minutes: open ? 0 : getShiftMinutes(shift, now),
    flag: getShiftFlag(shift, now),
  };
}

/** Returns whether the server-only fields of `shift` disagree with its times. */
export function isShiftOutdated(shift: Shift, now: Date): boolean {
  const { open, minutes, flag } = deriveStatus(shift, now);
  const countsPointAfterClockOut =
    shift.clock_out !== null &&
    (shift.odometer?.last_point_at ?? '') > shift.clock_out;
  return (
    shift.open !== open ||
    shift.minutes !== minutes ||
    shift.flag !== flag ||
    countsPointAfterClockOut
  );
}

/** Calculates the odometer from every stored batch of `shift`. */
export async function recalculateOdometer(
  reader: DatabaseReader,
  shift: Shift
): Promise<Odometer> {
  const batches = await reader.query(
    queryShiftPoints(shift.company_id, shift.user_id, shift.id)
  );
  return calculateOdometer(getBatchPoints(shift, batches));
}

function createFlagAlert(shift: Shift, reason: ShiftFlag, now: Date): Alert {
  return createAlert(
    shift,
    { kind: 'shift_flagged', shift_id: shift.id, reason },
    now.toISOString()
  );
}

/** Raises the alert when `flag` is new, and resolves it when the flag is removed. */
async function updateFlagAlert(
  transaction: Transaction,
  shift: Shift,
  flag: ShiftFlag | null,
  now: Date
): Promise<void> {
  if (flag && flag !== shift.flag) {
    transaction.set('alerts', createFlagAlert(shift, flag, now));
  }
  if (flag || !shift.flag) return;

  const alert = await transaction.get(
    'alerts',
    createFlagAlert(shift, shift.flag, now).id
  );
  if (alert?.resolved_at === null) {
    transaction.update('alerts', alert.id, {
      resolved_at: now.toISOString(),
      resolved_by: getLastCorrection(shift)?.corrected_by ?? shift.user_id,
    });
  }
}

/** Stores `shift` with the hours, miles, flag and alert that follow from its times. */
export async function writeShift(
  transaction: Transaction,
  shift: Shift,
  now: Date
): Promise<void> {
  const status = deriveStatus(shift, now);
  const odometer = await recalculateOdometer(transaction, shift);
  await updateFlagAlert(transaction, shift, status.flag, now);
  transaction.set('shifts', {
    ...shift,
    ...status,
    odometer,
    miles: getOdometerMiles(odometer),
  });
}
