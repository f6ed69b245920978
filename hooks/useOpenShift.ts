import type { Shift } from '@/domain/shifts/types';

import { useData } from './useData';

export function useOpenShift(): Shift | null {
  return useData(
    (state) =>
      Object.values(state.shifts).find(
        (shift) =>
          shift.user_id === state.user.id &&
          shift.clock_out === null &&
          shift.open !== false
      ) ?? null
  );
}
