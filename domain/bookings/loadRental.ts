import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import { queryBookingStops } from '@/domain/queries/syncQueries';
import type { Transaction } from '@/domain/services/database';
import type { Stop } from '@/domain/stops/types';

import type { Booking } from './types';

/** A booking with all of its stops, canceled ones included. */
export interface Rental {
  booking: Booking;
  stops: Stop[];
}

export async function loadRental(
  transaction: Transaction,
  companyId: string,
  bookingId: string
): Promise<Rental | null> {
  const booking = await getCompanyDocument(
    transaction,
    companyId,
    'bookings',
    bookingId
  );
  if (!booking) return null;
  return {
    booking,
    stops: await transaction.query(queryBookingStops(companyId, bookingId)),
  };
}
