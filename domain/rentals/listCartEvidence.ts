import type { Inspection } from '@/domain/inspections/types';
import { compareStopsByWindow } from '@/domain/stops/routeOrder';
import type { Stop } from '@/domain/stops/types';

/** One cart's drop-off and the pickup that follows it. Either can be absent offline. */
export interface CartEvidence {
  key: string;
  cartId: string;
  dropoff: Stop | undefined;
  pickup: Stop | undefined;
}

/**
 * Pairs a rental's stops by cart, starting with `bookedCartIds`, whose stops
 * need not have loaded. A cart that was replaced and added again has two pairs.
 */
export function listCartEvidence(
  stops: readonly Stop[],
  bookedCartIds: readonly string[] = []
): CartEvidence[] {
  const orderedStops = stops
    .filter(({ status }) => status !== 'canceled')
    .sort(compareStopsByWindow);
  const cartIds = new Set([
    ...bookedCartIds,
    ...orderedStops.map((stop) => stop.cart_id),
  ]);
  return [...cartIds].flatMap((cartId) => {
    const cartStops = orderedStops.filter((stop) => stop.cart_id === cartId);
    const dropoffs = cartStops.filter(({ type }) => type === 'dropoff');
    const pickups = cartStops.filter(({ type }) => type === 'pickup');
    return Array.from(
      { length: Math.max(dropoffs.length, pickups.length, 1) },
      (_, index) => ({
        key: `${cartId}/${index}`,
        cartId,
        // A reopened pickup has no drop-off of its own.
        dropoff: dropoffs[Math.min(index, dropoffs.length - 1)],
        pickup: pickups[index],
      })
    );
  });
}

/** Returns the inspections that arrived after their stop was already done. */
export function listExtraInspections(
  stops: readonly Stop[],
  inspections: readonly Inspection[]
): Inspection[] {
  return inspections.filter((inspection) =>
    stops.some(
      (stop) =>
        stop.id === inspection.stop_id &&
        stop.status === 'done' &&
        stop.inspection_id !== inspection.id
    )
  );
}
