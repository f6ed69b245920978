import { formatTotals } from '@/domain/shifts/formatShifts';
import { type ShiftSummary, sumTotals } from '@/domain/shifts/shiftSummary';
import { groupShiftsByWeek } from '@/domain/shifts/shiftWeeks';
import { getWeekStart } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';

import { formatWeekTitle } from './formatShiftText';

export type HistoryRow =
  | { kind: 'week'; key: string; title: string; caption: string | undefined }
  | { kind: 'shift'; key: string; summary: ShiftSummary };

/** `isComplete` is false while the server has shifts older than those in `summaries`. */
export function buildHistoryRows(
  summaries: readonly ShiftSummary[],
  isComplete: boolean,
  today: CalendarDate
): HistoryRow[] {
  const weeks = groupShiftsByWeek(summaries);
  return weeks.flatMap((week): HistoryRow[] => {
    // A page can end mid-week. The current week is always in the synced range.
    const hasAllShifts =
      isComplete ||
      week !== weeks.at(-1) ||
      week.weekStart === getWeekStart(today);
    // The card above the list shows the open shift.
    const listedSummaries = week.summaries.filter(
      ({ end }) => end !== null || week.summaries.length === 1
    );
    return [
      {
        kind: 'week',
        key: week.weekStart,
        title: formatWeekTitle(week.weekStart, today),
        caption: hasAllShifts
          ? formatTotals(sumTotals(week.summaries))
          : undefined,
      },
      ...listedSummaries.map((summary): HistoryRow => ({
        kind: 'shift',
        key: summary.shift.id,
        summary,
      })),
    ];
  });
}
