import { getStopSchedule } from '@/domain/bookings/bookingSchedule';
import type { Rental } from '@/domain/bookings/loadRental';
import { createOpenStop, isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop, StopType } from '@/domain/stops/types';

export function replaceStops(
  stops: readonly Stop[],
  ...changedStops: Stop[]
): Stop[] {
  return stops.map(
    (stop) => changedStops.find(({ id }) => id === stop.id) ?? stop
  );
}

function getCartStops(
  { stops }: Rental,
  cartId: string,
  type: StopType
): Stop[] {
  return stops.filter((stop) => stop.cart_id === cartId && stop.type === type);
}

function isStopCanceled(stop: Stop): boolean {
  return stop.status === 'canceled';
}

function replaceId(
  ids: readonly string[],
  oldId: string,
  newId: string
): string[] {
  return [...new Set([...ids.map((id) => (id === oldId ? newId : id)), newId])];
}

/** Returns null unless `cartId` has another stop of the same type that `isEligible`. */
function exchangeStops(
  rental: Rental,
  stop: Stop,
  cartId: string,
  isEligible: (candidate: Stop) => boolean
): Rental | null {
  const otherStop = getCartStops(rental, cartId, stop.type).find(
    (candidate) => candidate.id !== stop.id && isEligible(candidate)
  );
  if (!otherStop) return null;
  return {
    booking: rental.booking,
    stops: replaceStops(
      rental.stops,
      { ...stop, cart_id: cartId },
      {
        ...otherStop,
        cart_id: stop.cart_id,
        status: stop.status === 'canceled' ? 'canceled' : otherStop.status,
      }
    ),
  };
}

/** Points the booking, `dropoff` and its pickup at `cartId`. */
function followDeliveredCart(
  rental: Rental,
  dropoff: Stop,
  cartId: string
): Rental {
  const { booking } = rental;
  const pickups = getCartStops(rental, dropoff.cart_id, 'pickup');
  const pickup =
    pickups.find(isStopUnfinished) ??
    pickups.find(isStopCanceled) ??
    pickups[0];
  const changedStops = [dropoff];
  if (pickup) {
    changedStops.push(
      pickup.status === 'canceled'
        ? createOpenStop({ ...pickup, ...getStopSchedule(booking, 'pickup') })
        : {
            ...(pickup.inspection_id && { collected_cart_id: pickup.cart_id }),
            ...pickup,
          }
    );
  }

  return {
    stops: replaceStops(
      rental.stops,
      ...changedStops.map((stop) => ({ ...stop, cart_id: cartId }))
    ),
    booking: {
      ...booking,
      // A cart that an edit removed is only held, so its pickup can move alone.
      cart_ids: booking.cart_ids.includes(dropoff.cart_id)
        ? replaceId(booking.cart_ids, dropoff.cart_id, cartId)
        : booking.cart_ids,
      // The Check Out can arrive before the Check In.
      uncollected_cart_ids:
        pickup?.status === 'done'
          ? replaceId(booking.uncollected_cart_ids, dropoff.cart_id, cartId)
          : booking.uncollected_cart_ids,
      // The office must be able to find a booking whose cart is out.
      deleted: false,
      revision: booking.revision + 1,
    },
  };
}

/**
 * Returns `rental` adjusted to the fact that `cartId` was handled at `stop`.
 * `uncollected_cart_ids` can gain a cart that another pickup already collected,
 * which `completeStop` then removes.
 */
export function reconcileCarts(
  rental: Rental,
  stop: Stop,
  cartId: string
): Rental {
  if (cartId === stop.cart_id && stop.status !== 'canceled') return rental;
  const exchangedRental = exchangeStops(rental, stop, cartId, isStopUnfinished);
  if (exchangedRental) return exchangedRental;

  const { booking, stops } = rental;
  if (stop.type === 'pickup') {
    const uncollectedCartIds = replaceId(
      booking.uncollected_cart_ids,
      cartId,
      stop.cart_id
    );
    return {
      stops: replaceStops(stops, { ...stop, collected_cart_id: cartId }),
      booking: { ...booking, uncollected_cart_ids: uncollectedCartIds },
    };
  }

  // When two Check Ins name one cart, the planned cart is probably with the
  // guest too, so it keeps its pickup.
  const isRepeatedCart =
    cartId !== stop.cart_id && booking.held_cart_ids.includes(cartId);
  if (isRepeatedCart) return rental;

  // Two canceled drop-offs exchange carts too, so that each cart keeps its pickup.
  const canceledRental =
    isStopCanceled(stop) && exchangeStops(rental, stop, cartId, isStopCanceled);
  return canceledRental
    ? followDeliveredCart(canceledRental, { ...stop, cart_id: cartId }, cartId)
    : followDeliveredCart(rental, stop, cartId);
}
