import { buildBooking, buildCart, buildPickupStop } from '@/test/builders';
import {
  buildBookedRental,
  buildBookingInput,
  buildEditInput,
  buildNextBooking,
  createOwnerContext,
} from '@/test/builders/bookings';

import { saveBooking } from './saveBooking';

const turnoverInput = buildBookingInput({
  start_date: '2027-07-17',
  end_date: '2027-07-24',
  dropoff_window_start: '11:00',
  dropoff_window_end: '13:00',
});
const acceptedInput = {
  ...turnoverInput,
  turnover_booking_ids: ['booking-1'],
};

it('names the cart and the other booking', async () => {
  const context = createOwnerContext(buildBookedRental());

  const result = await saveBooking(
    context,
    buildBookingInput({ cart_ids: ['cart-51', 'cart-42'] })
  );

  expect(result).toMatchObject({
    code: 'cart_conflict',
    conflicts: [
      {
        cart_number: '42',
        guest_name: 'Dana Whitfield',
        allows_turnover: false,
      },
    ],
  });
  expect(context.database.listDocuments('bookings')).toHaveLength(1);
});

it.each([
  ['a canceled booking', { status: 'canceled' }],
  ['a cart that is checked out', { status: 'active', held_cart_ids: [] }],
  [
    'a booking that starts the next day',
    { start_date: '2027-07-18', end_date: '2027-07-20' },
  ],
])('ignores %s', async (_name, fields) => {
  const context = createOwnerContext({ bookings: [buildBooking(fields)] });

  expect(await saveBooking(context, buildBookingInput())).toMatchObject({
    ok: true,
  });
});

it('offers a turnover on a shared boundary day', async () => {
  const result = await saveBooking(
    createOwnerContext(buildBookedRental()),
    turnoverInput
  );

  expect(result).toMatchObject({
    code: 'cart_conflict',
    conflicts: [{ allows_turnover: true }],
  });
});

it('refuses an accepted turnover whose windows overlap', async () => {
  const result = await saveBooking(createOwnerContext(buildBookedRental()), {
    ...acceptedInput,
    dropoff_window_start: '10:59',
  });

  expect(result).toMatchObject({
    conflicts: [{ shares_boundary_day: true, allows_turnover: false }],
  });
});

it.each([
  ['earlier', buildEditInput({ notes: 'Edited' })],
  ['later', { ...turnoverInput, revision: 1, notes: 'Edited' }],
])(
  'applies a stored turnover to an edit of the %s booking',
  async (_name, input) => {
    const context = createOwnerContext(buildBookedRental());
    await saveBooking(context, acceptedInput);

    expect(await saveBooking(context, input)).toMatchObject({ ok: true });
  }
);

it('refuses an edit that puts a stored turnover out of order', async () => {
  const context = createOwnerContext(buildBookedRental());
  await saveBooking(context, acceptedInput);

  const result = await saveBooking(
    context,
    buildEditInput({ pickup_window_end: '12:00' })
  );

  expect(result.code).toBe('cart_conflict');
});

it('refuses a turnover that was accepted for a different booking', async () => {
  const result = await saveBooking(createOwnerContext(buildBookedRental()), {
    ...turnoverInput,
    turnover_booking_ids: ['booking-2'],
  });

  expect(result.code).toBe('cart_conflict');
});

it('extends a rental whose returned cart is booked again', async () => {
  const cartIds = ['cart-42', 'cart-51'];
  const context = createOwnerContext({
    ...buildBookedRental(),
    bookings: [
      buildBooking({
        status: 'active',
        cart_ids: cartIds,
        held_cart_ids: ['cart-51'],
      }),
      buildNextBooking(),
    ],
    stops: [
      buildPickupStop({ status: 'done' }),
      buildPickupStop({ id: 'pickup-2', cart_id: 'cart-51' }),
    ],
  });

  const result = await saveBooking(
    context,
    buildEditInput({ cart_ids: cartIds, end_date: '2027-07-21' })
  );

  expect(result.ok).toBe(true);
});

it('edits a booking whose cart has since been retired', async () => {
  const context = createOwnerContext({
    ...buildBookedRental(),
    carts: [buildCart({ retired: true })],
  });

  const result = await saveBooking(
    context,
    buildEditInput({ notes: 'Edited' })
  );

  expect(result.ok).toBe(true);
});
