import { compareCartNumbers } from './compareCartNumbers';
import type { Cart, CartStatus } from './types';

export type FleetStatus = CartStatus | 'retired';

export function getFleetStatus(cart: Cart): FleetStatus {
  return cart.retired ? 'retired' : cart.status;
}

/** Returns the carts with `status`. A null `status` selects every cart that is not retired. */
export function filterCarts(
  carts: readonly Cart[],
  status: FleetStatus | null
): Cart[] {
  return carts.filter((cart) =>
    status ? getFleetStatus(cart) === status : !cart.retired
  );
}

export function sortCarts(carts: readonly Cart[]): Cart[] {
  return [...carts].sort((left, right) =>
    compareCartNumbers(left.number, right.number)
  );
}
