import { createCartMatcher } from './createCartMatcher';

const CART_NUMBERS = ['4', '42', '142', 'A-7'];

it.each([
  ['42', ['42']],
  ['#42', ['42']],
  [' Cart  42', ['42']],
  ['4', ['4', '42']],
  ['a7', ['A-7']],
  ['7', ['A-7']],
  ['cart', CART_NUMBERS],
  ['', CART_NUMBERS],
])('matches %p to %j', (text, expected) => {
  const matchesCart = createCartMatcher(text);

  expect(CART_NUMBERS.filter((number) => matchesCart({ number }))).toEqual(
    expected
  );
});
