import type { Truck } from '@/domain/fleet/types';

import type { Inspection } from './types';

/** Returns the one of `trucks` with the latest check in `inspections`. */
export function findLastUsedTruck(
  trucks: readonly Truck[],
  inspections: readonly Inspection[]
): Truck | undefined {
  return inspections
    .filter((inspection) => inspection.truck_id !== null)
    .sort(
      (left, right) =>
        Date.parse(right.completed_at) - Date.parse(left.completed_at)
    )
    .flatMap(
      (check) => trucks.find(({ id }) => id === check.truck_id) ?? []
    )[0];
}
