import { loadRental } from '@/domain/bookings/loadRental';
import { getCompanyDocument } from '@/domain/database/getCompanyDocument';
import type { Transaction } from '@/domain/services/database';
import type { Stop } from '@/domain/stops/types';

import type { CompletionTarget } from './completeStop';

/** Returns null unless `cartId` and the booking belong to the stop's company. */
export async function loadCompletionTarget(
  transaction: Transaction,
  stop: Stop,
  cartId: string
): Promise<CompletionTarget | null> {
  const companyId = stop.company_id;
  const [company, rental, cart] = await Promise.all([
    transaction.get('companies', companyId),
    loadRental(transaction, companyId, stop.booking_id),
    getCompanyDocument(transaction, companyId, 'carts', cartId),
  ]);
  if (!company || !rental || !cart) return null;

  const inspections = await Promise.all(
    rental.stops
      .filter(({ type }) => type === 'pickup')
      .flatMap((pickup) => pickup.inspection_id ?? [])
      .map((id) => transaction.get('inspections', id))
  );
  return {
    company,
    stop,
    cart,
    booking: rental.booking,
    bookingStops: rental.stops,
    pickupInspections: inspections.filter((inspection) => inspection !== null),
  };
}
