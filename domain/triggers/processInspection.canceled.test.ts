import {
  buildAssignedStop,
  buildBooking,
  buildInspection,
  buildPickupStop,
} from '@/test/builders';
import {
  buildTwoCartRental,
  createInspectionServer,
} from '@/test/harness/createInspectionServer';

const CANCELED_STOPS = [
  buildAssignedStop({ status: 'canceled' }),
  buildPickupStop({ status: 'canceled', driver_id: 'driver-2' }),
];

/** An edit replaced cart 42 with cart 17, and moved the end date from July 17 to 14. */
async function receiveCheckinAfterEdit(cartId) {
  const server = createInspectionServer({
    bookings: [buildBooking({ cart_ids: ['cart-17'], end_date: '2027-07-14' })],
    stops: [
      ...CANCELED_STOPS,
      buildAssignedStop({
        id: 'stop-2',
        cart_id: 'cart-17',
        driver_id: 'driver-2',
      }),
      buildPickupStop({
        id: 'pickup-2',
        cart_id: 'cart-17',
        date: '2027-07-14',
      }),
    ],
  });
  await server.receiveInspections(buildInspection({ cart_id: cartId }));
  return server;
}

describe('the booking was canceled', () => {
  it.each([false, true])(
    'rents the cart, reopens the pickup and flags the canceled booking (deleted: %s)',
    async (deleted) => {
      const server = createInspectionServer({
        bookings: [
          buildBooking({ status: 'canceled', held_cart_ids: [], deleted }),
        ],
        stops: CANCELED_STOPS,
      });

      await server.receiveInspections(buildInspection());

      expect(server.getDocument('stops', 'stop-1').status).toBe('done');
      expect(server.getDocument('carts', 'cart-42').status).toBe('rented');
      expect(server.getDocument('stops', 'pickup-1')).toEqual(
        buildPickupStop()
      );
      expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
        status: 'canceled',
        deleted: false,
        held_cart_ids: ['cart-42'],
      });
      expect(server.listAlertDetails()).toMatchObject([
        { kind: 'delivered_after_cancel', booking_id: 'booking-1' },
      ]);
    }
  );

  it('holds both carts when each was delivered at the stop of the other', async () => {
    const { bookings, stops } = buildTwoCartRental();
    const server = createInspectionServer({
      bookings: [{ ...bookings[0], status: 'canceled', held_cart_ids: [] }],
      stops: stops.map((stop) => ({ ...stop, status: 'canceled' })),
    });

    await server.receiveInspections(
      buildInspection({ cart_id: 'cart-17' }),
      buildInspection({
        id: 'inspection-2',
        stop_id: 'stop-2',
        cart_id: 'cart-42',
      })
    );

    const { held_cart_ids } = server.getDocument('bookings', 'booking-1');
    expect([...held_cart_ids].sort()).toEqual(['cart-17', 'cart-42']);
  });
});

describe('the driver delivered the cart that an edit removed', () => {
  it('flags the booking', async () => {
    const server = await receiveCheckinAfterEdit('cart-42');

    expect(server.listAlertDetails()).toMatchObject([
      { kind: 'delivered_after_cancel', cart_id: 'cart-42' },
    ]);
  });

  it("reopens the pickup on the booking's current end date", async () => {
    const server = await receiveCheckinAfterEdit('cart-42');

    expect(server.getDocument('stops', 'pickup-1')).toEqual(
      buildPickupStop({ date: '2027-07-14' })
    );
  });

  it('holds the cart without adding it to cart_ids, so its pickup can move alone', async () => {
    const server = await receiveCheckinAfterEdit('cart-42');

    expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
      status: 'active',
      cart_ids: ['cart-17'],
      held_cart_ids: ['cart-17', 'cart-42'],
    });
  });
});

describe('the driver delivered the cart that an edit added', () => {
  it('leaves no second drop-off', async () => {
    const server = await receiveCheckinAfterEdit('cart-17');

    expect(server.getDocument('stops', 'stop-2').status).toBe('canceled');
    expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
      status: 'active',
      held_cart_ids: ['cart-17'],
    });
  });

  it('notifies the driver of the second drop-off', async () => {
    const server = await receiveCheckinAfterEdit('cart-17');

    expect(server.database.listDocuments('notifications')).toMatchObject([
      { kind: 'unassigned', user_id: 'driver-2', cart_number: '17' },
    ]);
  });

  it('raises no alert', async () => {
    const server = await receiveCheckinAfterEdit('cart-17');

    expect(server.listAlertDetails()).toEqual([]);
  });
});
