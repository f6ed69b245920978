import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSession } from '@/contexts/sessionContext';
import {
  groupPendingEntries,
  groupRefusedEntries,
} from '@/lib/sync/groupUnsentEntries';

export interface UnsentCounts {
  /** The user's own actions that wait to be sent. */
  pendingCount: number;
  /** The number of cards in `RefusedRecordList`. */
  refusedCount: number;
}

export function useUnsentCounts(): UnsentCounts {
  return useStore(
    useSession().outbox.store,
    useShallow(({ entries }) => ({
      pendingCount: groupPendingEntries(entries).filter(
        (group) => group.kind !== 'background'
      ).length,
      refusedCount: groupRefusedEntries(entries).length,
    }))
  );
}
