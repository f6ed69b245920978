import { useSession } from '@/contexts/sessionContext';
import { createCompanyQuery, createIdQuery } from '@/domain/database/query';
import type { ShiftSummary } from '@/domain/shifts/shiftSummary';

import { useData } from './useData';
import { useDocuments } from './useDocuments';
import type { LoadState } from './useLoadState';
import { useShiftSummary } from './useShiftSummaries';

export interface ShiftResult extends LoadState {
  summary: ShiftSummary | null;
}

/** Returns one shift from the phone, or from the server when it is outside the synced range. */
export function useShift(shiftId: string): ShiftResult {
  const { companyId, userId } = useSession();
  const isDriver = useData((state) => state.user.role === 'driver');
  const localShift = useData((state) => state.shifts[shiftId]);
  const { documents, ...loadState } = useDocuments(
    // Security rules allow a driver's query only when it filters on `user_id`.
    isDriver
      ? createCompanyQuery('shifts', companyId, [
          ['user_id', '==', userId],
          ['id', '==', shiftId],
        ])
      : createIdQuery('shifts', companyId, shiftId)
  );
  const summary = useShiftSummary(localShift ?? documents[0] ?? null);
  return { ...loadState, summary };
}
