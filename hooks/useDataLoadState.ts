import { useData } from './useData';
import { type LoadState, useLoadState } from './useLoadState';

/** The load state of `useData`. It stays `ready` once the phone has synced. */
export function useDataLoadState(): LoadState {
  return useLoadState(useData((state) => state.syncedDate !== null));
}
