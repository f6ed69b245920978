import type { Cart } from '@/domain/fleet/types';
import type { CalendarDate } from '@/domain/time/types';

import { compareWindows } from './routeOrder';
import { isStopUnfinished } from './stopStatus';
import type { Stop } from './types';

export type CartWarning = 'awaitingPickup' | 'withOtherGuest';

/**
 * Returns why `cart` is not ready for the drop-off `stop`: the previous guest's
 * pickup is earlier on the same date or overdue, or `stop` is due and the cart
 * is rented with no such pickup.
 */
export function getCartWarning(
  stop: Stop,
  cart: Cart | undefined,
  stops: readonly Stop[],
  today: CalendarDate
): CartWarning | null {
  if (stop.type !== 'dropoff' || !isStopUnfinished(stop)) return null;
  const hasEarlierPickup = stops.some(
    (other) =>
      other.cart_id === stop.cart_id &&
      other.type === 'pickup' &&
      other.booking_id !== stop.booking_id &&
      isStopUnfinished(other) &&
      compareWindows(other, stop) <= 0 &&
      (other.date === stop.date || other.date < today)
  );
  if (hasEarlierPickup) return 'awaitingPickup';
  return cart?.status === 'rented' && stop.date <= today
    ? 'withOtherGuest'
    : null;
}
