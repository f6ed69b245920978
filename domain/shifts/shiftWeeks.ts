import { getWeekStart } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';

import type { ShiftSummary } from './shiftSummary';
import { compareShifts } from './shiftTimes';

export interface ShiftWeek {
  weekStart: CalendarDate;
  summaries: ShiftSummary[];
}

/** Returns the weeks that have shifts. Weeks and shifts are newest first. */
export function groupShiftsByWeek(
  summaries: readonly ShiftSummary[]
): ShiftWeek[] {
  const weeks: ShiftWeek[] = [];
  for (const summary of [...summaries].sort((left, right) =>
    compareShifts(right.shift, left.shift)
  )) {
    const weekStart = getWeekStart(summary.date);
    const lastWeek = weeks.at(-1);
    if (lastWeek?.weekStart === weekStart) lastWeek.summaries.push(summary);
    else weeks.push({ weekStart, summaries: [summary] });
  }
  return weeks;
}
