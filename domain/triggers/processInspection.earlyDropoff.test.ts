import { listCartOptions } from '@/domain/bookings/listCartOptions';
import { saveBooking } from '@/domain/commands/saveBooking';
import {
  TODAY,
  buildBooking,
  buildCart,
  buildInspection,
} from '@/test/builders';
import { buildBookingInput } from '@/test/builders/bookings';
import {
  buildTwoCartRental,
  createInspectionServer,
} from '@/test/harness/createInspectionServer';
import { switchCaller } from '@/test/harness/createTestContext';

const POSTPONED_DATE = '2027-07-15';
const EARLIER_DATES = { start_date: '2027-07-11', end_date: '2027-07-14' };

/** Carts 42 and 17 are postponed to July 15, and 42 is checked in on July 10. */
async function receiveEarlyCheckin(otherBookings = []) {
  const { bookings, stops } = buildTwoCartRental();
  const server = createInspectionServer({
    bookings: [
      { ...bookings[0], start_date: POSTPONED_DATE },
      ...otherBookings,
    ],
    stops: stops.map((stop) =>
      stop.type === 'dropoff' ? { ...stop, date: POSTPONED_DATE } : stop
    ),
  });
  await server.receiveInspections(buildInspection());
  return server;
}

function bookEarlierDates(server, cartId) {
  return saveBooking(
    switchCaller(server, 'owner-1'),
    buildBookingInput({ ...EARLIER_DATES, cart_ids: [cartId] })
  );
}

it('refuses to book the delivered cart before the postponed start date', async () => {
  const server = await receiveEarlyCheckin();

  expect(await bookEarlierDates(server, 'cart-42')).toMatchObject({
    code: 'cart_conflict',
    conflicts: [{ booking_id: 'booking-1', start_date: TODAY }],
  });
});

it('keeps the undelivered cart bookable before the postponed start date', async () => {
  const server = await receiveEarlyCheckin();

  expect(await bookEarlierDates(server, 'cart-17')).toMatchObject({ ok: true });
});

it('marks the delivered cart as booked in the cart picker', async () => {
  const { database } = await receiveEarlyCheckin();

  const options = listCartOptions(
    [buildCart()],
    buildBooking({ ...EARLIER_DATES, id: 'booking-2' }),
    database.listDocuments('bookings'),
    TODAY
  );

  expect(options).toMatchObject([{ availability: { kind: 'booked' } }]);
});

it('flags the postponed booking', async () => {
  const server = await receiveEarlyCheckin();

  expect(server.listAlertDetails()).toMatchObject([
    { kind: 'delivered_early', booking_id: 'booking-1', cart_id: 'cart-42' },
  ]);
});

it.each([
  [true, 'ends before the postponed start date', EARLIER_DATES],
  [true, 'is for the delivery date only', { end_date: TODAY }],
  [false, 'is due back that day', { end_date: TODAY, status: 'active' }],
  [false, 'is later', { start_date: '2027-07-18', end_date: '2027-07-24' }],
])(
  'flags another booking of the cart: %s when it %s',
  async (expected, _, fields) => {
    const server = await receiveEarlyCheckin([
      buildBooking({ ...fields, id: 'booking-2' }),
    ]);

    expect(
      server
        .listAlertDetails()
        .some(
          ({ kind, booking_id }) =>
            kind === 'cart_delivered_elsewhere' && booking_id === 'booking-2'
        )
    ).toBe(expected);
  }
);
