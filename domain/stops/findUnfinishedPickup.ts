import { isStopUnfinished } from './stopStatus';
import type { Stop } from './types';

export function findUnfinishedPickup(
  stops: readonly Stop[],
  cartId: string
): Stop | undefined {
  return stops.find(
    (stop) =>
      stop.type === 'pickup' &&
      stop.cart_id === cartId &&
      isStopUnfinished(stop)
  );
}
