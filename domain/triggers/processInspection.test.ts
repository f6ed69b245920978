import {
  NOW,
  buildAssignedStop,
  buildBooking,
  buildCart,
  buildCompany,
  buildInspection,
  buildTruck,
} from '@/test/builders';
import {
  SERVER_TIME,
  buildCheckout,
  buildTwoCartRental,
  createInspectionServer,
} from '@/test/harness/createInspectionServer';

import { processInspection } from './processInspection';

const PHONE_FIX = { lat: 33.95, lng: -78.2 };

function buildTruckCheck(fields = {}, checklist = {}) {
  return buildInspection({
    kind: 'truck_morning',
    stop_id: null,
    booking_id: null,
    cart_id: null,
    truck_id: 'truck-1',
    checklist: {
      tires: true,
      lights: true,
      fuel: true,
      straps: true,
      ramp: true,
      ...checklist,
    },
    ...fields,
  });
}

describe('Check In and Check Out', () => {
  it('completes the stop, rents the cart and activates the booking at Check In', async () => {
    const server = createInspectionServer();

    await server.receiveInspections(buildInspection());

    expect(server.getDocument('stops', 'stop-1')).toMatchObject({
      status: 'done',
      completed_at: NOW,
      completed_by: 'driver-1',
      inspection_id: 'inspection-1',
    });
    expect(server.getDocument('carts', 'cart-42').status).toBe('rented');
    expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
      status: 'active',
      revision: 1,
    });
    expect(server.getDocument('inspections', 'inspection-1').applied_at).toBe(
      SERVER_TIME
    );
    expect(server.listAlertDetails()).toEqual([]);
  });

  it('completes the booking only when its last cart is checked out', async () => {
    const server = createInspectionServer(buildTwoCartRental());
    await server.receiveInspections(
      buildInspection(),
      buildInspection({
        id: 'inspection-2',
        stop_id: 'stop-2',
        cart_id: 'cart-17',
      }),
      buildCheckout()
    );
    expect(server.getDocument('carts', 'cart-42').status).toBe('available');
    expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
      status: 'active',
      held_cart_ids: ['cart-17'],
    });

    await server.receiveInspections(
      buildCheckout({
        id: 'checkout-2',
        stop_id: 'pickup-2',
        cart_id: 'cart-17',
      })
    );

    expect(server.getDocument('bookings', 'booking-1')).toMatchObject({
      status: 'completed',
      held_cart_ids: [],
    });
  });

  it('does not reopen a resolved alert when the event is delivered again', async () => {
    const server = createInspectionServer();
    await server.receiveInspections(buildInspection({ problems: ['damage'] }));
    const [alert] = server.database.listDocuments('alerts');
    await server.database.runTransaction(async (transaction) =>
      transaction.update('alerts', alert.id, { resolved_at: SERVER_TIME })
    );

    await processInspection(server, 'inspection-1');

    expect(server.database.listDocuments('alerts')).toEqual([
      { ...alert, resolved_at: SERVER_TIME },
    ]);
  });

  it('limits a completion time in the future to the server time', async () => {
    const server = createInspectionServer();

    await server.receiveInspections(
      buildInspection({ completed_at: '2030-01-01T00:00:00.000Z' })
    );

    expect(server.getDocument('carts', 'cart-42').status_changed_at).toBe(
      SERVER_TIME
    );
  });
});

