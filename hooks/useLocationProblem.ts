import { useStore } from 'zustand';

import { useSession } from '@/contexts/sessionContext';
import type { LocationProblem } from '@/lib/tracking/createLocationController';

/** Returns why the open shift is not being recorded, or null. */
export function useLocationProblem(): LocationProblem | null {
  return useStore(useSession().tracker.locationState, (state) => state.problem);
}
