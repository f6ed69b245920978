import {
  MINUTES_PER_HOUR,
  formatMilesFigure,
} from '@/domain/shifts/formatShifts';
import { type ShiftSummary, getShiftNotes } from '@/domain/shifts/shiftSummary';
import { getLastCorrection, hasServerTimes } from '@/domain/shifts/shiftTimes';
import type { Timesheet } from '@/domain/shifts/timesheets';
import { getCompanyDateTime } from '@/domain/time/companyTime';
import type { Instant } from '@/domain/time/types';
import type { User } from '@/domain/users/types';
import { formatCsv } from '@/lib/utils/formatCsv';
import { t } from '@/translation';

function buildRow(
  user: User,
  summary: ShiftSummary,
  timeZone: string
): Record<string, string> {
  const { shift, date, start, end, minutes, miles } = summary;
  const correction = getLastCorrection(shift);

  function formatInstant(instant: Instant | null): string {
    if (!instant) return '';
    const local = getCompanyDateTime(instant, timeZone);
    return `${local.date} ${local.time}`;
  }

  return {
    [t('timesheets.csv.driver')]: user.full_name,
    [t('timesheets.csv.email')]: user.email,
    [t('timesheets.csv.date')]: date,
    [t('timesheets.csv.clockIn')]: formatInstant(start),
    [t('timesheets.csv.clockOut')]: formatInstant(end),
    // An open shift has no payable hours yet.
    [t('timesheets.csv.hours')]: end
      ? (minutes / MINUTES_PER_HOUR).toFixed(2)
      : '',
    [t('timesheets.csv.minutes')]: end ? String(minutes) : '',
    [t('timesheets.csv.miles')]: miles === null ? '' : formatMilesFigure(miles),
    [t('timesheets.csv.notes')]: getShiftNotes(summary)
      .map((note) => t(`clock.notes.${note}`))
      .join('; '),
    [t('timesheets.csv.originalClockIn')]: hasServerTimes(shift)
      ? formatInstant(shift.clock_in)
      : '',
    [t('timesheets.csv.originalClockOut')]: hasServerTimes(shift)
      ? formatInstant(shift.clock_out)
      : '',
    [t('timesheets.csv.correctedBy')]: correction?.corrected_by_name ?? '',
    [t('timesheets.csv.reason')]: correction?.reason ?? '',
  };
}

/** Returns one row per shift, with times in `timeZone`. */
export function buildTimesheetCsv(
  timesheets: readonly Timesheet[],
  timeZone: string
): string {
  const rows = timesheets.flatMap(({ user, summaries }) =>
    summaries.map((summary) => buildRow(user, summary, timeZone))
  );
  return formatCsv(rows);
}
