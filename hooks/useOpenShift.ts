import { findOpenShift } from '@/domain/shifts/shiftTimes';
import type { Shift } from '@/domain/shifts/types';

import { useData } from './useData';

/** Returns the signed-in user's open shift, including one that is not sent yet. */
export function useOpenShift(): Shift | null {
  return useData((state) => findOpenShift(state.shifts, state.user.id));
}
