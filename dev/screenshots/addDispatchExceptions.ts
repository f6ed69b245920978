import type { DocumentLists } from '@/domain/database/collections';
import { createOpenStop } from '@/domain/stops/stopStatus';
import type { Stop } from '@/domain/stops/types';
import { addCalendarDays } from '@/domain/time/calendarDates';

export const BLOCKED_STOP_ID = 'sample-46-palmetto-circle-dropoff-1';
const LATE_STOP_ID = 'sample-8-cove-road-pickup-1';
const OVERDUE_STOP_IDS = [
  'sample-740-inlet-road-pickup-1',
  'sample-902-beach-club-road-pickup-1',
];
const PENDING_VIDEO_PATTERN = /live-oak|tarpon|foxfire|eli-truck/;

function addException(stop: Stop): Stop {
  if (stop.id === BLOCKED_STOP_ID) {
    return { ...stop, blocked_reason: 'no_access' };
  }
  if (stop.id === LATE_STOP_ID) {
    return { ...stop, window_start: '08:00', window_end: '09:00' };
  }
  return OVERDUE_STOP_IDS.includes(stop.id)
    ? { ...stop, date: addCalendarDays(stop.date, -1) }
    : stop;
}

/** Adds a blocked stop, a late stop, two overdue stops and four pending videos. */
export function addDispatchExceptions({
  stops,
  videos,
}: Required<DocumentLists>): DocumentLists {
  return {
    stops: stops.map(addException),
    videos: videos.map((video) =>
      PENDING_VIDEO_PATTERN.test(video.id)
        ? { ...video, state: 'queued' }
        : video
    ),
  };
}

export function unassignStops({
  stops,
}: Required<DocumentLists>): DocumentLists {
  return {
    stops: stops.map((stop) =>
      stop.status === 'done' ? stop : createOpenStop(stop)
    ),
  };
}
