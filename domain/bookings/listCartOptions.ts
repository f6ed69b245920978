import { compareCartNumbers } from '@/domain/fleet/compareCartNumbers';
import type { Cart } from '@/domain/fleet/types';
import type { CalendarDate } from '@/domain/time/types';

import {
  type ConflictSubject,
  allowsTurnover,
  listConflictingHolders,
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

function getAvailability(
  cart: Cart,
  subject: ConflictSubject,
  holders: Booking[],
  today: CalendarDate
): CartAvailability {
  const overdueBooking = holders.find(
    (other) =>
      other.id !== subject.id &&
      other.status !== 'booked' &&
      other.end_date < today
  );
  if (overdueBooking) return { kind: 'overdue', booking: overdueBooking };
  if (cart.status === 'maintenance') return { kind: 'maintenance' };

  const conflicting = listConflictingHolders(subject, cart.id, holders);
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
  const holdersByCartId = groupByHeldCart(bookings);
  return carts
    .map((cart) => ({
      cart,
      availability: getAvailability(
        cart,
        subject,
        holdersByCartId.get(cart.id) ?? [],
        today
      ),
    }))
    .sort(
      (left, right) =>
        AVAILABILITY_ORDER.indexOf(left.availability.kind) -
          AVAILABILITY_ORDER.indexOf(right.availability.kind) ||
        compareCartNumbers(left.cart.number, right.cart.number)
    );
}
