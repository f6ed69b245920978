import { isValid } from 'date-fns/isValid';
import { type InferType, array, boolean, number, object, string } from 'yup';

import { idSchema } from '@/domain/database/idSchema';
import { toE164 } from '@/domain/phone/phoneNumbers';
import { countDaysBetween, toLocalDate } from '@/domain/time/calendarDates';
import {
  MAX_BOOKING_DAYS,
  MAX_CARTS_PER_BOOKING,
  MAX_NOTE_LENGTH,
} from '@/domain/validation/limits';
import { shortTextSchema } from '@/domain/validation/shortTextSchema';

/** The schema's messages are these codes, which the form translates. */
export const BOOKING_ERROR_CODES = [
  'name_required',
  'phone_invalid',
  'address_required',
  'town_required',
  'text_too_long',
  'note_too_long',
  'date_order',
  'too_many_days',
  'window_order',
  'same_day_order',
  'carts_required',
  'too_many_carts',
] as const;

const guestPhoneSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? (toE164(value) ?? '') : value
  )
  .required('phone_invalid');

export const calendarDateSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}-\d{2}$/)
  .test((date) => Boolean(date) && isValid(toLocalDate(date)));

export const timeOfDaySchema = string()
  .required()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Returns a schema for a time after the one in the sibling `startField`. */
export function createWindowEndSchema(
  startField: string
): typeof timeOfDaySchema {
  return timeOfDaySchema.test({
    message: 'window_order',
    test: (end, { parent }) => end > parent[startField],
  });
}

/** The bookings with which the caller accepts a same-day turnover. */
export const turnoverIdsSchema = array(idSchema).max(2 * MAX_CARTS_PER_BOOKING);

export const bookingSchema = object({
  guest_name: shortTextSchema.required('name_required'),
  guest_phone: guestPhoneSchema,
  address: shortTextSchema.required('address_required'),
  town: shortTextSchema.required('town_required'),
  gate_pass: boolean().required(),
  gate_code: shortTextSchema.defined(),
  waiver_signed: boolean().required(),
  notes: string().trim().max(MAX_NOTE_LENGTH, 'note_too_long').defined(),
  start_date: calendarDateSchema,
  end_date: calendarDateSchema
    .test({
      message: 'date_order',
      test: (endDate, { parent }) => endDate >= parent.start_date,
    })
    .test({
      message: 'too_many_days',
      // yup also runs this test when either date is missing.
      test: (endDate, { parent }) =>
        countDaysBetween(String(parent.start_date), String(endDate)) <
        MAX_BOOKING_DAYS,
    }),
  dropoff_window_start: timeOfDaySchema,
  dropoff_window_end: createWindowEndSchema('dropoff_window_start'),
  pickup_window_start: timeOfDaySchema,
  pickup_window_end: createWindowEndSchema('pickup_window_start').test({
    message: 'same_day_order',
    test: (end, { parent }) =>
      parent.start_date !== parent.end_date ||
      end > parent.dropoff_window_start,
  }),
  cart_ids: array(idSchema)
    .transform((ids: unknown) => (Array.isArray(ids) ? [...new Set(ids)] : ids))
    .required()
    .min(1, 'carts_required')
    .max(MAX_CARTS_PER_BOOKING, 'too_many_carts'),
});

/** The fields of a booking that the office enters. */
export type BookingDetails = InferType<typeof bookingSchema>;

/** Validates the booking form and the input of `saveBooking`. */
export const bookingInputSchema = bookingSchema.shape({
  /** The client generates the id of a new booking, so a repeat finds it. */
  booking_id: idSchema,
  /** The revision that was edited; 0 for a new booking. */
  revision: number().integer().min(0).required(),
});

export type BookingInput = InferType<typeof bookingInputSchema>;
