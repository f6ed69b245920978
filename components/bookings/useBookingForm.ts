import { useEffect, useState } from 'react';

import {
  type FieldErrors,
  type UseFormReturn,
  useForm,
  useFormState,
  useWatch,
} from 'react-hook-form';

import { createFormResolver } from '@/components/ui/createFormResolver';
import { useSession } from '@/contexts/sessionContext';
import { createBookingDefaults } from '@/domain/bookings/bookingDefaults';
import {
  type BookingField,
  getChangedFields,
  pickBookingDetails,
} from '@/domain/bookings/bookingDetails';
import {
  type BookingInput,
  bookingInputSchema,
} from '@/domain/bookings/bookingSchema';
import { mergeBookingEdits } from '@/domain/bookings/mergeBookingEdits';
import type { Booking } from '@/domain/bookings/types';
import { formatE164 } from '@/domain/phone/phoneNumbers';
import { getCompanyDateTime } from '@/domain/time/companyTime';
import { useData } from '@/hooks/useData';

interface BookingFormState {
  form: UseFormReturn<BookingInput>;
  values: BookingInput;
  errors: FieldErrors<BookingInput>;
  isDirty: boolean;
  /** Returns the fields in which `latest` differs from the revision being edited. */
  getRemoteChanges: (latest: Booking) => BookingField[];
  /** Continues the edit from `latest`, with or without the unsaved changes. */
  rebaseForm: (latest: Booking, options: { keepsChanges: boolean }) => void;
}

function toFormValues(booking: Booking): BookingInput {
  return {
    ...pickBookingDetails(booking),
    guest_phone: formatE164(booking.guest_phone),
    booking_id: booking.id,
    revision: booking.revision,
  };
}

/** The state of the form for `booking`, which is null for a new one. */
export function useBookingForm(booking: Booking | null): BookingFormState {
  const { clock, createId } = useSession().services;
  const timeZone = useData((state) => state.company.timezone);
  const [initialValues] = useState(() =>
    booking
      ? toFormValues(booking)
      : {
          ...createBookingDefaults(
            getCompanyDateTime(clock.getNow(), timeZone)
          ),
          booking_id: createId(),
          revision: 0,
        }
  );
  const form = useForm<BookingInput>({
    defaultValues: initialValues,
    resolver: createFormResolver(bookingInputSchema),
  });
  const { control, reset, setValues } = form;
  const { errors, defaultValues = initialValues } = useFormState({ control });
  const values = useWatch({ control, compute: (current) => ({ ...current }) });
  const isDirty = getChangedFields(defaultValues, values).length > 0;

  // An unchanged form follows the stored booking.
  useEffect(() => {
    if (booking && !isDirty && booking.revision > values.revision) {
      reset(toFormValues(booking));
    }
  }, [booking, isDirty, reset, values.revision]);

  return {
    form,
    values,
    errors,
    isDirty,
    getRemoteChanges: (latest) =>
      getChangedFields(defaultValues, toFormValues(latest)),
    rebaseForm(latest, { keepsChanges }) {
      const latestValues = toFormValues(latest);
      reset(latestValues);
      if (keepsChanges) {
        setValues(mergeBookingEdits(defaultValues, values, latestValues));
      }
    },
  };
}
