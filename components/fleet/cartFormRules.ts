import { type ObjectSchema, object, string } from 'yup';

import type { CartNumberTaken } from '@/domain/fleet/findTakenNumbers';
import { MAX_SEAT_COUNT, seatCountSchema } from '@/domain/fleet/fleetSchemas';
import {
  type CartNumbersResult,
  MAX_CARTS_PER_REQUEST,
  MAX_CART_NUMBER_LENGTH,
} from '@/domain/fleet/parseCartNumbers';
import { translator } from '@/translation';

const MAX_LISTED_NUMBER_COUNT = 8;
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
            message: translator.t(`fleet.errors.${result.code}`, LIMITS),
          })
        );
      }),
    seats: string()
      .defined()
      .test(
        'range',
        translator.t('fleet.errors.seats_invalid', LIMITS),
        (text) => seatCountSchema.isValidSync(Number(text))
      ),
  });
}

/** Returns "7, 12", or "101, 102, 103 … 140" for a long list. */
export function formatCartNumbers(numbers: readonly string[]): string {
  if (numbers.length <= MAX_LISTED_NUMBER_COUNT) return numbers.join(', ');
  return translator.t('fleet.form.moreNumbers', {
    numbers: numbers.slice(0, 3).join(', '),
    last: numbers.at(-1) ?? '',
  });
}

export function formatTakenNumbers({
  numbers,
  includes_retired: includesRetired,
}: CartNumberTaken): string {
  const text = translator.t('fleet.form.taken', {
    count: numbers.length,
    numbers: formatCartNumbers(numbers),
  });
  return includesRetired
    ? `${text} ${translator.t('fleet.form.takenByRetired')}`
    : text;
}
