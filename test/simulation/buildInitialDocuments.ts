import { getStopSchedule } from '@/domain/bookings/bookingSchedule';
import { createBookingStop } from '@/domain/bookings/planBookingStops';
import { addCalendarDays } from '@/domain/time/calendarDates';
import {
  TODAY,
  buildBooking,
  buildCart,
  buildTruck,
  buildUser,
} from '@/test/builders';

export const DRIVER_IDS = ['driver-1', 'driver-2', 'driver-3'];
export const OFFICE_USER_ID = 'office-1';

// With few carts, random bookings and mix-ups often concern the same one.
const CART_NUMBERS = ['1', '2', '3', '4', '5', '6', '7', '8'];

/** The days are relative to `TODAY`. A rental that began earlier is checked in. */
const RENTALS = [
  { startDay: -7, endDay: 0, cartIds: ['cart-1', 'cart-2'] },
  { startDay: 0, endDay: 0, cartIds: ['cart-3'] },
  { startDay: 0, endDay: 1, cartIds: ['cart-4', 'cart-5'] },
  { startDay: 1, endDay: 3, cartIds: ['cart-1'] },
];

function buildRentalBooking({ startDay, endDay, cartIds }, index) {
  return buildBooking({
    id: `booking-${index + 1}`,
    lat: buildBooking().lat + index / 100,
    start_date: addCalendarDays(TODAY, startDay),
    end_date: addCalendarDays(TODAY, endDay),
    cart_ids: cartIds,
    status: startDay < 0 ? 'active' : 'booked',
  });
}

function buildCartStop(booking, cartId, type, driverId) {
  const stop = createBookingStop(booking, {
    ...getStopSchedule(booking, type),
    id: `${booking.id}-${cartId}-${type}`,
    cart_id: cartId,
    type,
  });
  if (stop.date < TODAY) {
    return {
      ...stop,
      status: 'done',
      completed_at: `${stop.date}T15:00:00.000Z`,
    };
  }
  return stop.date === TODAY
    ? { ...stop, status: 'assigned', driver_id: driverId, sequence: 1 }
    : stop;
}

export function buildInitialDocuments() {
  const bookings = RENTALS.map(buildRentalBooking);
  const rentedCartIds = bookings
    .filter(({ status }) => status === 'active')
    .flatMap(({ cart_ids }) => cart_ids);

  return {
    bookings,
    users: [
      ...DRIVER_IDS.map((id) => buildUser({ id })),
      buildUser({ id: OFFICE_USER_ID, role: 'office' }),
    ],
    trucks: [buildTruck()],
    carts: CART_NUMBERS.map((number) => buildCart({ number })).map((cart) =>
      rentedCartIds.includes(cart.id) ? { ...cart, status: 'rented' } : cart
    ),
    stops: bookings.flatMap((booking, index) =>
      booking.cart_ids.flatMap((cartId) => [
        buildCartStop(booking, cartId, 'dropoff', DRIVER_IDS[index]),
        buildCartStop(booking, cartId, 'pickup', DRIVER_IDS[index]),
      ])
    ),
  };
}
