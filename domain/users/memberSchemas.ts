import { type InferType, object, string } from 'yup';

import { toE164 } from '@/domain/phone/phoneNumbers';
import { shortTextSchema } from '@/domain/validation/shortTextSchema';

import { accountEmailSchema } from './accountEmailSchema';
import { ROLES } from './types';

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
  email: accountEmailSchema,
  role: string().oneOf(ROLES).required(),
});

export type ProfileDetails = InferType<typeof profileDetailsSchema>;
export type MemberDetails = InferType<typeof memberDetailsSchema>;
