import { compareCartNumbers } from '@/domain/fleet/compareCartNumbers';
import type { Cart } from '@/domain/fleet/types';
import type { CalendarDate } from '@/domain/time/types';

import {
  type ConflictSubject,
  allowsTurnover,
  hasDateConflict,
} from './cartConflicts';
import { groupByHeldCart } from './groupByHeldCart';
import type { Booking } from './types';

type CartAvailability =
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

/** `conflicting` and `overdue` are bookings that hold `cart`. */
function getAvailability(
  cart: Cart,
  subject: ConflictSubject,
  conflicting: Booking[] = [],
  overdue: Booking[] = []
): CartAvailability {
  if (overdue[0]) return { kind: 'overdue', booking: overdue[0] };
  if (cart.status === 'maintenance') return { kind: 'maintenance' };

  const blockingBooking = conflicting.find(
    (booking) => !allowsTurnover(subject, booking)
  );
  if (blockingBooking) return { kind: 'booked', booking: blockingBooking };
  return conflicting[0]
    ? { kind: 'turnover', booking: conflicting[0] }
    : { kind: 'free' };
}

/** Returns `carts` with their availability for `subject`, the most available first. */
export function listCartOptions(
  carts: readonly Cart[],
  subject: ConflictSubject,
  bookings: readonly Booking[],
  today: CalendarDate
): CartOption[] {
  const conflicting = groupByHeldCart(
    bookings.filter((other) => hasDateConflict(subject, other))
  );
  const overdue = groupByHeldCart(
    bookings.filter(
      (other) =>
        other.id !== subject.id &&
        other.status !== 'booked' &&
        other.end_date < today
    )
  );
  return carts
    .map((cart) => ({
      cart,
      availability: getAvailability(
        cart,
        subject,
        conflicting.get(cart.id),
        overdue.get(cart.id)
      ),
    }))
    .sort(
      (left, right) =>
        AVAILABILITY_ORDER.indexOf(left.availability.kind) -
          AVAILABILITY_ORDER.indexOf(right.availability.kind) ||
        compareCartNumbers(left.cart.number, right.cart.number)
    );
}
