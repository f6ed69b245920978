import {
  buildAssignedStop,
  buildBooking,
  buildInspection,
  buildPickupStop,
} from '@/test/builders';
import {
  buildCheckout,
  buildTwoCartRental,
  createInspectionServer,
} from '@/test/harness/createInspectionServer';

const SECOND_CHECKIN = buildInspection({
  id: 'inspection-2',
  stop_id: 'stop-2',
  cart_id: 'cart-17',
});

/** `booking-1` holds cart 42 and `booking-2` holds cart 17. */
function createServerWithTwoBookings(secondBookingFields = {}) {
  const stopFields = { booking_id: 'booking-2', cart_id: 'cart-17' };
  return createInspectionServer({
    bookings: [
      buildBooking(),
      buildBooking({
        id: 'booking-2',
        cart_ids: ['cart-17'],
        ...secondBookingFields,
      }),
    ],
    stops: [
      buildAssignedStop(),
      buildPickupStop(),
      buildAssignedStop({ ...stopFields, id: 'stop-2' }),
      buildPickupStop({ ...stopFields, id: 'pickup-2' }),
    ],
  });
}

describe('a different cart was dropped off', () => {
  it('rents that cart and leaves the planned cart unchanged', async () => {
    const server = createInspectionServer();

    await server.receiveInspections(buildInspection({ cart_id: 'cart-17' }));

    expect(server.getDocument('carts', 'cart-17').status).toBe('rented');
    expect(server.getDocument('carts', 'cart-42').status).toBe('available');
  });

  it('moves the booking and its pickup to that cart', async () => {
    const server = createInspectionServer();

    await server.receiveInspections(buildInspection({ cart_id: 'cart-17' }));

    expect(server.getDocument('stops', 'stop-1')).toMatchObject({
      status: 'done',
      cart_id: 'cart-17',
    });
    expect(server.getDocument('stops', 'pickup-1')).toMatchObject({
      status: 'open',
      cart_id: 'cart-17',
    });
    expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
      cart_ids: ['cart-17'],
      held_cart_ids: ['cart-17'],
      revision: 2,
    });
  });

  it.each([
    ['overlapping', {}],
    ['overdue', { start_date: '2027-07-01', end_date: '2027-07-08' }],
  ])('flags an %s booking that holds that cart', async (_, dates) => {
    const server = createServerWithTwoBookings(dates);

    await server.receiveInspections(buildInspection({ cart_id: 'cart-17' }));

    expect(server.listAlertDetails()).toEqual([
      {
        kind: 'cart_delivered_elsewhere',
        booking_id: 'booking-2',
        other_booking_id: 'booking-1',
        cart_id: 'cart-17',
        inspection_id: 'inspection-1',
      },
    ]);
  });

  it('does not flag a booking that starts after the cart is due back', async () => {
    const server = createServerWithTwoBookings({
      start_date: '2027-07-18',
      end_date: '2027-07-24',
    });

    await server.receiveInspections(buildInspection({ cart_id: 'cart-17' }));

    expect(server.listAlertDetails()).toEqual([]);
  });

  it('exchanges the drop-offs of two carts of one booking', async () => {
    const server = createInspectionServer(buildTwoCartRental());

    await server.receiveInspections(buildInspection({ cart_id: 'cart-17' }));

    expect(server.getDocument('stops', 'stop-1')).toMatchObject({
      status: 'done',
      cart_id: 'cart-17',
    });
    expect(server.getDocument('stops', 'stop-2')).toMatchObject({
      status: 'assigned',
      cart_id: 'cart-42',
    });
    expect(server.getDocument('bookings', 'booking-1').cart_ids).toEqual([
      'cart-42',
      'cart-17',
    ]);
    expect(server.listAlertDetails()).toEqual([]);
  });

  it.each([
    ['driver-1', []],
    ['driver-2', [{ kind: 'moved', user_id: 'driver-2', cart_number: '42' }]],
  ])(
    'notifies only another driver of an exchange with a stop of %s',
    async (driverId, expectedNotifications) => {
      const { bookings, stops } = buildTwoCartRental();
      const server = createInspectionServer({
        bookings,
        stops: stops.map((stop) =>
          stop.id === 'stop-2' ? { ...stop, driver_id: driverId } : stop
        ),
      });

      await server.receiveInspections(buildInspection({ cart_id: 'cart-17' }));

      expect(server.database.listDocuments('notifications')).toMatchObject(
        expectedNotifications
      );
    }
  );

  it('keeps both pickups when two Check Ins name one cart', async () => {
    const server = createInspectionServer(buildTwoCartRental());

    await server.receiveInspections(
      SECOND_CHECKIN,
      buildInspection({ cart_id: 'cart-17' })
    );

    expect(server.getDocument('stops', 'stop-1').status).toBe('done');
    expect(server.getDocument('bookings', 'booking-1').held_cart_ids).toEqual([
      'cart-17',
      'cart-42',
    ]);
  });
});

