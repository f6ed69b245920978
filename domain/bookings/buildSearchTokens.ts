import { splitSearchWords } from '@/domain/search/normalizeSearchText';

import type { Booking } from './types';

const MAX_TOKEN_LENGTH = 12;
/** A shorter prefix is more likely a cart or house number. */
export const MIN_PHONE_PREFIX_LENGTH = 4;

export type SearchableBooking = Pick<
  Booking,
  'guest_name' | 'guest_phone' | 'address' | 'town'
>;

export function getBookingWords(booking: SearchableBooking): string[] {
  return splitSearchWords(
    `${booking.guest_name} ${booking.address} ${booking.town}`
  );
}

/** Returns the digits from the country code, area code, exchange and line number. */
export function getPhoneSuffixes(booking: SearchableBooking): string[] {
  const digits = booking.guest_phone.slice(1);
  return [digits, digits.slice(-10), digits.slice(-7), digits.slice(-4)];
}

/** Returns the entry of `search_tokens` that finds the normalized `prefix`. */
export function toSearchToken(prefix: string): string {
  return Array.from(prefix).slice(0, MAX_TOKEN_LENGTH).join('');
}

function listPrefixes(word: string): string[] {
  // Splitting by code point keeps surrogate pairs whole, as Firestore requires.
  const characters = Array.from(toSearchToken(word));
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Omits cart numbers, which can change: carts are found through `cart_ids`. */
export function buildSearchTokens(booking: SearchableBooking): string[] {
  const wordTokens = getBookingWords(booking).flatMap(listPrefixes);
  const phoneTokens = getPhoneSuffixes(booking)
    .flatMap(listPrefixes)
    .filter((token) => token.length >= MIN_PHONE_PREFIX_LENGTH);
  return [...new Set([...wordTokens, ...phoneTokens])];
}
