import { getDistanceM, offsetCoordinates } from '@/domain/geo/distance';
import type { Coordinates } from '@/domain/geo/types';

import { filterCarts } from './fleetStatus';
import { CART_STATUSES, type Cart, type CartStatus } from './types';

/** Pins closer than this cover each other at street zoom. */
const GROUP_RADIUS_M = 15;
/** Positions within the radius are in the same band of latitude or adjacent ones. */
const BAND_HEIGHT_DEG = offsetCoordinates(
  { lat: 0, lng: 0 },
  GROUP_RADIUS_M,
  0
).lat;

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
  const groupsByBand = new Map<number, CartGroup[]>();
  for (const cart of carts) {
    const position = getCartPosition(cart);
    if (!position) continue;
    const band = Math.floor(position.lat / BAND_HEIGHT_DEG);
    const nearbyGroup = [band, band - 1, band + 1]
      .flatMap((index) => groupsByBand.get(index) ?? [])
      .find((other) => getDistanceM(other, position) <= GROUP_RADIUS_M);
    if (nearbyGroup) {
      nearbyGroup.carts.push(cart);
    } else {
      const group: CartGroup = { ...position, id: cart.id, carts: [cart] };
      groups.push(group);
      groupsByBand.set(band, [...(groupsByBand.get(band) ?? []), group]);
    }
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
