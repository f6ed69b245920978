import { type ReactElement, useEffect, useRef } from 'react';

import type { ScrollView } from 'react-native';

import { useNavigation } from '@react-navigation/native';
import IconMapPinOff from '@tabler/icons-react-native/IconMapPinOff';
import IconVideo from '@tabler/icons-react-native/IconVideo';

import { Banner } from '@/components/ui/Banner';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { BookingInput } from '@/domain/bookings/bookingSchema';
import type { Booking } from '@/domain/bookings/types';
import { t } from '@/translation';

import {
  type BookingFailure,
  BookingFailureBanner,
} from './BookingFailureBanner';
import { BookingSummaryCard } from './BookingSummaryCard';
import { RemoveBookingButton } from './RemoveBookingButton';
import { StepTitle } from './StepTitle';
import type { FormStep } from './useFormSteps';

interface SummaryStepProps {
  values: BookingInput;
  booking: Booking | null;
  failure: BookingFailure | null;
  onOpenStep: (step: FormStep) => void;
  onAcceptTurnover: (bookingIds: string[]) => void;
  onRemoved: () => void;
}

export function SummaryStep({
  values,
  booking,
  failure,
  onOpenStep,
  onAcceptTurnover,
  onRemoved,
}: SummaryStepProps): ReactElement {
  const navigation = useNavigation();
  const scrollRef = useRef<ScrollView>(null);
  const isCanceled = booking?.status === 'canceled';
  const isFinished = isCanceled || booking?.status === 'completed';

  useEffect(() => {
    if (failure) scrollRef.current?.scrollTo({ y: 0 });
  }, [failure]);

  return (
    <ScrollBody ref={scrollRef}>
      <StepTitle
        title={booking?.guest_name ?? t('bookings.form.steps.summary')}
      />
      <BookingFailureBanner
        failure={failure}
        onAcceptTurnover={onAcceptTurnover}
        onChangeSchedule={() => onOpenStep('schedule')}
      />
      {booking?.lat === null && !isFinished && (
        <Banner
          tone="warning"
          icon={IconMapPinOff}
          message={t('bookings.form.savedWithoutPosition')}
          onPress={() => onOpenStep('guest')}
        />
      )}
      {booking && (
        <Banner
          icon={IconVideo}
          title={t('bookings.form.evidence')}
          onPress={() =>
            navigation.navigate(
              'RentalDetail',
              { bookingId: booking.id },
              { pop: true }
            )
          }
        />
      )}
      <BookingSummaryCard
        values={values}
        onEditGuest={isCanceled ? undefined : () => onOpenStep('guest')}
        onEditSchedule={isFinished ? undefined : () => onOpenStep('schedule')}
      />
      {booking && (
        <>
          <RemoveBookingButton
            action="cancel"
            booking={booking}
            onRemoved={onRemoved}
          />
          <RemoveBookingButton
            action="delete"
            booking={booking}
            onRemoved={onRemoved}
          />
        </>
      )}
    </ScrollBody>
  );
}
