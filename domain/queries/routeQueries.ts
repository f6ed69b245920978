import { type Query, createCompanyQuery } from '@/domain/database/query';
import type { CalendarDate } from '@/domain/time/types';

export function queryDriverStops(
  companyId: string,
  driverId: string,
  date: CalendarDate
): Query<'stops'> {
  return createCompanyQuery('stops', companyId, [
    ['driver_id', '==', driverId],
    ['date', '==', date],
  ]);
}

export function queryUserStopEvents(
  companyId: string,
  userId: string,
  stopId: string
): Query<'stop_events'> {
  return createCompanyQuery('stop_events', companyId, [
    ['user_id', '==', userId],
    ['stop_id', '==', stopId],
  ]);
}
