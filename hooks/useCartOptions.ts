import { useSession } from '@/contexts/sessionContext';
import type { ConflictSubject } from '@/domain/bookings/cartConflicts';
import {
  type CartOption,
  listCartOptions,
} from '@/domain/bookings/listCartOptions';
import { indexById } from '@/domain/database/mergeDocuments';
import { queryOverlappingBookings } from '@/domain/queries/bookingQueries';

import { useData } from './useData';
import { useDocuments } from './useDocuments';
import type { LoadState } from './useLoadState';

/** Returns every cart, retired ones included, with its availability for `subject`. */
export function useCartOptions(
  subject: ConflictSubject
): LoadState & { options: CartOption[] } {
  const { companyId } = useSession();
  const carts = useData((state) => state.carts);
  const today = useData((state) => state.today);
  // Overdue rentals do not overlap the dates, but are in the synced range.
  const syncedBookings = useData((state) => state.bookings);
  const { documents, ...loadState } = useDocuments(
    queryOverlappingBookings(companyId, subject.start_date, subject.end_date)
  );
  const bookings = Object.values({
    ...syncedBookings,
    ...indexById(documents),
  });

  return {
    ...loadState,
    options: listCartOptions(Object.values(carts), subject, bookings, today),
  };
}
