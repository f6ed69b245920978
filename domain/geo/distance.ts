import type { Coordinates } from './types';

export const METERS_PER_MILE = 1609.344;

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the length of a degree of longitude at `lat`, in degrees of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the haversine distance between `from` and `to`. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    getLongitudeScale(from.lat) *
      getLongitudeScale(to.lat) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Moves `origin` on a local plane, which is accurate over tens of kilometers. */
export function offsetCoordinates(
  origin: Coordinates,
  northM: number,
  eastM: number
): Coordinates {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng:
      origin.lng + eastM / (METERS_PER_DEGREE * getLongitudeScale(origin.lat)),
  };
}

/** Returns the position `distanceM` from `from` in the direction of `to`, at most `to`. */
export function moveToward(
  from: Coordinates,
  to: Coordinates,
  distanceM: number
): Coordinates {
  const totalDistanceM = getDistanceM(from, to);
  if (totalDistanceM <= distanceM) return { lat: to.lat, lng: to.lng };
  const fraction = distanceM / totalDistanceM;
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}
