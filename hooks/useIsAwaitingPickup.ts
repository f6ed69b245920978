import { isAwaitingPickup } from '@/domain/stops/isAwaitingPickup';
import type { Stop } from '@/domain/stops/types';

import { useData } from './useData';

export function useIsAwaitingPickup(stop: Stop): boolean {
  return useData((data) =>
    isAwaitingPickup(stop, Object.values(data.stops), data.today)
  );
}
