import type { Cart } from '@/domain/fleet/types';

import { splitSearchWords } from './normalizeSearchText';

/** Returns the same key for "#42", "Cart 42", "042" and "42". */
export function normalizeCartNumber(text: string): string {
  return splitSearchWords(text)
    .join('')
    .replace(/^cart/, '')
    .replace(/^0+(?=\d)/, '');
}

/** Returns a predicate for the carts whose number starts with `searchText`. */
export function createCartMatcher(
  searchText: string
): (cart: Pick<Cart, 'number'>) => boolean {
  const prefix = normalizeCartNumber(searchText);
  return ({ number }) => {
    const key = normalizeCartNumber(number);
    // The digits alone find a number with a letter prefix, such as "A-12".
    return key.startsWith(prefix) || key.replace(/^\D+/, '').startsWith(prefix);
  };
}
