import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { TimeOfDay } from './types';

export interface TimeWindow {
  start: TimeOfDay;
  end: TimeOfDay;
}

const DEFAULT_WINDOW_HOURS = 2;
const LAST_WINDOW: TimeWindow = { start: '22:00', end: '23:59' };
/** A day without a daylight saving change, so it has every time of day. */
const REFERENCE_DATE = '2024-01-10';

/** Returns a date whose local time is `time`, for date-fns and pickers. */
export function toLocalTime(time: TimeOfDay): Date {
  return parseISO(`${REFERENCE_DATE}T${time}`);
}

export function toTimeOfDay(localTime: Date): TimeOfDay {
  return lightFormat(localTime, 'HH:mm');
}

/** Returns a window of the default length from `start`, or the day's last one. */
export function createWindowFrom(start: TimeOfDay): TimeWindow {
  if (start >= LAST_WINDOW.start) return LAST_WINDOW;
  return {
    start,
    end: toTimeOfDay(addHours(toLocalTime(start), DEFAULT_WINDOW_HOURS)),
  };
}
