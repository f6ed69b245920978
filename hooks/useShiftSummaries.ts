import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/contexts/sessionContext';
import { getCurrentOdometer } from '@/domain/shifts/recording';
import {
  type ShiftSummary,
  summarizeShift,
} from '@/domain/shifts/shiftSummary';
import type { Shift } from '@/domain/shifts/types';

import { useData } from './useData';
import { useNow } from './useNow';

/** Returns the live hours and miles of `shifts`, including points that are not sent yet. */
export function useShiftSummaries(shifts: readonly Shift[]): ShiftSummary[] {
  const now = useNow();
  const timeZone = useData((state) => state.company.timezone);
  const localOdometers = useStore(
    useSession().tracker.recordings,
    useShallow((recordings) =>
      shifts.map((shift) => getCurrentOdometer(shift, recordings[shift.id]))
    )
  );
  return shifts.map((shift, index) =>
    summarizeShift(shift, now, timeZone, localOdometers[index])
  );
}

export function useShiftSummary(shift: Shift | null): ShiftSummary | null {
  return useShiftSummaries(shift ? [shift] : [])[0] ?? null;
}
