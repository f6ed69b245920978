import { useStore } from 'zustand';

import { useSession } from '@/contexts/sessionContext';
import type { UploadItem } from '@/lib/uploads/types';

export function useUploadItems(): UploadItem[] {
  return useStore(useSession().uploads.store, (state) => state.items);
}
