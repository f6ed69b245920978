import { useStore } from 'zustand';

import { useSession } from '@/contexts/sessionContext';
import { queryShiftPoints } from '@/domain/queries/shiftQueries';
import { getBatchPoints } from '@/domain/shifts/getBatchPoints';
import { getDrivenPath } from '@/domain/shifts/mileage';
import type { LocationPoint, Shift } from '@/domain/shifts/types';

import { useDocuments } from './useDocuments';
import type { LoadState } from './useLoadState';
import { useOutboxEntries } from './useOutboxEntries';

export interface ShiftPathResult extends LoadState {
  path: LocationPoint[];
}

/** Returns the path driven during `shift`, including points that are not sent yet. */
export function useShiftPath(shift: Shift): ShiftPathResult {
  const { documents, ...loadState } = useDocuments(
    queryShiftPoints(shift.company_id, shift.user_id, shift.id)
  );
  const outboxBatches = useOutboxEntries().flatMap(({ record }) =>
    record.kind === 'points' && record.batch.shift_id === shift.id
      ? [record.batch]
      : []
  );
  const recording = useStore(
    useSession().tracker.recordings,
    (recordings) => recordings[shift.id]
  );
  const batches = [
    ...documents,
    ...outboxBatches,
    {
      points: recording?.pendingPoints ?? [],
      takeover_at: recording?.takeoverAt,
    },
  ];
  return { ...loadState, path: getDrivenPath(getBatchPoints(shift, batches)) };
}
