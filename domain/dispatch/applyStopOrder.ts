import type { Stop } from '@/domain/stops/types';

/**
 * Returns `route` with the stops in `orderedIds` in that order. The route can
 * change during an edit, so an unlisted stop keeps its index and an id that is
 * no longer on the route is ignored.
 */
export function applyStopOrder(
  route: readonly Stop[],
  orderedIds: readonly string[]
): Stop[] {
  const orderedStops = route
    .filter((stop) => orderedIds.includes(stop.id))
    .sort(
      (left, right) =>
        orderedIds.indexOf(left.id) - orderedIds.indexOf(right.id)
    );
  return route.flatMap((stop) =>
    orderedIds.includes(stop.id) ? orderedStops.splice(0, 1) : stop
  );
}
