import { getCompanyDateTime } from './companyTime';
import type { Instant, TimeOfDay } from './types';

function getDayPeriod(time: TimeOfDay): 'AM' | 'PM' {
  return time < '12:00' ? 'AM' : 'PM';
}

function formatDigits(time: TimeOfDay, showsMinutes: boolean): string {
  const hour = Number(time.slice(0, 2)) % 12 || 12;
  return showsMinutes ? `${hour}:${time.slice(3)}` : `${hour}`;
}

/** Returns "9:38 AM". */
export function formatTimeOfDay(time: TimeOfDay): string {
  return `${formatDigits(time, true)} ${getDayPeriod(time)}`;
}

/** Returns the time that `instant` has in `timeZone`, as "9:38 AM". */
export function formatInstantTime(instant: Instant, timeZone: string): string {
  return formatTimeOfDay(getCompanyDateTime(instant, timeZone).time);
}

/**
 * Returns "10:00–11:00 AM" or "11:00 AM–12:00 PM". The `compact` style omits
 * the minutes of a window on whole hours: "1–3 PM".
 */
export function formatWindow(
  start: TimeOfDay,
  end: TimeOfDay,
  style: 'full' | 'compact' = 'full'
): string {
  const showsMinutes =
    style === 'full' || !start.endsWith(':00') || !end.endsWith(':00');
  const startPeriod =
    getDayPeriod(start) === getDayPeriod(end) ? '' : ` ${getDayPeriod(start)}`;
  return `${formatDigits(start, showsMinutes)}${startPeriod}–${formatDigits(end, showsMinutes)} ${getDayPeriod(end)}`;
}
