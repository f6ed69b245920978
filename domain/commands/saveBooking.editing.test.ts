import { NOW, buildAssignedStop, buildBooking } from '@/test/builders';
import {
  buildActiveRental,
  buildBookedRental,
  buildEditInput,
  buildNextBooking,
  createOwnerContext,
  listNotifications,
} from '@/test/builders/bookings';
import { createFakeClock } from '@/test/fakes/createFakeClock';

import { saveBooking } from './saveBooking';

async function editBooking(documents, fields, services = {}) {
  const context = { ...createOwnerContext(documents), ...services };
  const result = await saveBooking(context, buildEditInput(fields));
  return {
    context,
    result,
    booking: await context.database.get('bookings', 'booking-1'),
    stops: context.database.listDocuments('stops'),
    notifications: listNotifications(context),
  };
}

it('does not conflict with itself', async () => {
  const { booking } = await editBooking(buildBookedRental(), {
    end_date: '2027-07-18',
  });

  expect(booking).toMatchObject({ end_date: '2027-07-18', revision: 2 });
});

it('names the cart when extended into another booking', async () => {
  const { result, booking } = await editBooking(
    buildActiveRental([buildNextBooking()]),
    { end_date: '2027-07-21' }
  );

  expect(result.conflicts).toMatchObject([
    { cart_number: '42', guest_name: 'Tom Lindqvist' },
  ]);
  expect(booking.end_date).toBe('2027-07-17');
});

it('changes no stop or coordinate for a new note', async () => {
  const documents = buildBookedRental();

  const { booking, stops, notifications } = await editBooking(documents, {
    notes: 'Side gate',
  });

  expect(booking).toMatchObject({
    notes: 'Side gate',
    lat: buildBooking().lat,
  });
  expect(stops).toEqual(documents.stops);
  expect(notifications).toEqual([]);
});

it.each(['2027-07-12', '2027-07-19'])(
  'moves only the pickup of an active rental to %s',
  async (endDate) => {
    const documents = buildActiveRental();

    const { stops } = await editBooking(documents, { end_date: endDate });

    expect(stops).toMatchObject([
      documents.stops[0],
      { id: 'pickup-1', date: endDate },
    ]);
  }
);

it('reopens a stop whose date changed and tells its driver', async () => {
  const { stops, notifications } = await editBooking(buildBookedRental(), {
    start_date: '2027-07-13',
  });

  expect(stops[0]).toMatchObject({
    id: 'stop-1',
    date: '2027-07-13',
    status: 'open',
    driver_id: null,
  });
  expect(notifications).toEqual(['moved driver-1']);
});

it('keeps the driver of a stop whose window changed', async () => {
  const { stops, notifications } = await editBooking(buildBookedRental(), {
    dropoff_window_end: '12:00',
  });

  expect(stops[0]).toMatchObject({
    window_end: '12:00',
    status: 'assigned',
    driver_id: 'driver-1',
  });
  expect(notifications).toEqual(['moved driver-1']);
});

it('cancels the stops of a removed cart', async () => {
  const { booking, stops, notifications } = await editBooking(
    buildBookedRental(),
    { cart_ids: ['cart-51'] }
  );

  expect(stops.map((stop) => `${stop.cart_id} ${stop.status}`)).toEqual([
    'cart-42 canceled',
    'cart-42 canceled',
    'cart-51 open',
    'cart-51 open',
  ]);
  expect(booking.held_cart_ids).toEqual(['cart-51']);
  expect(notifications).toContain('canceled driver-1');
});

it('reopens the same stops when a removed cart is added again', async () => {
  const { context } = await editBooking(buildBookedRental(), {
    cart_ids: ['cart-51'],
  });

  await saveBooking(context, buildEditInput({ revision: 2 }));

  expect(
    context.database
      .listDocuments('stops')
      .filter((stop) => stop.status === 'open')
  ).toMatchObject([{ id: 'stop-1' }, { id: 'pickup-1' }]);
});

