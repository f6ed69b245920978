import { useStore } from 'zustand';

import { useSession } from '@/contexts/sessionContext';
import { isPendingOnPhone, needsAttention } from '@/lib/uploads/uploadPhases';

import { useUnsentCounts } from './useUnsentCounts';

export interface UploadCounts {
  /** The unsent videos whose file is on this phone. Sign-out discards them. */
  pendingCount: number;
  /** The videos that need the user, plus the refused records. */
  attentionCount: number;
}

export function useUploadCounts(): UploadCounts {
  const { store } = useSession().uploads;
  const { refusedCount } = useUnsentCounts();
  const pendingCount = useStore(
    store,
    ({ items }) => items.filter(isPendingOnPhone).length
  );
  const blockedCount = useStore(
    store,
    ({ items }) => items.filter(needsAttention).length
  );
  return { pendingCount, attentionCount: blockedCount + refusedCount };
}
