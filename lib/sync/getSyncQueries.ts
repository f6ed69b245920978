import type { DocumentMaps } from '@/domain/database/collections';
import { matchesQuery } from '@/domain/database/evaluateQuery';
import {
  type Query,
  createCompanyQuery,
  createIdQuery,
} from '@/domain/database/query';
import {
  queryActiveBookings,
  queryBookingsByStartDate,
  queryCarriedOverBookings,
  queryOpenShifts,
  queryOverdueStops,
  queryPendingVideos,
  queryStopsByDate,
  queryStopsCompletedSince,
  queryUnresolvedAlerts,
  queryUserInspectionsSince,
  queryUserNotifications,
  queryUserOpenShifts,
  queryUserPendingVideos,
  queryUserShiftsSince,
  queryUserVideosSince,
} from '@/domain/queries/syncQueries';
import {
  DAYS_PER_WEEK,
  addCalendarDays,
  getWeekStart,
} from '@/domain/time/calendarDates';
import { toInstant } from '@/domain/time/companyTime';
import type { CalendarDate } from '@/domain/time/types';
import type { Profile } from '@/lib/session/profile';

/** Returns the bounded set of queries that the phone keeps synced on `today`. */
export function getRangeQueries(
  { user, company }: Profile,
  today: CalendarDate
): Query[] {
  const weekStart = getWeekStart(today);
  const nextWeekEnd = addCalendarDays(weekStart, 2 * DAYS_PER_WEEK - 1);
  const todayStart = toInstant(today, '00:00', company.timezone);
  const historyStart = toInstant(
    addCalendarDays(today, -DAYS_PER_WEEK),
    '00:00',
    company.timezone
  );

  const sharedQueries: Query[] = [
    queryStopsByDate(company.id, today, addCalendarDays(today, 1)),
    queryOverdueStops(company.id, today),
    queryStopsCompletedSince(company.id, todayStart),
    queryActiveBookings(company.id),
    queryBookingsByStartDate(company.id, weekStart, nextWeekEnd),
    queryCarriedOverBookings(company.id, weekStart, nextWeekEnd),
    createCompanyQuery('carts', company.id),
    createCompanyQuery('trucks', company.id),
    createIdQuery('companies', company.id, company.id),
    queryUserNotifications(company.id, user.id),
  ];
  const roleQueries: Query[] =
    user.role === 'driver'
      ? [
          queryUserShiftsSince(company.id, user.id, historyStart),
          queryUserOpenShifts(company.id, user.id),
          queryUserInspectionsSince(company.id, user.id, historyStart),
          queryUserVideosSince(company.id, user.id, historyStart),
          queryUserPendingVideos(company.id, user.id),
        ]
      : [
          createCompanyQuery('users', company.id),
          queryUnresolvedAlerts(company.id),
          queryOpenShifts(company.id),
          queryPendingVideos(company.id),
        ];
  return [...sharedQueries, ...roleQueries];
}

/** Returns a query for each referenced booking that `rangeQueries` do not cover. */
export function getReferenceQueries(
  companyId: string,
  documents: DocumentMaps,
  rangeQueries: readonly Query[]
): Query[] {
  const bookingQueries = rangeQueries.filter(
    (query) => query.collection === 'bookings'
  );
  const bookingIds = new Set([
    ...Object.values(documents.stops).map((stop) => stop.booking_id),
    ...Object.values(documents.alerts).flatMap(({ details }) =>
      'booking_id' in details ? details.booking_id : []
    ),
  ]);
  return [...bookingIds]
    .filter((bookingId) => {
      const booking = documents.bookings[bookingId];
      return (
        !booking ||
        !bookingQueries.some((query) => matchesQuery(booking, query))
      );
    })
    .map((bookingId) => createIdQuery('bookings', companyId, bookingId));
}