it('does not tell the driver of a canceled stop that it moved when it reopens', async () => {
  const { context } = await editBooking(buildBookedRental(), {
    cart_ids: ['cart-51'],
  });

  await saveBooking(context, buildEditInput({ revision: 2 }));

  expect(listNotifications(context)).not.toContain('moved driver-1');
});

it('drops off a cart added during the rental from the current hour', async () => {
  const clock = createFakeClock('2027-07-13T19:20:00.000Z');

  const { stops } = await editBooking(
    buildActiveRental(),
    { cart_ids: ['cart-42', 'cart-51'] },
    { clock }
  );

  expect(stops.slice(2)).toMatchObject([
    { type: 'dropoff', date: '2027-07-13', window_start: '15:00' },
    { type: 'pickup', date: '2027-07-17' },
  ]);
});

it('returns rental_overdue for a cart added after the pickup date', async () => {
  const clock = createFakeClock('2027-07-18T13:00:00.000Z');

  const { result, stops } = await editBooking(
    buildActiveRental(),
    { cart_ids: ['cart-42', 'cart-51'] },
    { clock }
  );

  expect(result.code).toBe('rental_overdue');
  expect(stops).toHaveLength(2);
});

it('keeps the coordinates and the arrival when only the case of the address changes', async () => {
  const geocoder = { geocodeAddress: async () => null };
  const stop = buildAssignedStop({ status: 'arrived', arrived_at: NOW });

  const { booking, stops } = await editBooking(
    { stops: [stop] },
    { address: '214 sandpiper lane' },
    { geocoder }
  );

  expect(booking.lat).toBe(buildBooking().lat);
  expect(stops).toEqual([stop]);
});

it('geocodes a changed address and clears the arrival at the old one', async () => {
  const geocoder = { geocodeAddress: async () => ({ lat: 1, lng: 2 }) };

  const { booking, stops, notifications } = await editBooking(
    { stops: [buildAssignedStop({ status: 'arrived', arrived_at: NOW })] },
    { address: '9 Trott Street' },
    { geocoder }
  );

  expect(booking).toMatchObject({ lat: 1, lng: 2 });
  expect(stops).toMatchObject([
    { status: 'assigned', driver_id: 'driver-1', arrived_at: null },
  ]);
  expect(notifications).toEqual(['moved driver-1']);
});

it('retries a failed geocode on the next edit', async () => {
  const geocoder = { geocodeAddress: async () => ({ lat: 1, lng: 2 }) };

  const { booking } = await editBooking(
    { bookings: [buildBooking({ lat: null, lng: null })] },
    { notes: 'Side gate' },
    { geocoder }
  );

  expect(booking).toMatchObject({ lat: 1, lng: 2 });
});

it('stores the search tokens of a changed name', async () => {
  const { booking } = await editBooking(buildBookedRental(), {
    guest_name: 'Dana Okafor',
  });

  expect(booking.search_tokens).toContain('okafor');
});

it('clears the old coordinates when geocoding fails', async () => {
  const geocoder = { geocodeAddress: async () => null };

  const { result, booking } = await editBooking(
    buildBookedRental(),
    { address: '9 Trott Street' },
    { geocoder }
  );

  expect(result).toEqual({ ok: true, has_coordinates: false });
  expect(booking).toMatchObject({ lat: null, lng: null });
});

it.each([
  ['cart_checked_in', buildActiveRental(), { cart_ids: ['cart-51'] }],
  ['start_date_locked', buildActiveRental(), { start_date: '2027-07-11' }],
  [
    'booking_changed',
    { bookings: [buildBooking({ revision: 2 })] },
    { notes: 'Stale' },
  ],
  [
    'booking_canceled',
    { bookings: [buildBooking({ status: 'canceled' })] },
    { notes: 'Late' },
  ],
  [
    'booking_completed',
    { bookings: [buildBooking({ status: 'completed' })] },
    { end_date: '2027-07-18' },
  ],
])('returns %s and keeps the booking', async (code, documents, fields) => {
  const { result, booking } = await editBooking(documents, fields);

  expect(result.code).toBe(code);
  expect(booking).toEqual(documents.bookings[0]);
});
