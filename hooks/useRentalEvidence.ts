import { useSession } from '@/contexts/sessionContext';
import type { Inspection } from '@/domain/inspections/types';
import { queryBookingInspections } from '@/domain/queries/evidenceQueries';
import { queryBookingStops } from '@/domain/queries/syncQueries';
import type { Stop } from '@/domain/stops/types';

import { combineLoadStates } from './combineLoadStates';
import type { LoadState } from './useLoadState';
import { useMergedDocuments } from './useMergedDocuments';

export interface RentalEvidence extends LoadState {
  stops: Stop[];
  inspections: Inspection[];
}

export function useRentalEvidence(
  bookingId: string | undefined
): RentalEvidence {
  const { companyId } = useSession();
  const stops = useMergedDocuments(
    bookingId ? queryBookingStops(companyId, bookingId) : null
  );
  const inspections = useMergedDocuments(
    bookingId ? queryBookingInspections(companyId, bookingId) : null
  );
  return {
    ...combineLoadStates(stops, inspections),
    stops: stops.documents,
    inspections: inspections.documents,
  };
}
