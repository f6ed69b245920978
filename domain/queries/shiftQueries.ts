import { type Query, createCompanyQuery } from '@/domain/database/query';
import type { Instant } from '@/domain/time/types';

import { queryUserShiftsSince } from './syncQueries';

/** Newest first, for paging. */
export function queryUserShifts(
  companyId: string,
  userId: string
): Query<'shifts'> {
  return createCompanyQuery('shifts', companyId, [['user_id', '==', userId]], {
    orderBy: ['clock_in', 'desc'],
  });
}

/** Returns the shift that starts at `clockIn` and the one before it. */
export function queryShiftAndPrevious(
  companyId: string,
  userId: string,
  clockIn: Instant
): Query<'shifts'> {
  return createCompanyQuery(
    'shifts',
    companyId,
    [
      ['user_id', '==', userId],
      ['clock_in', '<=', clockIn],
    ],
    { orderBy: ['clock_in', 'desc'], limit: 2 }
  );
}

/** Returns the shift that starts at `clockIn` and the one after it. */
export function queryShiftAndNext(
  companyId: string,
  userId: string,
  clockIn: Instant
): Query<'shifts'> {
  return {
    ...queryUserShiftsSince(companyId, userId, clockIn),
    orderBy: ['clock_in', 'asc'],
    limit: 2,
  };
}

/** `until` is exclusive. */
export function queryShiftsBetween(
  companyId: string,
  since: Instant,
  until: Instant
): Query<'shifts'> {
  return createCompanyQuery('shifts', companyId, [
    ['clock_in', '>=', since],
    ['clock_in', '<', until],
  ]);
}

/** `until` is exclusive. */
export function queryUserShiftsBetween(
  companyId: string,
  userId: string,
  since: Instant,
  until: Instant
): Query<'shifts'> {
  return createCompanyQuery('shifts', companyId, [
    ['user_id', '==', userId],
    ['clock_in', '>=', since],
    ['clock_in', '<', until],
  ]);
}

export function queryShiftPoints(
  companyId: string,
  userId: string,
  shiftId: string
): Query<'points'> {
  return createCompanyQuery('points', companyId, [
    ['user_id', '==', userId],
    ['shift_id', '==', shiftId],
  ]);
}

export function queryStopsCompletedByUser(
  companyId: string,
  userId: string,
  since: Instant,
  until: Instant
): Query<'stops'> {
  return createCompanyQuery(
    'stops',
    companyId,
    [
      ['completed_by', '==', userId],
      ['completed_at', '>=', since],
      ['completed_at', '<=', until],
    ],
    { orderBy: ['completed_at', 'asc'] }
  );
}
