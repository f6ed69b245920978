import type { ReactElement } from 'react';

import type { FieldErrors, UseFormReturn } from 'react-hook-form';

import { adjustSchedule } from '@/domain/bookings/bookingDefaults';
import { SCHEDULE_FIELDS } from '@/domain/bookings/bookingDetails';
import {
  type StopSchedule,
  getStopSchedule,
} from '@/domain/bookings/bookingSchedule';
import type { BookingInput } from '@/domain/bookings/bookingSchema';
import type { Booking } from '@/domain/bookings/types';
import type { StopType } from '@/domain/stops/types';
import { useCheckedInCartIds } from '@/hooks/useCheckedInCartIds';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { CartPicker } from './CartPicker';
import { StepTitle } from './StepTitle';
import { StopScheduleFields } from './StopScheduleFields';

const DATE_AND_WINDOW_FIELDS = SCHEDULE_FIELDS.filter(
  (field) => field !== 'cart_ids'
);

interface ScheduleStepProps {
  form: UseFormReturn<BookingInput>;
  values: BookingInput;
  errors: FieldErrors<BookingInput>;
  booking: Booking | null;
}

export function ScheduleStep({
  form: { setValue, setValues, trigger },
  values,
  errors,
  booking,
}: ScheduleStepProps): ReactElement {
  const today = useData((state) => state.today);
  const checkedInCartIds = useCheckedInCartIds(booking);
  // A date that was changed before the Check In arrived can still be changed back.
  const isDropoffLocked =
    booking?.status === 'active' && booking.start_date === values.start_date;

  function changeSchedule(type: StopType, schedule: StopSchedule): void {
    setValues(adjustSchedule(values, type, schedule));
    void trigger(DATE_AND_WINDOW_FIELDS);
  }

  function toggleCart(cartId: string): void {
    const cartIds = values.cart_ids.includes(cartId)
      ? values.cart_ids.filter((id) => id !== cartId)
      : [...values.cart_ids, cartId];
    setValue('cart_ids', cartIds, { shouldValidate: cartIds.length > 0 });
  }

  return (
    <CartPicker
      subject={{
        ...values,
        id: values.booking_id,
        turnover_booking_ids: booking?.turnover_booking_ids ?? [],
      }}
      role="checkbox"
      selectedIds={values.cart_ids}
      lockedIds={checkedInCartIds}
      onToggle={toggleCart}
      header={
        <>
          <StepTitle title={t('bookings.form.steps.schedule')} />
          <StopScheduleFields
            type="dropoff"
            value={getStopSchedule(values, 'dropoff')}
            onChange={(schedule) => changeSchedule('dropoff', schedule)}
            minimumDate={
              booking && booking.start_date < today ? booking.start_date : today
            }
            disabled={isDropoffLocked}
          />
          <StopScheduleFields
            type="pickup"
            value={getStopSchedule(values, 'pickup')}
            onChange={(schedule) => changeSchedule('pickup', schedule)}
            minimumDate={values.start_date}
            dateErrorCode={errors.end_date?.message}
            windowErrorCode={errors.pickup_window_end?.message}
          />
        </>
      }
    />
  );
}
