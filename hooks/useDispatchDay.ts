import { useSession } from '@/contexts/sessionContext';
import { addDocuments, indexById } from '@/domain/database/mergeDocuments';
import {
  type DispatchDay,
  buildDispatchDay,
} from '@/domain/dispatch/buildDispatchDay';
import { queryBookingsById } from '@/domain/queries/dispatchQueries';
import {
  queryBookingsByEndDate,
  queryBookingsByStartDate,
  queryStopsByDate,
} from '@/domain/queries/syncQueries';
import { addCalendarDays } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';

import { combineLoadStates } from './combineLoadStates';
import { useData } from './useData';
import { useDataLoadState } from './useDataLoadState';
import { useDocuments } from './useDocuments';
import type { LoadState } from './useLoadState';
import { useNow } from './useNow';

const MAX_IN_FILTER_VALUES = 30;

/** Returns the live state of `date`. Today and tomorrow need no request. */
export function useDispatchDay(date: CalendarDate): {
  day: DispatchDay;
  loadState: LoadState;
} {
  const { companyId } = useSession();
  const now = useNow();
  const { today, timeZone, ...synced } = useData((data) => ({
    today: data.today,
    timeZone: data.company.timezone,
    stops: data.stops,
    bookings: data.bookings,
    users: data.users,
    shifts: data.shifts,
    videos: data.videos,
  }));
  const syncState = useDataLoadState();
  const isSynced = date === today || date === addCalendarDays(today, 1);

  const stops = useDocuments(
    isSynced ? null : queryStopsByDate(companyId, date, date)
  );
  const startingBookings = useDocuments(
    isSynced ? null : queryBookingsByStartDate(companyId, date, date)
  );
  const endingBookings = useDocuments(
    isSynced ? null : queryBookingsByEndDate(companyId, date, date)
  );
  const loadState = combineLoadStates(
    syncState,
    stops,
    startingBookings,
    endingBookings
  );
  const bookings = addDocuments(synced.bookings, [
    ...startingBookings.documents,
    ...endingBookings.documents,
  ]);

  // A cart exchange or a reopened pickup is on neither of its booking's dates.
  const missingBookingIds = [
    ...new Set(stops.documents.map((stop) => stop.booking_id)),
  ].filter((id) => !bookings[id]);
  const otherBookings = useDocuments(
    loadState.status === 'ready' && missingBookingIds.length > 0
      ? queryBookingsById(
          companyId,
          missingBookingIds.slice(0, MAX_IN_FILTER_VALUES)
        )
      : null
  );

  const documents = {
    ...synced,
    stops: isSynced ? synced.stops : indexById(stops.documents),
    bookings: addDocuments(bookings, otherBookings.documents),
  };
  return {
    day: buildDispatchDay(documents, date, now, timeZone),
    loadState,
  };
}
