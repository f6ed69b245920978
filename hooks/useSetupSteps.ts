import { useSession } from '@/contexts/sessionContext';
import { queryAnyBooking } from '@/domain/queries/teamQueries';

import { useData } from './useData';
import { useDocuments } from './useDocuments';

export interface SetupStep {
  name: 'carts' | 'truck' | 'drivers' | 'booking';
  isDone: boolean;
}

/**
 * Returns an owner's first-run steps, or null once the company has a driver and
 * a booking. Past ones count, so a company is not new again after its season.
 */
export function useSetupSteps(): SetupStep[] | null {
  const { companyId } = useSession();
  const { isSyncedOwner, hasCart, hasTruck, hasDriver, hasSyncedBooking } =
    useData((state) => ({
      isSyncedOwner: state.user.role === 'owner' && state.syncedDate !== null,
      hasCart: Object.keys(state.carts).length > 0,
      hasTruck: Object.keys(state.trucks).length > 0,
      hasDriver: Object.values(state.users).some(
        (user) => user.role === 'driver'
      ),
      hasSyncedBooking: Object.keys(state.bookings).length > 0,
    }));
  const anyBooking = useDocuments(
    isSyncedOwner && !hasSyncedBooking ? queryAnyBooking(companyId) : null
  );
  const hasBooking = hasSyncedBooking || anyBooking.documents.length > 0;
  const isBookingMissing = !hasBooking && anyBooking.status === 'ready';
  if (!isSyncedOwner || (hasCart && hasDriver && !isBookingMissing)) {
    return null;
  }

  return [
    { name: 'carts', isDone: hasCart },
    { name: 'truck', isDone: hasTruck },
    { name: 'drivers', isDone: hasDriver },
    { name: 'booking', isDone: hasBooking },
  ];
}
