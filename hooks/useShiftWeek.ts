import { useSession } from '@/contexts/sessionContext';
import { queryShiftsBetween } from '@/domain/queries/shiftQueries';
import type { ShiftSummary } from '@/domain/shifts/shiftSummary';
import { DAYS_PER_WEEK, addCalendarDays } from '@/domain/time/calendarDates';
import { toInstant } from '@/domain/time/companyTime';
import type { CalendarDate } from '@/domain/time/types';

import { combineLoadStates } from './combineLoadStates';
import { useData } from './useData';
import { useDataLoadState } from './useDataLoadState';
import { useDocuments } from './useDocuments';
import type { LoadState } from './useLoadState';
import { useShiftSummaries } from './useShiftSummaries';

export interface ShiftWeekResult extends LoadState {
  summaries: ShiftSummary[];
}

/** Returns the company's shifts in one week. It is `ready` once they and their users have loaded. */
export function useShiftWeek(weekStart: CalendarDate): ShiftWeekResult {
  const { companyId } = useSession();
  const timeZone = useData((state) => state.company.timezone);
  const usersState = useDataLoadState();
  const { documents, ...shiftsState } = useDocuments(
    queryShiftsBetween(
      companyId,
      toInstant(weekStart, '00:00', timeZone),
      toInstant(addCalendarDays(weekStart, DAYS_PER_WEEK), '00:00', timeZone)
    )
  );
  const summaries = useShiftSummaries(documents);
  return {
    ...combineLoadStates(shiftsState, usersState),
    summaries,
  };
}
