import type { ReactElement } from 'react';

import IconCalendarX from '@tabler/icons-react-native/IconCalendarX';
import IconPencil from '@tabler/icons-react-native/IconPencil';

import type { StackScreenProps } from '@/app/navigation/routes';
import { InspectionCard } from '@/components/evidence/InspectionCard';
import { RecoverCartBanner } from '@/components/fleet/RecoverCartBanner';
import { CartEvidenceCard } from '@/components/rentals/CartEvidenceCard';
import { RentalSummary } from '@/components/rentals/RentalSummary';
import { RentalTimeline } from '@/components/rentals/RentalTimeline';
import { LoadGuard } from '@/components/shell/LoadGuard';
import { PartialDataBanner } from '@/components/shell/PartialDataBanner';
import { IconButton } from '@/components/ui/IconButton';
import { NotFoundState } from '@/components/ui/NotFoundState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { hasRentalStarted } from '@/domain/bookings/bookingProgress';
import { buildTimeline } from '@/domain/rentals/buildTimeline';
import {
  listCartEvidence,
  listExtraInspections,
} from '@/domain/rentals/listCartEvidence';
import { combineLoadStates } from '@/hooks/combineLoadStates';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { useMergedDocument } from '@/hooks/useMergedDocument';
import { useRentalEvidence } from '@/hooks/useRentalEvidence';
import { t } from '@/translation';

export function RentalDetailScreen({
  navigation,
  route,
}: StackScreenProps<'RentalDetail'>): ReactElement {
  const { bookingId } = route.params;
  const hasOfficeRole = useHasOfficeRole();
  const { document: booking, ...loadState } = useMergedDocument(
    'bookings',
    bookingId
  );
  const evidence = useRentalEvidence(bookingId);
  const { stops, inspections } = evidence;

  // A late Check In can deliver the cart of a deleted booking.
  if (!booking || (booking.deleted && !hasRentalStarted(stops))) {
    return (
      <StackScreen title={t('rentals.detail.title')}>
        <LoadGuard {...combineLoadStates(loadState, evidence)}>
          <NotFoundState
            icon={IconCalendarX}
            title={t('rentals.detail.missingTitle')}
            message={t('rentals.detail.missingMessage')}
          />
        </LoadGuard>
      </StackScreen>
    );
  }

  const isCanceled = booking.status === 'canceled';
  const extraInspections = listExtraInspections(stops, inspections);

  return (
    <StackScreen
      key={bookingId}
      title={t('rentals.detail.title')}
      trailing={
        hasOfficeRole &&
        !isCanceled && (
          <IconButton
            icon={IconPencil}
            label={t('rentals.detail.edit')}
            onPress={() =>
              navigation.navigate('BookingForm', { bookingId }, { pop: true })
            }
          />
        )
      }
    >
      <RentalSummary booking={booking} />
      <PartialDataBanner
        loadState={evidence}
        message={t('rentals.detail.partial')}
      />
      {booking.uncollected_cart_ids.map((cartId) => (
        <RecoverCartBanner
          key={cartId}
          cartId={cartId}
          reason="leftBehind"
        />
      ))}
      {listCartEvidence(stops, isCanceled ? [] : booking.cart_ids).map(
        (cartEvidence) => (
          <CartEvidenceCard
            key={cartEvidence.key}
            booking={booking}
            cartEvidence={cartEvidence}
            rentalEvidence={evidence}
          />
        )
      )}
      {extraInspections.length > 0 && (
        <SectionHeader title={t('evidence.extra')} />
      )}
      {extraInspections.map((inspection) => (
        <InspectionCard
          key={inspection.id}
          inspection={inspection}
        />
      ))}
      <SectionHeader title={t('rentals.timeline.title')} />
      <RentalTimeline events={buildTimeline(booking, stops, inspections)} />
    </StackScreen>
  );
}
