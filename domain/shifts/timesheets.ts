import { isActiveDriver } from '@/domain/dispatch/assignment';
import { DAYS_PER_WEEK, addCalendarDays } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';
import type { User } from '@/domain/users/types';

import {
  type ShiftNote,
  type ShiftSummary,
  type ShiftTotals,
  getShiftNotes,
  sumTotals,
} from './shiftSummary';
import { compareShifts } from './shiftTimes';

export interface TimesheetDay {
  date: CalendarDate;
  minutes: number;
  hasOpenShift: boolean;
  hasFlaggedShift: boolean;
}

/** One member's week. */
export interface Timesheet extends ShiftTotals {
  user: User;
  /** Oldest first. */
  summaries: ShiftSummary[];
  days: TimesheetDay[];
  notes: ShiftNote[];
}

function buildDay(
  date: CalendarDate,
  weekSummaries: ShiftSummary[]
): TimesheetDay {
  const summaries = weekSummaries.filter((summary) => summary.date === date);
  return {
    date,
    minutes: sumTotals(summaries).minutes,
    hasOpenShift: summaries.some(({ end }) => end === null),
    hasFlaggedShift: summaries.some(({ flag }) => flag !== null),
  };
}

/** `weekSummaries` holds the shifts of the week that starts on `weekStart`, of any user. */
export function buildTimesheet(
  user: User,
  weekSummaries: readonly ShiftSummary[],
  weekStart: CalendarDate
): Timesheet {
  const summaries = weekSummaries
    .filter(({ shift }) => shift.user_id === user.id)
    .sort((left, right) => compareShifts(left.shift, right.shift));
  return {
    ...sumTotals(summaries),
    user,
    summaries,
    days: Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
      buildDay(addCalendarDays(weekStart, index), summaries)
    ),
    notes: [...new Set(summaries.flatMap(getShiftNotes))],
  };
}

function needsReview({ days }: Timesheet): boolean {
  return days.some((day) => day.hasFlaggedShift);
}

/**
 * Returns a timesheet for each active driver, and for any former driver who
 * worked that week. Those with a flagged shift come first.
 */
export function buildTimesheets(
  users: readonly User[],
  weekSummaries: readonly ShiftSummary[],
  weekStart: CalendarDate
): Timesheet[] {
  return users
    .map((user) => buildTimesheet(user, weekSummaries, weekStart))
    .filter(
      ({ user, summaries }) => summaries.length > 0 || isActiveDriver(user)
    )
    .sort(
      (left, right) =>
        Number(needsReview(right)) - Number(needsReview(left)) ||
        left.user.full_name.localeCompare(right.user.full_name)
    );
}
