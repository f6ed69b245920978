import {
  buildSearchTokens,
  toSearchToken,
} from '@/domain/bookings/buildSearchTokens';
import { indexById } from '@/domain/database/mergeDocuments';
import { buildBooking, buildCart } from '@/test/builders';

import { createRentalMatcher } from './createRentalMatcher';
import { parseSearchText } from './parseSearchText';

const carts = ['42', '21', 'A-7'].map((number) => buildCart({ number }));
const booking = buildBooking({
  guest_name: 'José O’Brien-Søndergaardsson',
  address: '214 Carter Lane #3',
  town: 'St. James',
  cart_ids: ['cart-42', 'cart-A-7'],
});
const TEXT_QUERIES = [
  'jose',
  '  JOSÉ   carter ',
  "o'brien",
  'obrien',
  'sondergaardsson',
  'st james',
  'cart',
  '214',
  '#3',
  '(910) 555-0142',
  '+1 910 555 0142',
  '555-0142',
  '0142',
];

function matchesBooking(text) {
  return createRentalMatcher(text, indexById(carts))(booking);
}

it.each(['', ...TEXT_QUERIES])('matches %p', (text) => {
  expect(matchesBooking(text)).toBe(true);
});

it.each([
  '42',
  '#42',
  'cart 42',
  'Cart #042',
  'cart42',
  'jose cart 42',
  'a7',
  'A-7',
])('finds the cart by %p', (text) => {
  expect(matchesBooking(text)).toBe(true);
});

it.each(['maria', 'jose southport', 'ose', 'cart 21', '55'])(
  'does not match %p',
  (text) => {
    expect(matchesBooking(text)).toBe(false);
  }
);

it.each(TEXT_QUERIES)('stores a search token for each term of %p', (text) => {
  const tokens = parseSearchText(text, carts).map((term) =>
    toSearchToken(term.prefix)
  );

  expect(buildSearchTokens(booking)).toEqual(expect.arrayContaining(tokens));
});

it('does not split a surrogate pair into a token', () => {
  expect(
    buildSearchTokens(buildBooking({ guest_name: '𠮷田' })).slice(0, 2)
  ).toEqual(['𠮷', '𠮷田']);
});
