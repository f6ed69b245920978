import { useSession } from '@/contexts/sessionContext';
import { indexById } from '@/domain/database/mergeDocuments';
import { queryUserShifts } from '@/domain/queries/shiftQueries';
import type { ShiftSummary } from '@/domain/shifts/shiftSummary';

import { useData } from './useData';
import type { LoadState } from './useLoadState';
import { usePagedDocuments } from './usePagedDocuments';
import { useShiftSummaries } from './useShiftSummaries';

export const SHIFT_PAGE_SIZE = 30;

export interface ShiftHistory extends LoadState {
  summaries: ShiftSummary[];
  /** The server has no shift older than those in `summaries`. */
  isComplete: boolean;
  loadNextPage: () => void;
}

/** Returns the user's shifts: those on the phone, and the loaded pages of older ones. */
export function useShiftHistory(): ShiftHistory {
  const { companyId, userId } = useSession();
  const localShifts = useData((state) => state.shifts);
  const { documents, hasNextPage, ...paging } = usePagedDocuments(
    queryUserShifts(companyId, userId),
    SHIFT_PAGE_SIZE
  );
  const summaries = useShiftSummaries(
    Object.values({ ...indexById(documents), ...localShifts })
  );
  return {
    ...paging,
    summaries,
    isComplete: paging.status === 'ready' && !hasNextPage,
  };
}
