import { executeCommand } from '@/domain/server/executeCommand';
import { COMPANY_ID, buildBooking, buildCart } from '@/test/builders';
import {
  buildBookedRental,
  buildBookingInput,
  createOwnerContext,
  listNotifications,
} from '@/test/builders/bookings';

import { saveBooking } from './saveBooking';

describe('a new booking', () => {
  it('has one open drop-off and pickup per cart', async () => {
    const context = createOwnerContext({ carts: buildBookedRental().carts });

    await saveBooking(
      context,
      buildBookingInput({ cart_ids: ['cart-42', 'cart-51'] })
    );

    const dropoff = {
      type: 'dropoff',
      status: 'open',
      date: '2027-07-10',
      window_start: '10:00',
    };
    const pickup = {
      type: 'pickup',
      status: 'open',
      date: '2027-07-17',
      window_start: '09:00',
    };
    expect(context.database.listDocuments('stops')).toMatchObject([
      { ...dropoff, cart_id: 'cart-42' },
      { ...pickup, cart_id: 'cart-42' },
      { ...dropoff, cart_id: 'cart-51' },
      { ...pickup, cart_id: 'cart-51' },
    ]);
  });

  it('is stored with its coordinates, held carts and search tokens', async () => {
    const context = createOwnerContext();
    context.geocoder.geocodeAddress = jest.fn(async () => ({ lat: 1, lng: 2 }));

    const result = await saveBooking(context, buildBookingInput());

    expect(result).toEqual({ ok: true, has_coordinates: true });
    expect(context.geocoder.geocodeAddress).toHaveBeenCalledWith(
      '214 Sandpiper Lane, Oak Island'
    );
    expect(context.database.listDocuments('bookings')).toMatchObject([
      {
        lat: 1,
        lng: 2,
        status: 'booked',
        revision: 1,
        created_by: 'owner-1',
        held_cart_ids: ['cart-42'],
        search_tokens: expect.arrayContaining(['whit']),
      },
    ]);
  });

  it('is written once when the save is repeated', async () => {
    const context = createOwnerContext();
    await saveBooking(context, buildBookingInput());
    const onChange = jest.fn();
    context.database.subscribeToChanges(onChange);

    const result = await saveBooking(context, buildBookingInput());

    expect(result.ok).toBe(true);
    expect(onChange).not.toHaveBeenCalled();
  });

  it('accepts a correction from a form that lost the first response', async () => {
    const context = createOwnerContext();
    await saveBooking(context, buildBookingInput());

    await saveBooking(context, buildBookingInput({ notes: 'Side gate' }));

    expect(context.database.listDocuments('bookings')).toMatchObject([
      { notes: 'Side gate' },
    ]);
    expect(context.database.listDocuments('stops')).toHaveLength(2);
  });

  it.each([
    ['2027-07-11', ['open_stop driver-1', 'open_stop driver-2']],
    ['2027-07-12', []],
  ])('starting on %s sends %j', async (startDate, expected) => {
    const context = createOwnerContext();

    await saveBooking(context, buildBookingInput({ start_date: startDate }));

    expect(listNotifications(context)).toEqual(expected);
  });

  it.each([
    ['cart_retired', { carts: [buildCart({ retired: true })] }],
    ['not_found', { carts: [buildCart({ company_id: 'company-2' })] }],
    [
      'not_found',
      {
        bookings: [
          buildBooking({ id: 'new-booking', company_id: 'company-2' }),
        ],
      },
    ],
  ])(
    'returns %s for a document that it may not use (%#)',
    async (code, documents) => {
      const context = createOwnerContext(documents);

      expect(await saveBooking(context, buildBookingInput())).toMatchObject({
        code,
      });
      expect(context.database.listDocuments('stops')).toEqual([]);
    }
  );
});

it.each([
  'saveBooking',
  'cancelBooking',
  'deleteBooking',
  'rescheduleStop',
  'replaceCart',
])('forbids a driver to call %s', async (name) => {
  const token = { uid: 'driver-1', role: 'driver', company_id: COMPANY_ID };

  const result = await executeCommand(
    createOwnerContext(),
    token,
    name,
    buildBookingInput()
  );

  expect(result).toEqual({ ok: false, code: 'forbidden' });
});
