import { useSession } from '@/contexts/sessionContext';
import { addDocuments } from '@/domain/database/mergeDocuments';
import {
  queryBookingsByEndDate,
  queryBookingsByStartDate,
} from '@/domain/queries/syncQueries';
import {
  type RentalVisit,
  listRentalVisits,
} from '@/domain/rentals/rentalVisits';
import { DAYS_PER_WEEK, addCalendarDays } from '@/domain/time/calendarDates';
import type { CalendarDate } from '@/domain/time/types';

import { combineLoadStates } from './combineLoadStates';
import { useData } from './useData';
import { useDocuments } from './useDocuments';
import type { LoadState } from './useLoadState';

export interface WeekVisitsResult extends LoadState {
  visits: RentalVisit[];
}

export function useWeekVisits(weekStart: CalendarDate): WeekVisitsResult {
  const { companyId } = useSession();
  const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
  const starting = useDocuments(
    queryBookingsByStartDate(companyId, weekStart, weekEnd)
  );
  const ending = useDocuments(
    queryBookingsByEndDate(companyId, weekStart, weekEnd)
  );
  const syncedBookings = useData((state) => state.bookings);
  const stops = useData((state) => state.stops);
  const today = useData((state) => state.today);
  const unsyncedBookings = [...starting.documents, ...ending.documents].filter(
    ({ id }) => !syncedBookings[id]
  );
  const bookings = addDocuments(syncedBookings, unsyncedBookings);

  return {
    ...combineLoadStates(starting, ending),
    visits: listRentalVisits(bookings, Object.values(stops), weekStart, weekEnd)
      .filter(({ date }) => date >= weekStart && date <= weekEnd)
      // A rental whose carts came back early keeps its planned pickup date.
      .filter(
        ({ booking, date }) => booking.status !== 'completed' || date <= today
      ),
  };
}
