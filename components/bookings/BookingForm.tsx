import { type ReactElement, useState } from 'react';

import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import type { FieldErrors } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { StackScreen } from '@/components/ui/StackScreen';
import { presentToast } from '@/components/ui/presentToast';
import { useFormExit } from '@/components/ui/useFormExit';
import { GUEST_FIELDS } from '@/domain/bookings/bookingDetails';
import type { BookingInput } from '@/domain/bookings/bookingSchema';
import type { Booking } from '@/domain/bookings/types';
import { formatDateRange } from '@/domain/time/formatDates';
import { useCommand } from '@/hooks/useCommand';
import { t } from '@/translation';

import type { BookingFailure } from './BookingFailureBanner';
import { BookingStatusBadge } from './BookingStatusBadge';
import { GuestStep } from './GuestStep';
import { NewerEditDialog } from './NewerEditDialog';
import { ScheduleStep } from './ScheduleStep';
import { SummaryStep } from './SummaryStep';
import { formatBookingError } from './formatBooking';
import { useBookingForm } from './useBookingForm';
import { FORM_STEPS, type FormStep, useFormSteps } from './useFormSteps';

interface BookingFormProps {
  /** Null for a new booking. */
  booking: Booking | null;
  /** The step of an existing booking to open over its summary. */
  initialStep?: FormStep;
}

function getInvalidStep(errors: FieldErrors<BookingInput>): FormStep {
  return GUEST_FIELDS.some((field) => errors[field]) ? 'guest' : 'schedule';
}

export function BookingForm({
  booking,
  initialStep,
}: BookingFormProps): ReactElement {
  const { form, values, errors, isDirty, getRemoteChanges, rebaseForm } =
    useBookingForm(booking);
  const { step, nextStep, openStep, goBack } = useFormSteps(
    booking ? ['summary', ...(initialStep ? [initialStep] : [])] : ['guest']
  );
  const { dialogProps, closeForm } = useFormExit(isDirty);
  const { execute, isPending } = useCommand('saveBooking');
  const [failure, setFailure] = useState<BookingFailure | null>(null);
  const [newerBooking, setNewerBooking] = useState<Booking | null>(null);
  if (failure && step !== 'summary') setFailure(null);
  const stepNumber = FORM_STEPS.indexOf(step) + 1;

  async function saveBooking(
    input: BookingInput,
    turnoverIds: string[]
  ): Promise<void> {
    setFailure(null);
    const response = await execute({
      ...input,
      turnover_booking_ids: turnoverIds,
    });
    if (!response.ok) {
      if (response.code === 'booking_changed') {
        setNewerBooking(response.booking);
      } else {
        setFailure(response);
      }
      return;
    }

    void notificationAsync(NotificationFeedbackType.Success);
    presentToast({
      title: t('bookings.form.saved'),
      ...(response.has_coordinates
        ? {
            message: `${input.guest_name} · ${formatDateRange(input.start_date, input.end_date)}`,
          }
        : {
            message: t('bookings.form.savedWithoutPosition'),
            tone: 'warning',
          }),
    });
    closeForm();
  }

  function submitForm(turnoverIds: string[]): Promise<void> {
    return form.handleSubmit(
      (input) => saveBooking(input, turnoverIds),
      (fieldErrors) => openStep(getInvalidStep(fieldErrors))
    )();
  }

  // Unlike `trigger`, `handleSubmit` makes an error clear as the user corrects it.
  function submitStep(): Promise<void> {
    return form.handleSubmit(
      () => openStep(nextStep),
      (fieldErrors) => {
        if (getInvalidStep(fieldErrors) === step) return;
        form.clearErrors();
        openStep(nextStep);
      }
    )();
  }

  function renderFooter(): ReactElement | null {
    if (step !== 'summary') {
      const cartErrorCode = step === 'schedule' && errors.cart_ids?.message;
      return (
        <>
          {cartErrorCode ? (
            <FieldMessage error={formatBookingError(cartErrorCode)} />
          ) : null}
          <Button
            label={t(
              nextStep === 'summary'
                ? 'bookings.form.review'
                : 'common.continue'
            )}
            onPress={submitStep}
          />
        </>
      );
    }
    if (booking?.status === 'canceled') return null;
    return (
      <Button
        label={t(booking ? 'bookings.form.update' : 'bookings.form.create')}
        disabled={booking !== null && !isDirty}
        loading={isPending}
        onPress={() => submitForm([])}
      />
    );
  }

  return (
    <StackScreen
      {...(booking
        ? {
            title: t('bookings.form.editTitle'),
            trailing: <BookingStatusBadge status={booking.status} />,
          }
        : {
            title: t('bookings.newBooking'),
            caption: t('bookings.form.stepCount', {
              step: stepNumber,
              total: FORM_STEPS.length,
            }),
            progress: stepNumber / FORM_STEPS.length,
          })}
      layout="fill"
      onBack={goBack}
      footer={renderFooter()}
    >
      {step === 'guest' && (
        <GuestStep
          form={form}
          values={values}
        />
      )}
      {step === 'schedule' && (
        <ScheduleStep
          form={form}
          values={values}
          errors={errors}
          booking={booking}
        />
      )}
      {step === 'summary' && (
        <SummaryStep
          values={values}
          booking={booking}
          failure={failure}
          onOpenStep={(targetStep) => {
            if (!isPending) openStep(targetStep);
          }}
          onAcceptTurnover={submitForm}
          onRemoved={closeForm}
        />
      )}
      {newerBooking && (
        <NewerEditDialog
          changedFields={getRemoteChanges(newerBooking)}
          onResolve={(options) => rebaseForm(newerBooking, options)}
          onClose={() => setNewerBooking(null)}
        />
      )}
      <DiscardDialog {...dialogProps} />
    </StackScreen>
  );
}
