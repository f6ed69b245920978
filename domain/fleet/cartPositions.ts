import { getDistanceM } from '@/domain/geo/distance';
import type { Coordinates } from '@/domain/geo/types';

import { filterCarts } from './fleetStatus';
import { CART_STATUSES, type Cart, type CartStatus } from './types';

/** Pins closer than this cover each other at street zoom. */
const GROUP_RADIUS_M = 15;

export interface CartGroup extends Coordinates {
  /** The id of its first cart. */
  id: string;
  carts: [Cart, ...Cart[]];
}

export function getCartPosition({
  last_lat: lat,
  last_lng: lng,
}: Cart): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** Groups the carts that share a position, such as the yard. It omits those with none. */
export function groupCartsByPosition(carts: readonly Cart[]): CartGroup[] {
  const groups: CartGroup[] = [];
  for (const cart of carts) {
    const position = getCartPosition(cart);
    if (!position) continue;
    const group = groups.find(
      (other) => getDistanceM(other, position) <= GROUP_RADIUS_M
    );
    if (group) group.carts.push(cart);
    else groups.push({ ...position, id: cart.id, carts: [cart] });
  }
  return groups;
}

export function getMostCommonStatus(carts: readonly Cart[]): CartStatus {
  return CART_STATUSES.reduce((mostCommon, status) =>
    filterCarts(carts, status).length > filterCarts(carts, mostCommon).length
      ? status
      : mostCommon
  );
}
