import { type ObjectSchema, object, string } from 'yup';

import { MAX_SEAT_COUNT, seatCountSchema } from '@/domain/fleet/fleetSchemas';
import {
  type CartNumbersResult,
  MAX_CARTS_PER_REQUEST,
  MAX_CART_NUMBER_LENGTH,
} from '@/domain/fleet/parseCartNumbers';
import { t } from '@/translation';

const LIMITS = {
  maxNumberLength: MAX_CART_NUMBER_LENGTH,
  maxCartCount: MAX_CARTS_PER_REQUEST,
  maxSeatCount: MAX_SEAT_COUNT,
};

export interface CartFormValues {
  numbers: string;
  seats: string;
}

export function createCartFormSchema(
  parseNumbers: (text: string) => CartNumbersResult
): ObjectSchema<CartFormValues> {
  return object({
    numbers: string()
      .defined()
      .test((text, { createError }) => {
        const result = parseNumbers(text);
        return (
          result.ok ||
          createError({
            message: t(`fleet.errors.${result.code}`, LIMITS),
          })
        );
      }),
    seats: string()
      .defined()
      .test('range', t('fleet.errors.seats_invalid', LIMITS), (text) =>
        seatCountSchema.isValidSync(Number(text))
      ),
  });
}
