import { type Query, createCompanyQuery } from '@/domain/database/query';

/** Has no date range, so it includes overdue rentals. */
export function queryCartHolders(
  companyId: string,
  cartId: string
): Query<'bookings'> {
  return createCompanyQuery('bookings', companyId, [
    ['held_cart_ids', 'array-contains', cartId],
  ]);
}
