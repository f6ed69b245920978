import { getStopSchedule } from '@/domain/bookings/bookingSchedule';
import { deriveBookingState } from '@/domain/bookings/deriveBookingState';
import type { Rental } from '@/domain/bookings/loadRental';
import { createBookingStop } from '@/domain/bookings/planBookingStops';
import type { Booking } from '@/domain/bookings/types';
import type { Company } from '@/domain/company/types';
import type { Cart } from '@/domain/fleet/types';
import type { Stop } from '@/domain/stops/types';
import { getCompanyDate } from '@/domain/time/companyTime';
import type { Instant } from '@/domain/time/types';

import { type CartHandover, moveCart } from './moveCart';
import { reconcileCarts, replaceStops } from './reconcileCarts';
import type { Inspection } from './types';

export interface CompletionTarget {
  company: Company;
  stop: Stop;
  booking: Booking;
  /** The booking's stops, `stop` included. The phone passes those it holds. */
  bookingStops: Stop[];
  /** Tells which carts earlier pickups collected. The phone omits it. */
  pickupInspections?: Inspection[];
  /** The cart that was handled, which can differ from the stop's. */
  cart: Cart;
}

export type Completion = Omit<CartHandover, 'type'> &
  Pick<Stop, 'driver_id' | 'completed_by' | 'inspection_id' | 'close_reason'>;

export interface CompletionChanges {
  stops: Stop[];
  carts: Cart[];
  bookings: Booking[];
}

/** The phone holds no stops beyond tomorrow, but each held cart implies a pickup. */
function inferUnloadedPickups({
  booking,
  bookingStops,
}: CompletionTarget): Stop[] {
  const knownCartIds = bookingStops
    .filter((stop) => stop.type === 'pickup')
    .map((stop) => stop.cart_id)
    .concat(booking.uncollected_cart_ids);
  return booking.held_cart_ids
    .filter((cartId) => !knownCartIds.includes(cartId))
    .map((cartId) =>
      createBookingStop(booking, {
        ...getStopSchedule(booking, 'pickup'),
        id: `unloaded/${cartId}`,
        type: 'pickup',
        cart_id: cartId,
      })
    );
}

/** Returns when a pickup collected `cartId` after its last drop-off, or null. */
function findCollectionTime(
  target: CompletionTarget,
  stops: readonly Stop[],
  cartId: string
): Instant | null {
  function getCollectedCartId(pickup: Stop): string | null | undefined {
    if (pickup.id === target.stop.id) return target.cart.id;
    if (pickup.close_reason !== null) return pickup.cart_id;
    return target.pickupInspections?.find(
      ({ id }) => id === pickup.inspection_id
    )?.cart_id;
  }

  function getLastCompletion(
    matchesStop: (stop: Stop) => boolean
  ): Instant | undefined {
    return stops
      .filter(matchesStop)
      .flatMap((stop) => stop.completed_at ?? [])
      .sort()
      .at(-1);
  }

  const deliveredAt = getLastCompletion(
    (stop) => stop.type === 'dropoff' && stop.cart_id === cartId
  );
  const collectedAt = getLastCompletion(
    (stop) => stop.type === 'pickup' && getCollectedCartId(stop) === cartId
  );
  if (!collectedAt) return null;
  return !deliveredAt || collectedAt >= deliveredAt ? collectedAt : null;
}

/**
 * Returns what `completion` does to the cart, given the resulting `rental`. A
 * drop-off can arrive, or be completed, after its pickup. In neither order may
 * the cart stay rented once the booking no longer holds it.
 */
function getHandover(
  target: CompletionTarget,
  { booking, stops }: Rental,
  { completed_at }: Completion
): Pick<CartHandover, 'type' | 'completed_at'> | null {
  const { id: cartId, status_changed_at: changedAt } = target.cart;
  const isHeld = booking.held_cart_ids.includes(cartId);

  if (target.stop.type === 'pickup') {
    const hasLaterDropoff =
      changedAt > completed_at &&
      stops.some(
        (stop) => stop.type === 'dropoff' && stop.completed_at === changedAt
      );
    return {
      type: 'pickup',
      completed_at: hasLaterDropoff && !isHeld ? changedAt : completed_at,
    };
  }

  const collectedAt = findCollectionTime(target, stops, cartId);
  if (!collectedAt) return isHeld ? { type: 'dropoff', completed_at } : null;
  return collectedAt === changedAt
    ? null
    : { type: 'pickup', completed_at: collectedAt };
}

/**
 * Returns the documents that change when `target.stop` is completed. A stop
 * that is already done changes nothing; any other stop becomes done.
 */
export function completeStop(
  target: CompletionTarget,
  completion: Completion
): CompletionChanges {
  const { stop, cart, booking, bookingStops } = target;
  if (stop.status === 'done') return { stops: [], carts: [], bookings: [] };

  const { lat, lng, ...stopFields } = completion;
  const previousStops = [...bookingStops, ...inferUnloadedPickups(target)];
  const rental = reconcileCarts(
    { booking, stops: previousStops },
    stop,
    cart.id
  );
  const stops = rental.stops.map((other): Stop =>
    other.id === stop.id
      ? { ...other, ...stopFields, status: 'done', blocked_reason: null }
      : other
  );
  const uncollectedCartIds = rental.booking.uncollected_cart_ids.filter(
    (cartId) => !findCollectionTime(target, stops, cartId)
  );
  const nextBooking = deriveBookingState(
    { ...rental.booking, uncollected_cart_ids: uncollectedCartIds },
    stops
  );
  const date = getCompanyDate(completion.completed_at, target.company.timezone);
  if (stop.type === 'dropoff' && date < booking.start_date) {
    nextBooking.early_dropoff_dates = {
      ...booking.early_dropoff_dates,
      [cart.id]: date,
    };
  }
  const handover = getHandover(
    target,
    { booking: nextBooking, stops },
    completion
  );
  const movedCart = handover
    ? moveCart(cart, { ...handover, lat, lng }, target)
    : cart;

  return {
    stops: replaceStops(bookingStops, ...stops).filter(
      (other) => !bookingStops.includes(other)
    ),
    carts: movedCart === cart ? [] : [movedCart],
    bookings: [nextBooking],
  };
}