describe('a different cart was picked up', () => {
  const INSPECTIONS = [
    buildInspection(),
    SECOND_CHECKIN,
    buildCheckout({ cart_id: 'cart-17' }),
  ];

  it('frees that cart, and keeps the planned cart rented and its booking active', async () => {
    const server = createServerWithTwoBookings();

    await server.receiveInspections(...INSPECTIONS);

    expect(server.getDocument('stops', 'pickup-1').status).toBe('done');
    expect(server.getDocument('carts', 'cart-17').status).toBe('available');
    expect(server.getDocument('carts', 'cart-42').status).toBe('rented');
    expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
      status: 'active',
      held_cart_ids: ['cart-42'],
    });
  });

  it('flags both bookings', async () => {
    const server = createServerWithTwoBookings();

    await server.receiveInspections(...INSPECTIONS);

    expect(server.listAlertDetails()).toMatchObject([
      {
        kind: 'cart_collected_elsewhere',
        booking_id: 'booking-2',
        cart_id: 'cart-17',
      },
      {
        kind: 'cart_left_behind',
        booking_id: 'booking-1',
        cart_id: 'cart-17',
        planned_cart_id: 'cart-42',
      },
    ]);
  });

  it('completes the booking when another stop collects the cart left behind', async () => {
    const server = createServerWithTwoBookings();

    await server.receiveInspections(
      ...INSPECTIONS,
      buildCheckout({ id: 'checkout-2', stop_id: 'pickup-2' })
    );

    expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
      status: 'completed',
      held_cart_ids: [],
    });
  });

  it('exchanges the pickups of two carts of one booking', async () => {
    const server = createInspectionServer(buildTwoCartRental());

    await server.receiveInspections(...INSPECTIONS);

    expect(server.getDocument('stops', 'pickup-1')).toMatchObject({
      status: 'done',
      cart_id: 'cart-17',
    });
    expect(server.getDocument('stops', 'pickup-2')).toMatchObject({
      status: 'open',
      cart_id: 'cart-42',
    });
    expect(server.listAlertDetails()).toEqual([]);
  });

  it.each([
    ['first', [buildCheckout(), buildInspection({ cart_id: 'cart-17' })]],
    ['last', [buildInspection({ cart_id: 'cart-17' }), buildCheckout()]],
  ])(
    'stores the collected cart when the Check Out arrives %s',
    async (_, inspections) => {
      const server = createInspectionServer();

      await server.receiveInspections(...inspections);

      expect(server.getDocument('stops', 'pickup-1')).toMatchObject({
        cart_id: 'cart-17',
        collected_cart_id: 'cart-42',
      });
    }
  );

  it('flags the booking when a late Check In names a cart that was not collected', async () => {
    const server = createInspectionServer();

    await server.receiveInspections(
      buildCheckout(),
      buildInspection({ cart_id: 'cart-17' })
    );

    expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
      status: 'active',
      held_cart_ids: ['cart-17'],
    });
    expect(server.listAlertDetails()).toMatchObject([
      {
        kind: 'cart_left_behind',
        cart_id: 'cart-42',
        planned_cart_id: 'cart-17',
      },
    ]);
  });
});
