import {
  buildAssignedStop,
  buildBooking,
  buildCart,
  buildInspection,
  buildPickupStop,
  buildVideo,
} from './index';

const CHECK_IN_TIME = '2027-07-10T13:10:00.000Z';

/** Cart 42 is with its guest: driver-2 arrived at 9:02 AM and checked it in at 9:10 AM. */
export function buildDeliveredRental(videoFields = {}) {
  return {
    carts: [
      buildCart({
        status: 'rented',
        last_lat: 33.9166,
        last_lng: -78.1611,
        last_seen_at: CHECK_IN_TIME,
      }),
      buildCart({ number: '51' }),
    ],
    bookings: [buildBooking({ status: 'active' })],
    stops: [
      buildAssignedStop({
        status: 'done',
        driver_id: 'driver-2',
        arrived_at: '2027-07-10T13:02:00.000Z',
        completed_at: CHECK_IN_TIME,
        completed_by: 'driver-2',
        inspection_id: 'inspection-1',
      }),
      buildPickupStop(),
    ],
    inspections: [
      buildInspection({
        user_id: 'driver-2',
        completed_at: CHECK_IN_TIME,
        applied_at: CHECK_IN_TIME,
      }),
    ],
    videos: [
      buildVideo({
        user_id: 'driver-2',
        state: 'uploaded',
        remote_key: 'video-1.mp4',
        captured_at: '2027-07-10T13:08:00.000Z',
        ...videoFields,
      }),
    ],
  };
}

/** `buildDeliveredRental()` after a pickup that collected another cart. */
export function buildLeftBehindRental() {
  const rental = buildDeliveredRental();
  return {
    ...rental,
    bookings: [
      buildBooking({ status: 'active', uncollected_cart_ids: ['cart-42'] }),
    ],
    stops: [rental.stops[0], buildPickupStop({ status: 'done' })],
  };
}
