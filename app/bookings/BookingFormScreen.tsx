import type { ReactElement } from 'react';

import IconCalendarX from '@tabler/icons-react-native/IconCalendarX';

import type { StackScreenProps } from '@/app/navigation/routes';
import { BookingForm } from '@/components/bookings/BookingForm';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useSession } from '@/contexts/sessionContext';
import { createIdQuery } from '@/domain/database/query';
import { useDocuments } from '@/hooks/useDocuments';
import { t } from '@/translation';

export function BookingFormScreen({
  route,
}: StackScreenProps<'BookingForm'>): ReactElement {
  const { companyId } = useSession();
  const { bookingId, step } = route.params ?? {};
  const {
    documents: [booking],
    ...loadState
  } = useDocuments(
    bookingId ? createIdQuery('bookings', companyId, bookingId) : null
  );

  if (!bookingId) return <BookingForm booking={null} />;
  if (booking) {
    return (
      <BookingForm
        key={booking.id}
        booking={booking}
        initialStep={step}
      />
    );
  }

  return (
    <StackScreen title={t('bookings.form.editTitle')}>
      <LoadGuard {...loadState}>
        <NotFoundState
          icon={IconCalendarX}
          title={t('bookings.notFound.title')}
          message={t('bookings.notFound.message')}
        />
      </LoadGuard>
    </StackScreen>
  );
}
