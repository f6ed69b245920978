import { useStore } from 'zustand';

import { useSession } from '@/contexts/sessionContext';

/** Returns the current time, and renders again every minute. */
export function useNow(): Date {
  return useStore(useSession().time, (state) => state.now);
}
