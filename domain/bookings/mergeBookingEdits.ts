import { type BookingField, getChangedFields } from './bookingDetails';
import type { BookingDetails } from './bookingSchema';

/** Fields that are valid only together, so a merge takes them from one edit. */
const FIELD_GROUPS: BookingField[][] = [
  ['address', 'town'],
  ['dropoff_window_start', 'dropoff_window_end'],
  ['pickup_window_start', 'pickup_window_end'],
];

/** Returns `remote` with the changes from `base` to `local` applied on top. */
export function mergeBookingEdits<T extends BookingDetails>(
  base: Partial<Record<BookingField, unknown>> & { cart_ids?: unknown[] },
  local: BookingDetails,
  remote: T
): T {
  const localFields = getChangedFields(base, local).flatMap(
    (field) => FIELD_GROUPS.find((group) => group.includes(field)) ?? field
  );
  const cartIds = [...new Set([...remote.cart_ids, ...local.cart_ids])].filter(
    (cartId) =>
      !base.cart_ids?.includes(cartId) ||
      (local.cart_ids.includes(cartId) && remote.cart_ids.includes(cartId))
  );
  return {
    ...remote,
    ...Object.fromEntries(localFields.map((field) => [field, local[field]])),
    cart_ids: cartIds,
  };
}
