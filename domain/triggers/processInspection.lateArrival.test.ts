import fc from 'fast-check';

import { setCartStatus } from '@/domain/commands/setCartStatus';
import {
  buildAssignedStop,
  buildBooking,
  buildCart,
  buildInspection,
  buildPickupStop,
  buildStop,
} from '@/test/builders';
import {
  PICKUP_TIME,
  buildCheckout,
  buildTwoCartRental,
  createInspectionServer,
} from '@/test/harness/createInspectionServer';
import { switchCaller } from '@/test/harness/createTestContext';

describe('a forgotten Check In that is completed after the Check Out', () => {
  const checkin = buildInspection({ completed_at: '2027-07-17T16:00:00.000Z' });

  it.each([
    ['first', [checkin, buildCheckout()]],
    ['last', [buildCheckout(), checkin]],
  ])('leaves the cart available when it arrives %s', async (_, inspections) => {
    const server = createInspectionServer();

    await server.receiveInspections(...inspections);

    expect(server.getDocument('carts', 'cart-42').status).toBe('available');
  });
});

describe('the stop changed before the inspection arrived', () => {
  it.each([
    ['reassigned', buildAssignedStop({ driver_id: 'driver-2' })],
    ['given back', buildStop()],
  ])('credits a stop that was %s to the inspecting driver', async (_, stop) => {
    const server = createInspectionServer({ stops: [stop, buildPickupStop()] });

    await server.receiveInspections(buildInspection());

    expect(server.getDocument('stops', 'stop-1')).toMatchObject({
      status: 'done',
      driver_id: 'driver-1',
      completed_by: 'driver-1',
    });
  });

  it('notifies the driver to whom the stop was reassigned', async () => {
    const server = createInspectionServer({
      stops: [buildAssignedStop({ driver_id: 'driver-2' }), buildPickupStop()],
    });

    await server.receiveInspections(buildInspection());

    expect(server.database.listDocuments('notifications')).toMatchObject([
      { kind: 'unassigned', user_id: 'driver-2', stop_id: 'stop-1' },
    ]);
  });

  it('keeps a second inspection of a done stop without side effects', async () => {
    const server = createInspectionServer();
    await server.receiveInspections(buildInspection());
    const listSharedDocuments = () =>
      ['stops', 'carts', 'bookings', 'alerts', 'notifications'].map(
        (collection) => server.database.listDocuments(collection)
      );
    const expectedDocuments = listSharedDocuments();

    await server.receiveInspections(
      buildInspection({
        id: 'inspection-2',
        user_id: 'driver-2',
        cart_id: 'cart-17',
      })
    );

    expect(listSharedDocuments()).toEqual(expectedDocuments);
    expect(server.database.listDocuments('inspections')).toHaveLength(2);
  });

  it('reports a problem from a second inspection of a done stop', async () => {
    const server = createInspectionServer();

    await server.receiveInspections(
      buildInspection(),
      buildInspection({ id: 'inspection-2', problems: ['damage'] })
    );

    expect(server.listAlertDetails()).toMatchObject([{ kind: 'cart_problem' }]);
  });

  it('keeps a newer cart status and position', async () => {
    const cart = buildCart({
      status: 'maintenance',
      status_changed_at: PICKUP_TIME,
      last_lat: 33.8,
      last_lng: -78,
    });
    const server = createInspectionServer({ carts: [cart] });

    await server.receiveInspections(buildInspection());

    expect(server.getDocument('stops', 'stop-1').status).toBe('done');
    expect(server.getDocument('carts', 'cart-42')).toEqual(cart);
  });

  it('flags a booking that keeps a left-behind cart because the Check In is older', async () => {
    const server = createInspectionServer({
      carts: [
        buildCart({
          number: '17',
          status: 'rented',
          status_changed_at: PICKUP_TIME,
        }),
      ],
      bookings: [
        buildBooking(),
        buildBooking({
          id: 'booking-2',
          status: 'active',
          cart_ids: ['cart-17'],
          uncollected_cart_ids: ['cart-17'],
        }),
      ],
    });

    await server.receiveInspections(buildInspection({ cart_id: 'cart-17' }));

    expect(server.listAlertDetails()).toMatchObject([
      { kind: 'cart_delivered_elsewhere', booking_id: 'booking-2' },
    ]);
  });

  it('frees a cart whose maintenance was cleared while its Check Out was unsent', async () => {
    const server = createInspectionServer();
    const context = switchCaller(server, 'office-1');
    await server.receiveInspections(buildInspection());
    await setCartStatus(context, { cart_id: 'cart-42', status: 'maintenance' });
    await setCartStatus(context, { cart_id: 'cart-42', status: 'available' });

    await server.receiveInspections(buildCheckout());

    expect(server.getDocument('carts', 'cart-42').status).toBe('available');
  });
});

describe('arrival order', () => {
  async function getOutcome(inspections) {
    const server = createInspectionServer(buildTwoCartRental());
    await server.receiveInspections(...inspections);
    const { status, cart_ids, held_cart_ids } = server.getDocument(
      'bookings',
      'booking-1'
    );
    return {
      status,
      held_cart_ids,
      cart_ids: [...cart_ids].sort(),
      carts: ['cart-42', 'cart-17', 'cart-9'].map((id) =>
        server.getDocument('carts', id)
      ),
      stopStatuses: server.database
        .listDocuments('stops')
        .map((stop) => stop.status),
    };
  }

  it('completes the booking when the Check Out of a substitute cart arrives first', async () => {
    const server = createInspectionServer();

    await server.receiveInspections(
      buildCheckout({ cart_id: 'cart-17' }),
      buildInspection({ cart_id: 'cart-17' })
    );

    expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
      status: 'completed',
      held_cart_ids: [],
    });
    expect(server.getDocument('carts', 'cart-17').status).toBe('available');
  });

  it('does not affect the booking or the carts, whichever carts were handled', async () => {
    const cartPair = fc.shuffledSubarray(['cart-42', 'cart-17', 'cart-9'], {
      minLength: 2,
      maxLength: 2,
    });
    const permutation = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });

    await fc.assert(
      fc.asyncProperty(
        cartPair,
        cartPair,
        permutation,
        async (deliveredIds, collectedIds, indexes) => {
          const inspections = [
            buildInspection({ cart_id: deliveredIds[0] }),
            buildInspection({
              id: 'inspection-2',
              stop_id: 'stop-2',
              cart_id: deliveredIds[1],
            }),
            buildCheckout({ cart_id: collectedIds[0] }),
            buildCheckout({
              id: 'checkout-2',
              stop_id: 'pickup-2',
              cart_id: collectedIds[1],
            }),
          ];

          const outcome = await getOutcome(
            indexes.map((index) => inspections[index])
          );

          expect(outcome).toEqual(await getOutcome(inspections));
          expect(outcome.stopStatuses).toEqual([
            'done',
            'done',
            'done',
            'done',
          ]);
          expect(outcome.held_cart_ids).toEqual(
            deliveredIds.filter((id) => !collectedIds.includes(id))
          );
        }
      ),
      { numRuns: 1000 }
    );
  });
});
