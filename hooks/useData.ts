import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/contexts/sessionContext';
import type { DataState } from '@/lib/stores/createDataStore';

/** Selects from the phone's data. Results are compared one level deep. */
export function useData<T>(selector: (state: DataState) => T): T {
  return useStore(useSession().data, useShallow(selector));
}
