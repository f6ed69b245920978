import type { CalendarDate } from '@/domain/time/types';

import { compareWindows } from './routeOrder';
import { isStopUnfinished } from './stopStatus';
import type { Stop } from './types';

/**
 * Returns whether `stop` is a drop-off whose cart is still with the previous
 * guest, because that pickup is earlier on the same date or overdue.
 */
export function isAwaitingPickup(
  stop: Stop,
  stops: readonly Stop[],
  today: CalendarDate
): boolean {
  if (stop.type !== 'dropoff' || !isStopUnfinished(stop)) return false;
  return stops.some(
    (other) =>
      other.cart_id === stop.cart_id &&
      other.type === 'pickup' &&
      other.booking_id !== stop.booking_id &&
      isStopUnfinished(other) &&
      compareWindows(other, stop) <= 0 &&
      (other.date === stop.date || other.date < today)
  );
}
