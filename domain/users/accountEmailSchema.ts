import { string } from 'yup';

import { MAX_NAME_LENGTH } from '@/domain/validation/limits';

/** yup accepts `kim@example`, which is not deliverable. */
const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z][a-z0-9-]+$/;

/** An account's email, in lower case. Error messages are codes, which the forms translate. */
export const accountEmailSchema = string()
  .transform((value: unknown) =>
    // Contacts apps wrap copied text in invisible direction marks.
    typeof value === 'string' ? value.replace(/\p{Cf}/gu, '') : value
  )
  .trim()
  .lowercase()
  .required('email_invalid')
  .max(MAX_NAME_LENGTH, 'text_too_long')
  .email('email_invalid')
  .matches(TOP_LEVEL_DOMAIN_PATTERN, 'email_invalid');
