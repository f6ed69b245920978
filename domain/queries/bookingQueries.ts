import { type Query, createCompanyQuery } from '@/domain/database/query';
import type { CalendarDate } from '@/domain/time/types';

/** A finished rental holds no cart, so the result does not grow with history. */
export function queryBookingsHoldingCarts(
  companyId: string,
  cartIds: readonly string[],
  firstDate: CalendarDate
): Query<'bookings'> {
  return createCompanyQuery('bookings', companyId, [
    ['held_cart_ids', 'array-contains-any', cartIds],
    ['end_date', '>=', firstDate],
  ]);
}

export function queryOverlappingBookings(
  companyId: string,
  firstDate: CalendarDate,
  lastDate: CalendarDate
): Query<'bookings'> {
  return createCompanyQuery('bookings', companyId, [
    ['end_date', '>=', firstDate],
    ['start_date', '<=', lastDate],
  ]);
}

export function queryUpcomingBookings(companyId: string): Query<'bookings'> {
  return createCompanyQuery(
    'bookings',
    companyId,
    [['status', '==', 'booked']],
    { orderBy: ['start_date', 'asc'] }
  );
}

export function queryPastBookings(companyId: string): Query<'bookings'> {
  return createCompanyQuery(
    'bookings',
    companyId,
    [
      ['deleted', '==', false],
      ['status', 'in', ['completed', 'canceled']],
    ],
    { orderBy: ['end_date', 'desc'] }
  );
}

export function queryBookingsByToken(
  companyId: string,
  token: string
): Query<'bookings'> {
  return createCompanyQuery(
    'bookings',
    companyId,
    [
      ['deleted', '==', false],
      ['search_tokens', 'array-contains', token],
    ],
    { orderBy: ['start_date', 'desc'] }
  );
}

export function queryBookingsByCart(
  companyId: string,
  cartId: string
): Query<'bookings'> {
  return createCompanyQuery(
    'bookings',
    companyId,
    [
      ['deleted', '==', false],
      ['cart_ids', 'array-contains', cartId],
    ],
    { orderBy: ['start_date', 'desc'] }
  );
}
