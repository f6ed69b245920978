import { buildCart, buildPickupStop } from '@/test/builders';
import {
  buildActiveRental,
  buildBookedRental,
  buildEditInput,
  buildNextBooking,
  createOwnerContext,
  listNotifications,
} from '@/test/builders/bookings';
import { createFakeClock } from '@/test/fakes/createFakeClock';

import { replaceCart } from './replaceCart';
import { saveBooking } from './saveBooking';

const input = {
  booking_id: 'booking-1',
  cart_id: 'cart-42',
  new_cart_id: 'cart-51',
};

function createContextOn(date, documents = buildActiveRental()) {
  return {
    ...createOwnerContext(documents),
    clock: createFakeClock(`${date}T17:20:00.000Z`),
  };
}

function listOpenStops({ database }) {
  return database
    .listDocuments('stops')
    .filter((stop) => stop.status === 'open')
    .map((stop) => `${stop.date} ${stop.type} ${stop.cart_id}`)
    .sort();
}

it('changes the cart of the same stops before Check In', async () => {
  const context = createOwnerContext(buildBookedRental());

  await replaceCart(context, input);

  expect(context.database.listDocuments('stops')).toMatchObject([
    { id: 'stop-1', cart_id: 'cart-51', driver_id: 'driver-1' },
    { id: 'pickup-1', cart_id: 'cart-51' },
  ]);
  expect(context.database.listDocuments('bookings')).toMatchObject([
    { cart_ids: ['cart-51'], held_cart_ids: ['cart-51'] },
  ]);
  expect(listNotifications(context)).toEqual(['moved driver-1']);
});

it('adds a drop-off and a pickup today after Check In', async () => {
  const context = createContextOn('2027-07-13');

  await replaceCart(context, input);

  expect(listOpenStops(context)).toEqual([
    '2027-07-13 dropoff cart-51',
    '2027-07-13 pickup cart-42',
    '2027-07-17 pickup cart-51',
  ]);
  expect(context.database.listDocuments('bookings')).toMatchObject([
    {
      status: 'active',
      cart_ids: ['cart-51'],
      held_cart_ids: ['cart-42', 'cart-51'],
    },
  ]);
});

it('adds no stops when repeated', async () => {
  const context = createContextOn('2027-07-13');
  await replaceCart(context, input);

  expect(await replaceCart(context, input)).toEqual({ ok: true });
  expect(listOpenStops(context)).toHaveLength(3);
});

it('keeps the exchange today when the rental is then extended', async () => {
  const context = createContextOn('2027-07-13');
  await replaceCart(context, input);

  await saveBooking(
    context,
    buildEditInput({
      revision: 2,
      cart_ids: ['cart-51'],
      end_date: '2027-07-19',
    })
  );

  expect(listOpenStops(context)).toEqual([
    '2027-07-13 dropoff cart-51',
    '2027-07-13 pickup cart-42',
    '2027-07-19 pickup cart-51',
  ]);
});

it('is undone by editing the booking back to the old cart', async () => {
  const context = createContextOn('2027-07-13');
  await replaceCart(context, input);

  await saveBooking(context, buildEditInput({ revision: 2 }));

  expect(listOpenStops(context)).toEqual(['2027-07-17 pickup cart-42']);
});

it('stores an accepted turnover with the next booking of the new cart', async () => {
  const context = createOwnerContext(
    buildBookedRental([
      buildNextBooking({ cart_ids: ['cart-51'], start_date: '2027-07-17' }),
    ])
  );

  await replaceCart(context, { ...input, turnover_booking_ids: ['booking-2'] });

  expect(await context.database.get('bookings', 'booking-1')).toMatchObject({
    cart_ids: ['cart-51'],
    turnover_booking_ids: ['booking-2'],
  });
});

it.each([
  [
    'cart_conflict',
    '2027-07-13',
    buildActiveRental([
      buildNextBooking({ cart_ids: ['cart-51'], start_date: '2027-07-15' }),
    ]),
  ],
  ['rental_overdue', '2027-07-18', buildActiveRental()],
  [
    'cart_not_replaceable',
    '2027-07-13',
    { ...buildActiveRental(), stops: [buildPickupStop({ status: 'done' })] },
  ],
  [
    'not_found',
    '2027-07-13',
    {
      ...buildActiveRental(),
      carts: [buildCart({ number: '51', company_id: 'company-2' })],
    },
  ],
])('returns %s and keeps the stops', async (code, date, documents) => {
  const context = createContextOn(date, documents);

  expect(await replaceCart(context, input)).toMatchObject({ code });
  expect(context.database.listDocuments('stops')).toEqual(documents.stops);
});
