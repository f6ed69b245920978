import { useSession } from '@/contexts/sessionContext';
import type { Booking } from '@/domain/bookings/types';
import { createIdQuery } from '@/domain/database/query';
import type { Stop } from '@/domain/stops/types';

import { useData } from './useData';
import { useDocuments } from './useDocuments';
import type { LoadState } from './useLoadState';

interface StopDetail extends LoadState {
  stop: Stop | undefined;
  booking: Booking | undefined;
}

/**
 * Returns the phone's copy of a stop and its booking, which includes unsent
 * changes. Only a stop outside the synced range is read from the server.
 */
export function useStopDetail(stopId: string): StopDetail {
  const { companyId } = useSession();
  const syncedStop = useData((data) => data.stops[stopId]);
  const stopResult = useDocuments(
    syncedStop ? null : createIdQuery('stops', companyId, stopId)
  );
  const stop = syncedStop ?? stopResult.documents[0];

  const syncedBooking = useData(
    (data) => stop && data.bookings[stop.booking_id]
  );
  const bookingResult = useDocuments(
    stop && !syncedBooking
      ? createIdQuery('bookings', companyId, stop.booking_id)
      : null
  );
  const { status, retryLoad } = stop ? bookingResult : stopResult;

  return {
    stop,
    booking: syncedBooking ?? bookingResult.documents[0],
    status,
    retryLoad,
  };
}
