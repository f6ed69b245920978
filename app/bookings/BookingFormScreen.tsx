import type { ReactElement } from 'react';

import IconCalendarX from '@tabler/icons-react-native/IconCalendarX';

import type { StackScreenProps } from '@/app/navigation/routes';
import { BookingForm } from '@/components/bookings/BookingForm';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { useSession } from '@/contexts/sessionContext';
import { createIdQuery } from '@/domain/database/query';
import { useDocuments } from '@/hooks/useDocuments';
import { t } from '@/translation';

export function BookingFormScreen({
  navigation,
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
        <EmptyState
          icon={IconCalendarX}
          title={t('bookings.notFound.title')}
          message={t('bookings.notFound.message')}
          action={{
            label: t('common.close'),
            onPress: () => navigation.goBack(),
          }}
        />
      </LoadGuard>
    </StackScreen>
  );
}
