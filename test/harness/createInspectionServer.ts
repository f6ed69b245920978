import { processInspection } from '@/domain/triggers/processInspection';
import {
  buildAssignedStop,
  buildBooking,
  buildCart,
  buildInspection,
  buildPickupStop,
} from '@/test/builders';
import { createFakeClock } from '@/test/fakes/createFakeClock';

import { createTestServer } from './createTestServer';

export const PICKUP_TIME = '2027-07-17T14:00:00.000Z';
export const SERVER_TIME = '2027-07-18T12:00:00.000Z';

/** The Check Out of `buildPickupStop()`. */
export function buildCheckout(fields = {}) {
  return buildInspection({
    id: 'checkout-1',
    kind: 'checkout',
    stop_id: 'pickup-1',
    completed_at: PICKUP_TIME,
    ...fields,
  });
}

/** `booking-1` with carts 42 (`stop-1`, `pickup-1`) and 17 (`stop-2`, `pickup-2`). */
export function buildTwoCartRental() {
  return {
    bookings: [buildBooking({ cart_ids: ['cart-42', 'cart-17'] })],
    stops: [
      buildAssignedStop(),
      buildPickupStop(),
      buildAssignedStop({ id: 'stop-2', cart_id: 'cart-17' }),
      buildPickupStop({ id: 'pickup-2', cart_id: 'cart-17' }),
    ],
  };
}

/** A server with carts 42, 17 and 9 and, by default, one rental of cart 42. */
export function createInspectionServer(documents = {}) {
  const server = createTestServer(
    {
      carts: ['42', '17', '9'].map((number) => buildCart({ number })),
      stops: [buildAssignedStop(), buildPickupStop()],
      ...documents,
    },
    createFakeClock(SERVER_TIME)
  );
  const { database } = server;

  return {
    ...server,
    /** Stores each inspection and runs its trigger, in argument order. */
    async receiveInspections(...inspections) {
      for (const inspection of inspections) {
        await database.runTransaction(async (transaction) =>
          transaction.set('inspections', inspection)
        );
        await processInspection(server, inspection.id);
      }
    },
    getDocument: (collection, id) =>
      database.listDocuments(collection).find((document) => document.id === id),
    listAlertDetails: () =>
      database.listDocuments('alerts').map((alert) => alert.details),
  };
}
