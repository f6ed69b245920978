import { type Query, createCompanyQuery } from '@/domain/database/query';
import { UNFINISHED_STOP_STATUSES } from '@/domain/stops/stopStatus';
import type { CalendarDate, Instant } from '@/domain/time/types';

const NOTIFICATION_LIMIT = 50;

export function queryStopsByDate(
  companyId: string,
  firstDate: CalendarDate,
  lastDate: CalendarDate
): Query<'stops'> {
  return createCompanyQuery('stops', companyId, [
    ['date', '>=', firstDate],
    ['date', '<=', lastDate],
  ]);
}

export function queryOverdueStops(
  companyId: string,
  today: CalendarDate
): Query<'stops'> {
  return createCompanyQuery('stops', companyId, [
    ['status', 'in', UNFINISHED_STOP_STATUSES],
    ['date', '<', today],
  ]);
}

export function queryStopsCompletedSince(
  companyId: string,
  since: Instant
): Query<'stops'> {
  return createCompanyQuery('stops', companyId, [
    ['completed_at', '>=', since],
  ]);
}

export function queryBookingStops(
  companyId: string,
  bookingId: string
): Query<'stops'> {
  return createCompanyQuery('stops', companyId, [
    ['booking_id', '==', bookingId],
  ]);
}

export function queryActiveBookings(companyId: string): Query<'bookings'> {
  return createCompanyQuery('bookings', companyId, [
    ['status', '==', 'active'],
  ]);
}

export function queryBookingsByStartDate(
  companyId: string,
  firstDate: CalendarDate,
  lastDate: CalendarDate
): Query<'bookings'> {
  return createCompanyQuery('bookings', companyId, [
    ['start_date', '>=', firstDate],
    ['start_date', '<=', lastDate],
  ]);
}

export function queryBookingsByEndDate(
  companyId: string,
  firstDate: CalendarDate,
  lastDate: CalendarDate
): Query<'bookings'> {
  return createCompanyQuery('bookings', companyId, [
    ['end_date', '>=', firstDate],
    ['end_date', '<=', lastDate],
  ]);
}

/** The part of `queryBookingsByEndDate` that `queryBookingsByStartDate` lacks. */
export function queryCarriedOverBookings(
  companyId: string,
  firstDate: CalendarDate,
  lastDate: CalendarDate
): Query<'bookings'> {
  return createCompanyQuery('bookings', companyId, [
    ['end_date', '>=', firstDate],
    ['end_date', '<=', lastDate],
    ['start_date', '<', firstDate],
  ]);
}

export function queryUnresolvedAlerts(companyId: string): Query<'alerts'> {
  return createCompanyQuery('alerts', companyId, [['resolved_at', '==', null]]);
}

export function queryPendingVideos(companyId: string): Query<'videos'> {
  return createCompanyQuery('videos', companyId, [['state', '==', 'queued']]);
}

export function queryOpenShifts(companyId: string): Query<'shifts'> {
  return createCompanyQuery('shifts', companyId, [['open', '==', true]]);
}

export function queryUserPendingVideos(
  companyId: string,
  userId: string
): Query<'videos'> {
  return createCompanyQuery('videos', companyId, [
    ['user_id', '==', userId],
    ['state', '==', 'queued'],
  ]);
}

export function queryUserVideosSince(
  companyId: string,
  userId: string,
  since: Instant
): Query<'videos'> {
  return createCompanyQuery('videos', companyId, [
    ['user_id', '==', userId],
    ['created_at', '>=', since],
  ]);
}

/** Filters on `applied_at`, so it includes an old inspection that arrived late. */
export function queryUserInspectionsSince(
  companyId: string,
  userId: string,
  since: Instant
): Query<'inspections'> {
  return createCompanyQuery('inspections', companyId, [
    ['user_id', '==', userId],
    ['applied_at', '>=', since],
  ]);
}

export function queryUserShiftsSince(
  companyId: string,
  userId: string,
  since: Instant
): Query<'shifts'> {
  return createCompanyQuery('shifts', companyId, [
    ['user_id', '==', userId],
    ['clock_in', '>=', since],
  ]);
}

export function queryUserOpenShifts(
  companyId: string,
  userId: string
): Query<'shifts'> {
  return createCompanyQuery('shifts', companyId, [
    ['user_id', '==', userId],
    ['open', '==', true],
  ]);
}

export function queryUserNotifications(
  companyId: string,
  userId: string
): Query<'notifications'> {
  return createCompanyQuery(
    'notifications',
    companyId,
    [['user_id', '==', userId]],
    { orderBy: ['sent_at', 'desc'], limit: NOTIFICATION_LIMIT }
  );
}
