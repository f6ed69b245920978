import type { Booking } from '@/domain/bookings/types';
import type { Company } from '@/domain/company/types';
import type { Cart } from '@/domain/fleet/types';
import type { StopType } from '@/domain/stops/types';
import type { Instant } from '@/domain/time/types';

export interface CartHandover {
  type: StopType;
  completed_at: Instant;
  /** The phone's fix, when there is one. */
  lat: number | null;
  lng: number | null;
}

/** Returns `cart` after `handover`, or the same object when its status is newer. */
export function moveCart(
  cart: Cart,
  handover: CartHandover,
  { booking, company }: { booking: Booking; company: Company }
): Cart {
  if (cart.status_changed_at > handover.completed_at) return cart;

  const isPickup = handover.type === 'pickup';
  const yard = { lat: company.yard_lat, lng: company.yard_lng };
  const position = (
    isPickup ? [yard, handover, booking] : [handover, booking]
  ).find(({ lat, lng }) => lat !== null && lng !== null);
  // Only the office returns a cart to service.
  const statusAfterPickup =
    cart.status === 'maintenance' ? 'maintenance' : 'available';
  return {
    ...cart,
    status: isPickup ? statusAfterPickup : 'rented',
    status_changed_at: handover.completed_at,
    ...(position && {
      last_lat: position.lat,
      last_lng: position.lng,
      last_seen_at: handover.completed_at,
    }),
  };
}
