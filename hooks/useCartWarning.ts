import {
  type CartWarning,
  getCartWarning,
} from '@/domain/stops/getCartWarning';
import type { Stop } from '@/domain/stops/types';
import { groupByKeys } from '@/domain/utils/groupByKeys';

import { useData } from './useData';

type StopsById = Record<string, Stop>;

// Every visible stop runs its selector on each store update, so they share an index.
const cartIndexes = new WeakMap<StopsById, Map<string, Stop[]>>();

function listCartStops(stops: StopsById, cartId: string): Stop[] {
  const stopsByCartId =
    cartIndexes.get(stops) ??
    groupByKeys(Object.values(stops), (stop) => [stop.cart_id]);
  cartIndexes.set(stops, stopsByCartId);
  return stopsByCartId.get(cartId) ?? [];
}

export function useCartWarning(stop: Stop): CartWarning | null {
  return useData((data) =>
    getCartWarning(
      stop,
      data.carts[stop.cart_id],
      listCartStops(data.stops, stop.cart_id),
      data.today
    )
  );
}
