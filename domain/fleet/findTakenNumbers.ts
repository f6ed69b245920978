import { normalizeCartNumber } from '@/domain/search/createCartMatcher';

import { compareCartNumbers } from './compareCartNumbers';
import type { Cart } from './types';

export interface CartNumberTaken {
  ok: false;
  code: 'cart_number_taken';
  numbers: string[];
  includes_retired: boolean;
}

/** Returns a refusal when any of `otherCarts`, retired or not, has one of `numbers`. */
export function findTakenNumbers(
  numbers: readonly string[],
  otherCarts: readonly Cart[]
): CartNumberTaken | null {
  const keys = new Set(numbers.map(normalizeCartNumber));
  const duplicates = otherCarts.filter((cart) =>
    keys.has(normalizeCartNumber(cart.number))
  );
  if (duplicates.length === 0) return null;
  return {
    ok: false,
    code: 'cart_number_taken',
    numbers: duplicates.map((cart) => cart.number).sort(compareCartNumbers),
    includes_retired: duplicates.some((cart) => cart.retired),
  };
}
