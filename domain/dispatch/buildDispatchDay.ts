import type { Booking } from '@/domain/bookings/types';
import type { DocumentMaps } from '@/domain/database/collections';
import { findOpenShift } from '@/domain/shifts/shiftTimes';
import type { Shift } from '@/domain/shifts/types';
import { isStopLate } from '@/domain/stops/isStopLate';
import {
  compareStopsBySequence,
  compareStopsByWindow,
} from '@/domain/stops/routeOrder';
import { isStopUnfinished } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';
import { getCompanyDate, getCompanyDateTime } from '@/domain/time/companyTime';
import type { CalendarDate } from '@/domain/time/types';
import type { User } from '@/domain/users/types';
import type { Video } from '@/domain/videos/types';

import { isActiveDriver } from './assignment';

/** One driver's part of a `DispatchDay`. Each list is in route order. */
export interface DriverWorkload {
  driver: User;
  unfinishedStops: Stop[];
  doneStops: Stop[];
  stopCount: number;
  lateCount: number;
  openShift: Shift | null;
}

export interface DispatchDay {
  date: CalendarDate;
  isToday: boolean;
  /** Today includes overdue stops, and earlier stops that were completed today. */
  stops: Stop[];
  openStops: Stop[];
  lateStops: Stop[];
  /** Oldest first. Today includes every pending video, so none drops out of view. */
  pendingVideos: Video[];
  /** Active drivers, and former drivers who have stops on this day. */
  workloads: DriverWorkload[];
  bookings: Record<string, Booking>;
}

type DispatchDocuments = Pick<
  DocumentMaps,
  'stops' | 'bookings' | 'users' | 'shifts' | 'videos'
>;

function compareWorkloads(left: DriverWorkload, right: DriverWorkload): number {
  return (
    Math.sign(right.stopCount) - Math.sign(left.stopCount) ||
    left.driver.full_name.localeCompare(right.driver.full_name)
  );
}

export function buildDispatchDay(
  documents: DispatchDocuments,
  date: CalendarDate,
  now: Date,
  timeZone: string
): DispatchDay {
  const companyNow = getCompanyDateTime(now, timeZone);
  const isToday = date === companyNow.date;

  function isOnDay(stop: Stop): boolean {
    if (stop.status === 'canceled') return false;
    if (stop.date === date) return true;
    if (!isToday) return false;
    return stop.completed_at
      ? getCompanyDate(stop.completed_at, timeZone) === date
      : stop.date < date;
  }

  const stops = Object.values(documents.stops)
    .filter(isOnDay)
    .sort(compareStopsByWindow);
  const lateStops = stops.filter((stop) => isStopLate(stop, companyNow));

  function buildWorkload(driver: User): DriverWorkload {
    const route = stops
      .filter((stop) => stop.driver_id === driver.id)
      .sort(compareStopsBySequence);
    return {
      driver,
      unfinishedStops: route.filter(isStopUnfinished),
      doneStops: route.filter((stop) => stop.status === 'done'),
      stopCount: route.length,
      lateCount: lateStops.filter((stop) => stop.driver_id === driver.id)
        .length,
      openShift: findOpenShift(documents.shifts, driver.id),
    };
  }

  return {
    date,
    isToday,
    stops,
    lateStops,
    openStops: stops.filter((stop) => stop.status === 'open'),
    pendingVideos: Object.values(documents.videos)
      .filter(
        (video) =>
          video.state === 'queued' &&
          (isToday || stops.some((stop) => stop.id === video.stop_id))
      )
      .sort(
        (left, right) =>
          Date.parse(left.created_at) - Date.parse(right.created_at)
      ),
    workloads: Object.values(documents.users)
      .map(buildWorkload)
      .filter(
        ({ driver, stopCount }) => isActiveDriver(driver) || stopCount > 0
      )
      .sort(compareWorkloads),
    bookings: documents.bookings,
  };
}
