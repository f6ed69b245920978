import { TODAY, buildBooking, buildCart } from '@/test/builders';
import { buildNextBooking } from '@/test/builders/bookings';

import { listCartOptions } from './listCartOptions';

it.each([
  ['2027-07-16', 'booked'],
  ['2027-07-17', 'turnover'],
  ['2027-07-18', 'free'],
])(
  'marks a cart held until July 17 for a start on %s as %s',
  (startDate, kind) => {
    const options = listCartOptions(
      [buildCart()],
      buildNextBooking({ start_date: startDate }),
      [buildBooking()],
      TODAY
    );

    expect(options).toMatchObject([{ availability: { kind } }]);
  }
);
