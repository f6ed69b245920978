import {
  NOW,
  buildAssignedStop,
  buildBooking,
  buildInspection,
  buildPickupStop,
} from '@/test/builders';

import {
  buildCheckout,
  createInspectionServer,
} from './createInspectionServer';

/** The documents after the pickup of cart 17 collected cart 42, which `booking-1` rents. */
export async function buildMistakenPickup() {
  const { database, receiveInspections } = createInspectionServer({
    bookings: [
      buildBooking(),
      buildBooking({
        id: 'booking-2',
        guest_name: 'Tom Lindqvist',
        cart_ids: ['cart-17'],
        status: 'active',
      }),
    ],
    stops: [
      buildAssignedStop(),
      buildPickupStop(),
      buildPickupStop({
        id: 'pickup-2',
        booking_id: 'booking-2',
        cart_id: 'cart-17',
      }),
    ],
  });
  await receiveInspections(
    buildInspection({ completed_at: '2027-07-10T13:10:00.000Z' }),
    buildCheckout({ stop_id: 'pickup-2', completed_at: NOW })
  );
  return Object.fromEntries(
    ['bookings', 'carts', 'inspections', 'stops'].map((collection) => [
      collection,
      database.listDocuments(collection),
    ])
  );
}
