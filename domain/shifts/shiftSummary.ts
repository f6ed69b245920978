import { getCompanyDate } from '@/domain/time/companyTime';
import { MINUTE_MS } from '@/domain/time/durations';
import type { CalendarDate, Instant } from '@/domain/time/types';

import { getOdometerMiles } from './mileage';
import {
  getLastCorrection,
  getShiftEnd,
  getShiftFlag,
  getShiftMinutes,
  getShiftStart,
  hasServerTimes,
} from './shiftTimes';
import type { Odometer, Shift, ShiftFlag } from './types';

/** A parked phone still records points, so a gap this long means recording stopped. */
const MAX_POINT_GAP_MS = 30 * MINUTE_MS;

export interface ShiftTotals {
  minutes: number;
  /** Null when the mileage is incomplete and nothing was counted. */
  miles: number | null;
}

export interface ShiftSummary extends ShiftTotals {
  shift: Shift;
  /** The company's date at `start`, to which the whole shift belongs. */
  date: CalendarDate;
  start: Instant;
  end: Instant | null;
  flag: ShiftFlag | null;
  isMileageIncomplete: boolean;
}

function isMileageIncomplete(shift: Shift, odometer: Odometer): boolean {
  const start = getShiftStart(shift);
  const end = getShiftEnd(shift);
  const { first_point_at, last_point_at } = odometer;
  if (!first_point_at || !last_point_at) return end !== null && end > start;
  const longestGapMs = Math.max(
    Date.parse(first_point_at) - Date.parse(start),
    odometer.longest_gap_ms,
    Date.parse(end ?? last_point_at) - Date.parse(last_point_at)
  );
  return (
    odometer.rejected_count > odometer.point_count / 2 ||
    longestGapMs > MAX_POINT_GAP_MS
  );
}

/** The phone's odometer applies until the server has its points or excludes some. */
function selectOdometer(
  shift: Shift,
  localOdometer?: Odometer
): Odometer | undefined {
  if (!localOdometer || !shift.odometer) return localOdometer ?? shift.odometer;
  const lastPointAt = localOdometer.last_point_at ?? '';
  const isLocalNewer = lastPointAt > (shift.odometer.last_point_at ?? '');
  const isPastClockOut =
    shift.clock_out !== null && lastPointAt > shift.clock_out;
  return isLocalNewer && !hasServerTimes(shift) && !isPastClockOut
    ? localOdometer
    : shift.odometer;
}

/** Returns what screens and exports show for `shift` at `now`. */
export function summarizeShift(
  shift: Shift,
  now: Date,
  timeZone: string,
  localOdometer?: Odometer
): ShiftSummary {
  const start = getShiftStart(shift);
  const odometer = selectOdometer(shift, localOdometer);
  const miles = odometer ? getOdometerMiles(odometer) : 0;
  const isIncomplete =
    odometer !== undefined && isMileageIncomplete(shift, odometer);
  return {
    shift,
    date: getCompanyDate(start, timeZone),
    start,
    end: getShiftEnd(shift),
    minutes: getShiftMinutes(shift, now),
    miles: isIncomplete && miles === 0 ? null : miles,
    flag: getShiftFlag(shift, now),
    isMileageIncomplete: isIncomplete,
  };
}

export function sumTotals(summaries: readonly ShiftTotals[]): ShiftTotals {
  const miles = summaries.reduce(
    (sum, summary) => sum + (summary.miles ?? 0),
    0
  );
  const hasUnknownMiles = summaries.some((summary) => summary.miles === null);
  return {
    minutes: summaries.reduce((sum, summary) => sum + summary.minutes, 0),
    miles: hasUnknownMiles && miles === 0 ? null : miles,
  };
}

export type ShiftNote = ShiftFlag | 'open' | 'mileage_incomplete' | 'corrected';

/** Returns the exceptions that payroll should see, the most urgent first. */
export function getShiftNotes({
  shift,
  end,
  flag,
  isMileageIncomplete: isIncomplete,
}: ShiftSummary): ShiftNote[] {
  const notes: (ShiftNote | null)[] = [
    flag,
    end === null ? 'open' : null,
    isIncomplete ? 'mileage_incomplete' : null,
    getLastCorrection(shift) ? 'corrected' : null,
  ];
  return notes.filter((note) => note !== null);
}