describe('cart position', () => {
  const companies = [buildCompany({ yard_lat: 33.8, yard_lng: -78 })];

  it.each([
    [
      'the phone fix at Check In',
      { companies },
      buildInspection(PHONE_FIX),
      [33.95, -78.2],
    ],
    [
      'the booking at a Check In without a fix',
      { companies },
      buildInspection(),
      [33.9166, -78.1611],
    ],
    [
      'the yard at Check Out',
      { companies },
      buildCheckout(PHONE_FIX),
      [33.8, -78],
    ],
    [
      'the phone fix at a Check Out without a yard',
      {},
      buildCheckout(PHONE_FIX),
      [33.95, -78.2],
    ],
  ])('becomes %s', async (_, documents, inspection, [lat, lng]) => {
    const server = createInspectionServer(documents);

    await server.receiveInspections(inspection);

    expect(server.getDocument('carts', 'cart-42')).toMatchObject({
      last_lat: lat,
      last_lng: lng,
      last_seen_at: inspection.completed_at,
    });
  });

  it('stays unknown when no coordinates exist', async () => {
    const server = createInspectionServer({
      bookings: [buildBooking({ lat: null, lng: null })],
    });

    await server.receiveInspections(buildInspection());

    expect(server.getDocument('carts', 'cart-42')).toMatchObject({
      status: 'rented',
      last_lat: null,
      last_lng: null,
      last_seen_at: null,
    });
  });
});

describe('invalid references', () => {
  it.each([
    [
      "another company's stop",
      { stops: [buildAssignedStop({ company_id: 'company-2' })] },
      {},
    ],
    [
      "another company's cart",
      { carts: [buildCart({ company_id: 'company-2' })] },
      {},
    ],
    ['an unknown stop', {}, { stop_id: 'stop-404' }],
    ['a drop-off stop from a Check Out', {}, { kind: 'checkout' }],
  ])('applies nothing for %s', async (_, documents, fields) => {
    const server = createInspectionServer(documents);

    await server.receiveInspections(
      buildInspection({ ...fields, problems: ['damage'] })
    );

    expect(server.getDocument('stops', 'stop-1').status).toBe('assigned');
    expect(server.getDocument('carts', 'cart-42').status).toBe('available');
    expect(server.listAlertDetails()).toEqual([]);
    expect(server.getDocument('inspections', 'inspection-1').applied_at).toBe(
      SERVER_TIME
    );
  });

  it("raises no alert for another company's truck", async () => {
    const server = createInspectionServer({
      trucks: [buildTruck({ company_id: 'company-2' })],
    });

    await server.receiveInspections(
      buildTruckCheck({ note: 'Flat' }, { tires: false })
    );

    expect(server.listAlertDetails()).toEqual([]);
  });
});

describe('reports', () => {
  it.each([
    { problems: ['damage', 'missing_key'], note: 'Cracked fender' },
    { problems: [], note: 'The horn sticks' },
  ])('raises cart_problem for %j', async (report) => {
    const server = createInspectionServer();

    await server.receiveInspections(buildInspection(report));

    expect(server.listAlertDetails()).toEqual([
      {
        ...report,
        kind: 'cart_problem',
        booking_id: 'booking-1',
        cart_id: 'cart-42',
        inspection_id: 'inspection-1',
      },
    ]);
  });

  it('raises truck_problem with the failed items', async () => {
    const server = createInspectionServer({ trucks: [buildTruck()] });

    await server.receiveInspections(
      buildTruckCheck({ note: 'Left brake light' }, { lights: false })
    );

    expect(server.listAlertDetails()).toEqual([
      {
        kind: 'truck_problem',
        truck_id: 'truck-1',
        inspection_id: 'inspection-1',
        failed_items: ['lights'],
        note: 'Left brake light',
      },
    ]);
  });

  it('raises truck_problem for a note without a failed item', async () => {
    const server = createInspectionServer({ trucks: [buildTruck()] });

    await server.receiveInspections(buildTruckCheck({ note: 'Oil is due' }));

    expect(server.listAlertDetails()).toMatchObject([
      { kind: 'truck_problem', failed_items: [], note: 'Oil is due' },
    ]);
  });

  it('raises no alert for a passed truck check', async () => {
    const server = createInspectionServer({ trucks: [buildTruck()] });

    await server.receiveInspections(buildTruckCheck());

    expect(server.listAlertDetails()).toEqual([]);
    expect(server.getDocument('inspections', 'inspection-1').applied_at).toBe(
      SERVER_TIME
    );
  });
});
