import type { CalendarDate, Instant, TimeOfDay } from './types';

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the date and time that `instant` has in `timeZone`. */
export function getCompanyDateTime(
  instant: Date | Instant,
  timeZone: string
): { date: CalendarDate; time: TimeOfDay } {
  const [month, day, year, hour, minute] = getFormatter(timeZone)
    .format(new Date(instant))
    .split(/\D+/);
  return {
    date: `${year}-${month}-${day}`,
    // Hermes on Android maps `h23` to ICU's `kk` pattern, whose hours are 1 to 24.
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
}

export function getCompanyDate(
  instant: Date | Instant,
  timeZone: string
): CalendarDate {
  return getCompanyDateTime(instant, timeZone).date;
}

/** Returns the instant at which clocks in `timeZone` show `date` and `time`. */
export function toInstant(
  date: CalendarDate,
  time: TimeOfDay,
  timeZone: string
): Instant {
  function getOffsetMs(epochMs: number): number {
    const local = getCompanyDateTime(new Date(epochMs), timeZone);
    return Date.parse(`${local.date}T${local.time}:00Z`) - epochMs;
  }

  // The second lookup corrects the offset near a daylight saving change.
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimateMs)).toISOString();
}
