import {
  TODAY,
  buildBooking,
  buildPickupStop,
  buildStop,
} from '@/test/builders';

import { listTodayRentals } from './listTodayRentals';

const STARTED = { status: 'active', start_date: '2027-07-03' };

describe('listTodayRentals', () => {
  it.each([
    ['a rental that starts today', {}, [buildStop()], ['dropoff']],
    [
      'a two-cart rental',
      {},
      [buildStop(), buildStop({ id: 'stop-2', cart_id: 'cart-51' })],
      ['dropoff'],
    ],
    ['a one-day rental', { end_date: TODAY }, [], ['pickup', 'dropoff']],
    ['a rental in progress', STARTED, [], ['withGuest']],
    [
      'the exchange of a broken cart',
      STARTED,
      [buildStop(), buildPickupStop({ date: TODAY })],
      ['pickup', 'dropoff'],
    ],
    [
      'a missed pickup',
      { ...STARTED, end_date: '2027-07-09' },
      [buildPickupStop({ date: '2027-07-09' })],
      ['overdue'],
    ],
    [
      'a canceled booking',
      { status: 'canceled', held_cart_ids: [] },
      [buildStop({ status: 'canceled' })],
      [],
    ],
    ['a future booking', { start_date: '2027-07-11' }, [], []],
  ])('assigns the sections of %s', (_, fields, stops, expectedSections) => {
    const rentals = listTodayRentals(
      { 'booking-1': buildBooking(fields) },
      stops,
      TODAY
    );

    expect(rentals.map(({ section }) => section)).toEqual(expectedSections);
  });
});
