import { string } from 'yup';

import { MAX_NAME_LENGTH } from './limits';

/** A name or an address, as one line with single spaces. */
export const shortTextSchema = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : value
  )
  .max(MAX_NAME_LENGTH, 'text_too_long');
