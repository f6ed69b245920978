import { number, string } from 'yup';

import { MAX_NAME_LENGTH } from '@/domain/validation/limits';

import { isValidCartNumber, stripCartLabels } from './parseCartNumbers';

export const MAX_SEAT_COUNT = 14;

export const cartNumberSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? stripCartLabels(value) : value
  )
  .required('number_required')
  .test(
    'format',
    'number_invalid',
    (value) => !value || isValidCartNumber(value)
  );

export const seatCountSchema = number()
  .required()
  .integer()
  .min(1)
  .max(MAX_SEAT_COUNT);

export const truckNameSchema = string().trim().required().max(MAX_NAME_LENGTH);
