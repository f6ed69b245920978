import { pickBookingDetails } from '@/domain/bookings/bookingDetails';
import type { MemoryDatabase } from '@/lib/demo/createMemoryDatabase';
import { createTestContext } from '@/test/harness/createTestContext';

import {
  buildAssignedStop,
  buildBooking,
  buildCart,
  buildPickupStop,
} from './index';

/** The `saveBooking` input that creates the equivalent of `buildBooking()`. */
export function buildBookingInput(fields = {}) {
  return {
    ...pickBookingDetails(buildBooking()),
    booking_id: 'new-booking',
    revision: 0,
    ...fields,
  };
}

/** The `saveBooking` input that edits `buildBooking()`. */
export function buildEditInput(fields = {}) {
  return buildBookingInput({ booking_id: 'booking-1', revision: 1, ...fields });
}

/** Cart 42 is booked July 10–17 and driver-1 has its drop-off. Cart 51 is free. */
export function buildBookedRental(otherBookings = []) {
  return {
    carts: [buildCart(), buildCart({ number: '51' })],
    bookings: [buildBooking(), ...otherBookings],
    stops: [buildAssignedStop(), buildPickupStop()],
  };
}

/** `buildBookedRental()` after its Check In. */
export function buildActiveRental(otherBookings = []) {
  return {
    ...buildBookedRental(),
    bookings: [buildBooking({ status: 'active' }), ...otherBookings],
    stops: [buildAssignedStop({ status: 'done' }), buildPickupStop()],
  };
}

/** A later booking of cart 42, July 20–24. */
export function buildNextBooking(fields = {}) {
  return buildBooking({
    id: 'booking-2',
    guest_name: 'Tom Lindqvist',
    start_date: '2027-07-20',
    end_date: '2027-07-24',
    dropoff_window_start: '14:00',
    dropoff_window_end: '16:00',
    ...fields,
  });
}

export function createOwnerContext(documents = {}) {
  return createTestContext(documents, 'owner-1');
}

/** Returns each notification as "kind user_id". */
export function listNotifications({ database }: { database: MemoryDatabase }) {
  return database
    .listDocuments('notifications')
    .map(({ kind, user_id }) => `${kind} ${user_id}`)
    .sort();
}
