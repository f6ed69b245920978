import { compareCartNumbers } from './compareCartNumbers';
import type { Truck } from './types';

/** Orders by name, "Truck 2" before "Truck 10", with retired trucks last. */
export function sortTrucks(trucks: readonly Truck[]): Truck[] {
  return [...trucks].sort(
    (left, right) =>
      Number(left.retired) - Number(right.retired) ||
      compareCartNumbers(left.name, right.name)
  );
}
