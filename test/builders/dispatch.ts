import { createAlert } from '@/domain/alerts/createAlert';
import type { AlertDetails } from '@/domain/alerts/types';

import {
  NOW,
  TODAY,
  buildBooking,
  buildCart,
  buildInspection,
  buildPickupStop,
  buildStop,
  buildUser,
} from './index';

export const TOWNS = [
  'Caswell Beach',
  'Holden Beach',
  'Oak Island',
  'Ocean Isle',
  'Southport',
  'St. James',
];
export const DRIVER_NAMES = [
  'Marcus Reed',
  'Kim Tran',
  'Eli Brooks',
  'Sam Ortiz',
  'Pat Lowe',
  'Val Diaz',
];
export const INSPECTION_REFERENCES = {
  booking_id: 'booking-1',
  cart_id: 'cart-42',
  inspection_id: 'inspection-1',
};

export function buildAlert(details: AlertDetails) {
  return { ...createAlert(buildInspection(), details, NOW), id: 'alert-1' };
}

export function buildBlockedAlert(fields = {}) {
  return buildAlert({
    kind: 'stop_blocked',
    stop_id: 'stop-1',
    booking_id: 'booking-1',
    cart_id: 'cart-42',
    reason: 'guest_absent',
    note: '',
    ...fields,
  });
}

/** Cart 7 was collected at the pickup of cart 42. */
export function buildLeftBehindDocuments() {
  return {
    carts: [buildCart({ status: 'rented' }), buildCart({ number: '7' })],
    bookings: [
      buildBooking({
        status: 'active',
        start_date: '2027-07-03',
        end_date: TODAY,
        uncollected_cart_ids: ['cart-42'],
      }),
    ],
    stops: [
      buildStop({
        status: 'done',
        date: '2027-07-03',
        completed_at: '2027-07-03T14:00:00.000Z',
      }),
      buildPickupStop({ status: 'done', date: TODAY, completed_at: NOW }),
    ],
    alerts: [
      buildAlert({
        ...INSPECTION_REFERENCES,
        kind: 'cart_left_behind',
        cart_id: 'cart-7',
        planned_cart_id: 'cart-42',
      }),
    ],
  };
}

/** Six drivers, and `stopCount` open drop-offs on `date` in six towns. Stop n is at "n Beach Road". */
export function buildBusyDay(stopCount: number, date = TODAY) {
  const numbers = Array.from({ length: stopCount }, (_, index) => index + 1);
  return {
    users: [
      ...DRIVER_NAMES.map((name, index) =>
        buildUser({ id: `driver-${index + 1}`, full_name: name })
      ),
      buildUser({ id: 'office-1', role: 'office', full_name: 'Rosa Medina' }),
    ],
    carts: numbers.map((number) => buildCart({ number: String(number) })),
    bookings: numbers.map((number) =>
      buildBooking({
        id: `booking-${number}`,
        address: `${number} Beach Road`,
        town: TOWNS[number % TOWNS.length],
        cart_ids: [`cart-${number}`],
        start_date: date,
      })
    ),
    stops: numbers.map((number) =>
      buildStop({
        id: `stop-${number}`,
        booking_id: `booking-${number}`,
        cart_id: `cart-${number}`,
        date,
      })
    ),
  };
}
