import { useSession } from '@/contexts/sessionContext';
import type { AlertSubjects } from '@/domain/alerts/listAlertFixes';
import type { Alert } from '@/domain/alerts/types';
import { queryBookingStops } from '@/domain/queries/syncQueries';
import { useData } from '@/hooks/useData';
import { useDocuments } from '@/hooks/useDocuments';

export function useAlertSubjects({
  details,
  user_id: userId,
}: Alert): AlertSubjects {
  const { companyId } = useSession();
  const references = 'booking_id' in details ? details : undefined;
  const subjects = useData((data) => ({
    driver: data.users[userId],
    cart: references && data.carts[references.cart_id],
    booking: references && data.bookings[references.booking_id],
  }));
  const { documents } = useDocuments(
    references ? queryBookingStops(companyId, references.booking_id) : null
  );
  return { ...subjects, bookingStops: documents };
}
