import { compareCartNumbers } from '@/domain/fleet/compareCartNumbers';
import type { Cart } from '@/domain/fleet/types';
import type { CalendarDate } from '@/domain/time/types';

import {
  type ConflictSubject,
  allowsTurnover,
  hasDateConflict,
} from './cartConflicts';
import type { Booking } from './types';

export type CartAvailability =
  | { kind: 'free' | 'maintenance' }
  | { kind: 'turnover' | 'booked' | 'overdue'; booking: Booking };

export interface CartOption {
  cart: Cart;
  availability: CartAvailability;
}

const AVAILABILITY_ORDER: CartAvailability['kind'][] = [
  'free',
  'turnover',
  'booked',
  'overdue',
  'maintenance',
];

function getAvailability(
  cart: Cart,
  subject: ConflictSubject,
  conflicting: Booking[],
  overdue: Booking[]
): CartAvailability {
  function holdsCart(booking: Booking): boolean {
    return booking.held_cart_ids.includes(cart.id);
  }

  const overdueBooking = overdue.find(holdsCart);
  if (overdueBooking) return { kind: 'overdue', booking: overdueBooking };
  if (cart.status === 'maintenance') return { kind: 'maintenance' };

  const holders = conflicting.filter(holdsCart);
  const blockingBooking = holders.find(
    (booking) => !allowsTurnover(subject, booking)
  );
  if (blockingBooking) return { kind: 'booked', booking: blockingBooking };
  return holders[0]
    ? { kind: 'turnover', booking: holders[0] }
    : { kind: 'free' };
}

/** Returns `carts` with their availability for `subject`, the most available first. */
export function listCartOptions(
  carts: readonly Cart[],
  subject: ConflictSubject,
  bookings: readonly Booking[],
  today: CalendarDate
): CartOption[] {
  const conflicting = bookings.filter((other) =>
    hasDateConflict(subject, other)
  );
  const overdue = bookings.filter(
    (other) =>
      other.id !== subject.id &&
      other.status !== 'booked' &&
      other.end_date < today
  );
  return carts
    .map((cart) => ({
      cart,
      availability: getAvailability(cart, subject, conflicting, overdue),
    }))
    .sort(
      (left, right) =>
        AVAILABILITY_ORDER.indexOf(left.availability.kind) -
          AVAILABILITY_ORDER.indexOf(right.availability.kind) ||
        compareCartNumbers(left.cart.number, right.cart.number)
    );
}
