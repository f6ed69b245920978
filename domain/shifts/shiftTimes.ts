import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import type { Instant } from '@/domain/time/types';

import type {
  LocationPoint,
  Shift,
  ShiftClosure,
  ShiftCorrection,
  ShiftFlag,
} from './types';

export const SHIFT_REMINDER_MS = 12 * HOUR_MS;
/** After this long, location recording stops and the shift is flagged. */
export const MAX_RECORDING_MS = 16 * HOUR_MS;

export function getLastCorrection(shift: Shift): ShiftCorrection | null {
  return shift.corrections?.at(-1) ?? null;
}

function getClockOut(shift: Shift): Instant | null {
  return getLastCorrection(shift)?.clock_out ?? shift.clock_out;
}

/** A clock-out that arrives late cancels the closure when it is the earlier of the two. */
function getEffectiveClosure(shift: Shift): ShiftClosure | null {
  const { closure } = shift;
  const clockOut = getClockOut(shift);
  return closure && (clockOut === null || clockOut > closure.closed_at)
    ? closure
    : null;
}

/** Returns the start of the paid time. */
export function getShiftStart(shift: Shift): Instant {
  return getLastCorrection(shift)?.clock_in ?? shift.clock_in;
}

/** Returns the end of the paid time, or null while `shift` is open. */
export function getShiftEnd(shift: Shift): Instant | null {
  return getEffectiveClosure(shift)?.closed_at ?? getClockOut(shift);
}

/** Returns whether a correction or a closure replaces the phone's times. */
export function hasServerTimes(shift: Shift): boolean {
  return (getLastCorrection(shift) ?? getEffectiveClosure(shift)) !== null;
}

export function isShiftOpen(shift: Shift): boolean {
  return getShiftEnd(shift) === null;
}

/** Returns the latest open shift of `userId`. The server closes any earlier one. */
export function findOpenShift(
  shifts: Record<string, Shift>,
  userId: string
): Shift | null {
  return (
    Object.values(shifts)
      .filter((shift) => shift.user_id === userId && isShiftOpen(shift))
      .sort(compareShifts)
      .at(-1) ?? null
  );
}

/** Orders shifts by `clock_in`, and by `id` when two phones clocked in at one instant. */
export function compareShifts(left: Shift, right: Shift): number {
  return (
    Date.parse(left.clock_in) - Date.parse(right.clock_in) ||
    (left.id < right.id ? -1 : 1)
  );
}

/** An open shift is measured up to `now`. */
export function getShiftDurationMs(shift: Shift, now: Date): number {
  const durationMs =
    new Date(getShiftEnd(shift) ?? now).getTime() -
    Date.parse(getShiftStart(shift));
  return durationMs > 0 ? durationMs : 0;
}

/** Ignores the seconds of both times, so the result agrees with the displayed ones. */
export function getShiftMinutes(shift: Shift, now: Date): number {
  const endMs = new Date(getShiftEnd(shift) ?? now).getTime();
  const startMs = Date.parse(getShiftStart(shift));
  const minutes =
    Math.floor(endMs / MINUTE_MS) - Math.floor(startMs / MINUTE_MS);
  return minutes > 0 ? minutes : 0;
}

export function getShiftFlag(shift: Shift, now: Date): ShiftFlag | null {
  const closure = getEffectiveClosure(shift);
  if (closure) return closure.reason;
  if (getLastCorrection(shift)) return null;
  return getShiftDurationMs(shift, now) >= MAX_RECORDING_MS ? 'too_long' : null;
}

/** Drops the points timed outside `shift` or after its recording limit. */
export function filterShiftPoints(
  shift: Shift,
  points: readonly LocationPoint[]
): LocationPoint[] {
  const end = getShiftEnd(shift);
  const startMs = Date.parse(getShiftStart(shift));
  const endMs = Math.min(
    Date.parse(shift.clock_in) + MAX_RECORDING_MS,
    end ? Date.parse(end) : Infinity,
    // A correction can extend the paid time, but not the recording.
    shift.clock_out ? Date.parse(shift.clock_out) : Infinity
  );
  return points.filter((point) => {
    const timeMs = Date.parse(point.recorded_at);
    return timeMs >= startMs && timeMs <= endMs;
  });
}
