import { compareStopsByWindow } from './routeOrder';
import type { Stop } from './types';

/** Returns the last drop-off of the cart that was completed before `pickup`. */
export function findPrecedingDropoff(
  bookingStops: readonly Stop[],
  pickup: Stop
): Stop | undefined {
  return bookingStops
    .filter(
      ({ type, cart_id, completed_at }) =>
        type === 'dropoff' &&
        cart_id === pickup.cart_id &&
        completed_at !== null &&
        (pickup.completed_at === null || completed_at <= pickup.completed_at)
    )
    .sort(compareStopsByWindow)
    .at(-1);
}
