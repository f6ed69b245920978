import { type InferType, object, string } from 'yup';

import { getCompanyDateTime, toInstant } from '@/domain/time/companyTime';
import { DAY_MS } from '@/domain/time/durations';
import type { CalendarDate, Instant, TimeOfDay } from '@/domain/time/types';
import { MAX_NOTE_LENGTH } from '@/domain/validation/limits';

import type { ShiftCorrection } from './types';

export type ShiftTimes = Pick<ShiftCorrection, 'clock_in' | 'clock_out'>;
export type ShiftTimesError =
  'ends_before_start' | 'ends_in_future' | 'over_one_day';

/** The messages are keys of `timesheets.errors`. */
export const correctionReasonSchema = string()
  .trim()
  .required('reason_required')
  .max(MAX_NOTE_LENGTH, 'reason_too_long');

export const correctionFormSchema = object({
  start_time: string().required(),
  end_date: string().required(),
  end_time: string().required(),
  reason: correctionReasonSchema,
});

export type CorrectionFormValues = InferType<typeof correctionFormSchema>;

/** Equal times are valid: they void a shift that was started by mistake. */
export function findShiftTimesError(
  { clock_in, clock_out }: ShiftTimes,
  now: Date
): ShiftTimesError | null {
  if (clock_out < clock_in) return 'ends_before_start';
  if (clock_out > now.toISOString()) return 'ends_in_future';
  return Date.parse(clock_out) - Date.parse(clock_in) > DAY_MS
    ? 'over_one_day'
    : null;
}

export function createCorrectionFormValues(
  times: ShiftTimes,
  timeZone: string
): CorrectionFormValues {
  const end = getCompanyDateTime(times.clock_out, timeZone);
  return {
    start_time: getCompanyDateTime(times.clock_in, timeZone).time,
    end_date: end.date,
    end_time: end.time,
    reason: '',
  };
}

/**
 * An unchanged field keeps its instant from `currentTimes`, which has seconds
 * and is unambiguous in the hour that daylight saving time repeats.
 */
export function getCorrectedTimes(
  values: Omit<CorrectionFormValues, 'reason'>,
  currentTimes: ShiftTimes,
  timeZone: string
): ShiftTimes {
  function resolveInstant(
    currentInstant: Instant,
    time: TimeOfDay,
    date?: CalendarDate
  ): Instant {
    const current = getCompanyDateTime(currentInstant, timeZone);
    const isUnchanged =
      time === current.time && (date ?? current.date) === current.date;
    return isUnchanged
      ? currentInstant
      : toInstant(date ?? current.date, time, timeZone);
  }

  const clock_in = resolveInstant(currentTimes.clock_in, values.start_time);
  const start = getCompanyDateTime(clock_in, timeZone);
  const isVoided =
    values.end_date === start.date && values.end_time === start.time;
  return {
    clock_in,
    clock_out: isVoided
      ? clock_in
      : resolveInstant(
          currentTimes.clock_out,
          values.end_time,
          values.end_date
        ),
  };
}
