import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/contexts/sessionContext';
import type { DataState } from '@/lib/stores/createDataStore';

/** Selects from the phone's data. Results are compared one level deep. */
export function useData<T>(selector: (state: DataState) => T): T {
  const reuseIfEqual = useShallow((value: T) => value);
  return useStore(useSession().data, (state) => {
    const value = selector(state);
    // A collection keeps its identity until it changes, and is slow to compare.
    const isStateField = Object.values(state).includes(value);
    return isStateField ? value : reuseIfEqual(value);
  });
}
