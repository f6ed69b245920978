import { useStore } from 'zustand';

import { useSession } from '@/contexts/sessionContext';

export function useIsConnected(): boolean {
  return useStore(
    useSession().services.deviceStatus,
    (status) => status.isConnected
  );
}
