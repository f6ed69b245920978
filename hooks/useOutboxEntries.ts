import { useStore } from 'zustand';

import { useSession } from '@/contexts/sessionContext';
import type { OutboxEntry } from '@/lib/sync/outboxTypes';

export function useOutboxEntries(): OutboxEntry[] {
  return useStore(useSession().outbox.store, (state) => state.entries);
}
