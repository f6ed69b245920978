import { useData } from './useData';
import { useIsConnected } from './useIsConnected';

/** Returns whether the phone has synced data and no connection to update it. */
export function useIsDataStale(): boolean {
  const hasSynced = useData((state) => state.syncedDate !== null);
  const isConnected = useIsConnected();
  return hasSynced && !isConnected;
}
