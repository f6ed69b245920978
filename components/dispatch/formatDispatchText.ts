import type {
  DispatchDay,
  DriverWorkload,
} from '@/domain/dispatch/buildDispatchDay';
import { findCurrentStop } from '@/domain/dispatch/findCurrentStop';
import type { Stop } from '@/domain/stops/types';
import { t } from '@/translation';

export function formatStopAddress(stop: Stop, day: DispatchDay): string {
  return day.bookings[stop.booking_id]?.address ?? t('route.missingBooking');
}

/** Returns "At 214 Sandpiper Lane", "Next: 8 Cove Road" or why there is no next stop. */
export function formatDriverActivity(
  workload: DriverWorkload,
  day: DispatchDay
): string {
  const stop = findCurrentStop(workload, day.date);
  if (stop) {
    const isAtStop =
      day.isToday && stop.date === day.date && stop.status === 'arrived';
    return t(isAtStop ? 'dispatch.driver.at' : 'dispatch.driver.next', {
      address: formatStopAddress(stop, day),
    });
  }
  if (workload.unfinishedStops.length > 0) {
    return t('dispatch.driver.blocked');
  }
  return t(
    workload.stopCount > 0
      ? 'dispatch.driver.allDone'
      : 'dispatch.driver.noStops'
  );
}

/** The clock status describes the present, so other days have none. */
export function formatClockStatus(
  { openShift }: DriverWorkload,
  day: DispatchDay
): string | undefined {
  if (!day.isToday) return undefined;
  return t(
    openShift ? 'dispatch.driver.clockedIn' : 'dispatch.driver.clockedOut'
  );
}

export function formatSkippedStops(skippedCount: number): string | undefined {
  return skippedCount > 0
    ? t('dispatch.skipped', { count: skippedCount })
    : undefined;
}
