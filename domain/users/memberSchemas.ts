import { type InferType, object, string } from 'yup';

import { toE164 } from '@/domain/phone/phoneNumbers';
import { MAX_NAME_LENGTH } from '@/domain/validation/limits';
import { shortTextSchema } from '@/domain/validation/shortTextSchema';

import { ROLES } from './types';

/** yup accepts `kim@example`, which no mail reaches. */
const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z][a-z0-9-]+$/;

/** The fields that a user can change. Error messages are codes, which the forms translate. */
export const profileDetailsSchema = object({
  full_name: shortTextSchema.required('name_required'),
  phone: string()
    .transform((value: unknown) =>
      typeof value === 'string' ? (toE164(value) ?? value.trim()) : value
    )
    .defined()
    .test({
      message: 'phone_invalid',
      test: (phone) => !phone || toE164(phone) !== null,
    }),
});

export const memberDetailsSchema = profileDetailsSchema.shape({
  email: string()
    .transform((value: unknown) =>
      // Contacts apps wrap copied text in invisible direction marks.
      typeof value === 'string'
        ? value
            .replace(/\p{Cf}/gu, '')
            .trim()
            .toLowerCase()
        : value
    )
    .required('email_invalid')
    .max(MAX_NAME_LENGTH, 'text_too_long')
    .email('email_invalid')
    .matches(TOP_LEVEL_DOMAIN_PATTERN, 'email_invalid'),
  role: string().oneOf(ROLES).required(),
});

export type ProfileDetails = InferType<typeof profileDetailsSchema>;
export type MemberDetails = InferType<typeof memberDetailsSchema>;
