import { type BookingDetails, bookingSchema } from './bookingSchema';

export type BookingField = keyof BookingDetails;

export const GUEST_FIELDS: BookingField[] = [
  'guest_name',
  'guest_phone',
  'address',
  'town',
  'gate_pass',
  'gate_code',
  'waiver_signed',
  'notes',
];

export const SCHEDULE_FIELDS: BookingField[] = [
  'start_date',
  'dropoff_window_start',
  'dropoff_window_end',
  'end_date',
  'pickup_window_start',
  'pickup_window_end',
  'cart_ids',
];

/** Returns `source` without any field that the office does not enter. */
export function pickBookingDetails(source: BookingDetails): BookingDetails {
  return bookingSchema.cast(source, { stripUnknown: true });
}

export function getChangedFields(
  before: Partial<Record<BookingField, unknown>>,
  after: BookingDetails,
  fields = [...GUEST_FIELDS, ...SCHEDULE_FIELDS]
): BookingField[] {
  return fields.filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field])
  );
}
