import type { Cart } from '@/domain/fleet/types';

import { normalizeCartNumber } from './createCartMatcher';
import { splitSearchWords } from './normalizeSearchText';

const CART_LABEL = /^\s*(#|cart)/i;
const PHONE_DIGITS = /^\d{6,}$/;

export interface SearchTerm {
  /** The start of a word or phone number. Null when only a cart can match. */
  prefix: string | null;
  /** The carts whose number equals the term. */
  cartIds: string[];
}

/** Splits `searchText` into terms, all of which a rental must match. */
export function parseSearchText(
  searchText: string,
  carts: readonly Cart[]
): SearchTerm[] {
  const cartKeys = carts.map((cart) => normalizeCartNumber(cart.number));

  function findCartIds(text: string): string[] {
    const key = normalizeCartNumber(text);
    return carts
      .filter((_, index) => cartKeys[index] === key)
      .map((cart) => cart.id);
  }

  const words = splitSearchWords(searchText);
  const cartIds = findCartIds(searchText);
  if (cartIds.length > 0 && (CART_LABEL.test(searchText) || words.length > 1)) {
    return [{ prefix: null, cartIds }];
  }

  const joinedWords = words.join('');
  if (PHONE_DIGITS.test(joinedWords)) return [{ prefix: joinedWords, cartIds }];

  // As the last word, "cart" can be the start of a name such as Carter.
  return words
    .filter((word, index) => word !== 'cart' || index === words.length - 1)
    .map((word) => ({ prefix: word, cartIds: findCartIds(word) }));
}
