import type { Transaction } from '@/domain/services/database';

import type { CompletionChanges } from './completeStop';
import { releaseUncollectedCart } from './releaseUncollectedCart';

/** Writes the result of completing a stop of `bookingId`. */
export async function writeCompletion(
  transaction: Transaction,
  bookingId: string,
  { stops, bookings, carts }: CompletionChanges
): Promise<void> {
  stops.forEach((stop) => transaction.set('stops', stop));
  bookings.forEach((booking) => transaction.set('bookings', booking));
  for (const cart of carts) {
    transaction.set('carts', cart);
    await releaseUncollectedCart(
      transaction,
      cart.company_id,
      cart.id,
      bookingId
    );
  }
}
