import {
  MIN_PHONE_PREFIX_LENGTH,
  getBookingWords,
  getPhoneSuffixes,
} from '@/domain/bookings/buildSearchTokens';
import type { Booking } from '@/domain/bookings/types';
import type { Cart } from '@/domain/fleet/types';

import { type SearchTerm, parseSearchText } from './parseSearchText';

/** Each word follows a space, so a prefix search is one `includes` call. */
interface IndexEntry {
  words: string;
  phoneSuffixes: string;
}

// An unchanged booking keeps its identity, so it is normalized only once.
const indexEntries = new WeakMap<Booking, IndexEntry>();

function getIndexEntry(booking: Booking): IndexEntry {
  const cachedEntry = indexEntries.get(booking);
  if (cachedEntry) return cachedEntry;

  const entry = {
    words: ` ${getBookingWords(booking).join(' ')}`,
    phoneSuffixes: ` ${getPhoneSuffixes(booking).join(' ')}`,
  };
  indexEntries.set(booking, entry);
  return entry;
}

function createTermMatcher({
  prefix,
  cartIds,
}: SearchTerm): (booking: Booking) => boolean {
  const wordStart = ` ${prefix}`;

  function hasCart(booking: Booking): boolean {
    return cartIds.some(
      (cartId) =>
        booking.cart_ids.includes(cartId) ||
        booking.held_cart_ids.includes(cartId)
    );
  }

  if (prefix === null) return hasCart;
  return (booking) => {
    const { words, phoneSuffixes } = getIndexEntry(booking);
    return (
      words.includes(wordStart) ||
      (prefix.length >= MIN_PHONE_PREFIX_LENGTH &&
        phoneSuffixes.includes(wordStart)) ||
      hasCart(booking)
    );
  };
}

/**
 * Returns a predicate for the bookings whose guest, phone, address, town or
 * cart matches each word of `searchText`. Blank text matches every booking.
 */
export function createRentalMatcher(
  searchText: string,
  cartsById: Record<string, Cart>
): (booking: Booking) => boolean {
  const termMatchers = parseSearchText(
    searchText,
    Object.values(cartsById)
  ).map(createTermMatcher);
  return (booking) => termMatchers.every((matchesTerm) => matchesTerm(booking));
}
