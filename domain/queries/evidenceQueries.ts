import { type Query, createCompanyQuery } from '@/domain/database/query';

export function queryBookingInspections(
  companyId: string,
  bookingId: string
): Query<'inspections'> {
  return createCompanyQuery('inspections', companyId, [
    ['booking_id', '==', bookingId],
  ]);
}

/** Newest first, for paging. */
export function queryTruckChecks(companyId: string): Query<'inspections'> {
  return createCompanyQuery(
    'inspections',
    companyId,
    [['kind', 'in', ['truck_morning', 'truck_eod']]],
    { orderBy: ['completed_at', 'desc'] }
  );
}

/** Newest first, for paging. */
export function queryChecksByTruck(
  companyId: string,
  truckId: string
): Query<'inspections'> {
  return createCompanyQuery(
    'inspections',
    companyId,
    [['truck_id', '==', truckId]],
    { orderBy: ['completed_at', 'desc'] }
  );
}

/** Newest first. Unlike `cart_ids`, stops include rentals in which the cart was replaced. */
export function queryCartHistory(
  companyId: string,
  cartId: string
): Query<'stops'> {
  return createCompanyQuery(
    'stops',
    companyId,
    [
      ['cart_id', '==', cartId],
      ['status', '==', 'done'],
    ],
    { orderBy: ['completed_at', 'desc'] }
  );
}

/** The pickups that collected `cartId` although they were planned for another cart. */
export function queryUnplannedPickups(
  companyId: string,
  cartId: string
): Query<'stops'> {
  return createCompanyQuery('stops', companyId, [
    ['collected_cart_id', '==', cartId],
  ]);
}
