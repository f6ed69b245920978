import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import type { CalendarDate } from './types';

export const DAYS_PER_WEEK = 7;

/** Returns the start of `date` in the device's time zone, for date-fns and pickers. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

/** Reads the local date fields of `localDate`; the inverse of `toLocalDate`. */
export function toCalendarDate(localDate: Date): CalendarDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number
): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(date), dayCount));
}

/** Returns `endDate` minus `startDate`, so 0 for the same date. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate
): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/** Returns the Sunday on or before `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return toCalendarDate(startOfWeek(toLocalDate(date)));
}
