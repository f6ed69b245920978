import { TODAY, buildCart, buildPickupStop, buildStop } from '@/test/builders';

import { getCartWarning } from './getCartWarning';

const RENTED_CART = buildCart({ status: 'rented' });

it.each([
  ['awaitingPickup', 'is earlier on the same date', {}],
  ['awaitingPickup', 'is overdue', { date: '2027-07-08' }],
  [null, 'is done', { status: 'done' }],
  [null, 'is canceled', { status: 'canceled' }],
  [null, 'is for another cart', { cart_id: 'cart-7' }],
  [null, 'belongs to the same booking', { booking_id: 'booking-1' }],
  [null, 'ends a later rental', { window_start: '17:00', window_end: '18:00' }],
])('returns %s when the pickup %s', (expected, _, fields) => {
  const pickup = buildPickupStop({
    booking_id: 'booking-2',
    date: TODAY,
    window_end: '10:00',
    ...fields,
  });

  expect(getCartWarning(buildStop(), buildCart(), [pickup], TODAY)).toBe(
    expected
  );
});

it('returns null for a drop-off tomorrow after a pickup today', () => {
  const pickup = buildPickupStop({ booking_id: 'booking-2', date: TODAY });

  expect(
    getCartWarning(
      buildStop({ date: '2027-07-11' }),
      RENTED_CART,
      [pickup],
      TODAY
    )
  ).toBe(null);
});

it.each([
  ['withOtherGuest', 'a drop-off today', {}],
  ['withOtherGuest', 'an overdue drop-off', { date: '2027-07-09' }],
  [null, 'a done drop-off', { status: 'done' }],
  [null, 'a pickup', { type: 'pickup' }],
])('returns %s for %s of a rented cart', (expected, _, fields) => {
  expect(getCartWarning(buildStop(fields), RENTED_CART, [], TODAY)).toBe(
    expected
  );
});
