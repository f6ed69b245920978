import { getCompanyDateTime } from '@/domain/time/companyTime';
import { formatCalendarDate } from '@/domain/time/formatDates';
import { formatTimeOfDay } from '@/domain/time/formatTimes';
import type { CalendarDate, Instant } from '@/domain/time/types';

import type { ShiftTotals } from './shiftSummary';

export const MINUTES_PER_HOUR = 60;

/** Returns "2 h 11 min", "8 h" or "45 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "2:11". */
export function formatDurationFigure(totalMinutes: number): string {
  const minutes = String(totalMinutes % MINUTES_PER_HOUR).padStart(2, '0');
  return `${Math.floor(totalMinutes / MINUTES_PER_HOUR)}:${minutes}`;
}

/** Returns "14.2". */
export function formatMilesFigure(miles: number): string {
  return miles.toFixed(1);
}

/** Returns "14.2 mi". */
export function formatMiles(miles: number): string {
  return `${formatMilesFigure(miles)} mi`;
}

/** Returns "2 h 11 min · 14.2 mi", or only the duration when `miles` is unknown. */
export function formatTotals({ minutes, miles }: ShiftTotals): string {
  return miles === null
    ? formatDuration(minutes)
    : `${formatDuration(minutes)} · ${formatMiles(miles)}`;
}

/** Returns "4:05 PM", or "Sun 1:10 AM" when `instant` is not on `referenceDate`. */
export function formatShiftTime(
  instant: Instant,
  referenceDate: CalendarDate,
  timeZone: string
): string {
  const { date, time } = getCompanyDateTime(instant, timeZone);
  return date === referenceDate
    ? formatTimeOfDay(time)
    : `${formatCalendarDate(date, 'weekday')} ${formatTimeOfDay(time)}`;
}
