import { type Query, createCompanyQuery } from '@/domain/database/query';

/** Firestore accepts 1 to 30 `bookingIds`. */
export function queryBookingsById(
  companyId: string,
  bookingIds: readonly string[]
): Query<'bookings'> {
  return createCompanyQuery('bookings', companyId, [['id', 'in', bookingIds]]);
}
