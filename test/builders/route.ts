import { buildAssignedStop, buildBooking, buildCart } from './index';

/** The driver's second stop today: picking up cart 17 at 88 Heron Point Drive. */
export function buildSecondStop(fields = {}) {
  return buildAssignedStop({
    id: 'stop-2',
    booking_id: 'booking-2',
    cart_id: 'cart-17',
    type: 'pickup',
    window_start: '11:00',
    window_end: '12:00',
    sequence: 2,
    ...fields,
  });
}

/** Returns `stops` with the carts and bookings of `buildStop` and `buildSecondStop`. */
export function buildRouteDocuments(stops) {
  return {
    stops,
    carts: [buildCart(), buildCart({ number: '17' })],
    bookings: [
      buildBooking({
        gate_pass: true,
        gate_code: '4417#',
        waiver_signed: false,
        notes: 'Park under the house.',
      }),
      buildBooking({
        id: 'booking-2',
        guest_name: 'Luis Okafor',
        address: '88 Heron Point Drive',
        town: 'Caswell Beach',
        cart_ids: ['cart-17'],
        gate_pass: true,
      }),
    ],
  };
}
