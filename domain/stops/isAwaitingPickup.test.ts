import { TODAY, buildPickupStop, buildStop } from '@/test/builders';

import { isAwaitingPickup } from './isAwaitingPickup';

it.each([
  [true, 'is earlier on the same date', {}],
  [true, 'is overdue', { date: '2027-07-08' }],
  [false, 'is done', { status: 'done' }],
  [false, 'is canceled', { status: 'canceled' }],
  [false, 'is for another cart', { cart_id: 'cart-7' }],
  [false, 'belongs to the same booking', { booking_id: 'booking-1' }],
  [
    false,
    'ends a later rental',
    { window_start: '17:00', window_end: '18:00' },
  ],
])('returns %s when the pickup %s', (expected, _, fields) => {
  const pickup = buildPickupStop({
    booking_id: 'booking-2',
    date: TODAY,
    window_end: '10:00',
    ...fields,
  });

  expect(isAwaitingPickup(buildStop(), [pickup], TODAY)).toBe(expected);
});

it('returns false for a drop-off tomorrow after a pickup today', () => {
  const pickup = buildPickupStop({ booking_id: 'booking-2', date: TODAY });

  expect(
    isAwaitingPickup(buildStop({ date: '2027-07-11' }), [pickup], TODAY)
  ).toBe(false);
});
