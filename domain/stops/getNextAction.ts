import type { TruckInspectionKind } from '@/domain/inspections/types';
import { getCompanyDate } from '@/domain/time/companyTime';
import type { CalendarDate } from '@/domain/time/types';

import type { DriverRoute } from './buildDriverRoute';
import type { Stop } from './types';

export type NextAction =
  | { kind: 'stop'; stop: Stop }
  | { kind: TruckInspectionKind }
  | { kind: 'clock_out' };

/** `skipped` also applies when the company has no truck. */
export type TruckCheckState = 'due' | 'done' | 'skipped';

export interface DriverDay {
  today: CalendarDate;
  timeZone: string;
  route: DriverRoute;
  truckChecks: Record<TruckInspectionKind, TruckCheckState>;
  isClockedIn: boolean;
}

export function findNextStop(
  dueStops: readonly Stop[],
  today: CalendarDate
): Stop | undefined {
  const unblockedStops = dueStops.filter((stop) => !stop.blocked_reason);
  // Today's windows can still be met, so they come before overdue stops.
  return unblockedStops.find(({ date }) => date === today) ?? unblockedStops[0];
}

/**
 * Returns the next of: the morning truck check, each stop that is not blocked,
 * the end-of-day truck check, and clocking out.
 */
export function getNextAction({
  today,
  timeZone,
  route,
  truckChecks,
  isClockedIn,
}: DriverDay): NextAction | null {
  const stop = findNextStop(route.dueStops, today);
  const hasStartedRoute =
    route.doneStops.some(
      ({ close_reason, completed_at }) =>
        close_reason === null &&
        completed_at !== null &&
        getCompanyDate(completed_at, timeZone) === today
    ) ||
    route.dueStops.some(
      ({ date, status, blocked_reason }) =>
        date === today && (status === 'arrived' || blocked_reason !== null)
    );

  if (stop) {
    return truckChecks.truck_morning === 'due' && !hasStartedRoute
      ? { kind: 'truck_morning' }
      : { kind: 'stop', stop };
  }
  const hasFinishedRoute = hasStartedRoute || route.doneStops.length > 0;
  if (!hasFinishedRoute && truckChecks.truck_eod !== 'done') return null;
  if (truckChecks.truck_eod === 'due') return { kind: 'truck_eod' };
  return isClockedIn ? { kind: 'clock_out' } : null;
}
