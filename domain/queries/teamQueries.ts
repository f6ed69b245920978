import { type Query, createCompanyQuery } from '@/domain/database/query';
import { UNFINISHED_STOP_STATUSES } from '@/domain/stops/stopStatus';

export function queryOwners(companyId: string): Query<'users'> {
  return createCompanyQuery('users', companyId, [['role', '==', 'owner']]);
}

export function queryDriverUnfinishedStops(
  companyId: string,
  driverId: string
): Query<'stops'> {
  return createCompanyQuery('stops', companyId, [
    ['driver_id', '==', driverId],
    ['status', 'in', UNFINISHED_STOP_STATUSES],
  ]);
}

export function queryAnyBooking(companyId: string): Query<'bookings'> {
  return createCompanyQuery('bookings', companyId, [], { limit: 1 });
}
