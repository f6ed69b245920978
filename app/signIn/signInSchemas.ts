import { object, string } from 'yup';

import { emailSchema } from '@/domain/users/emailSchema';
import { translator } from '@/translation';

export const credentialsSchema = object({
  email: emailSchema,
  password: string().required(translator.t('signIn.passwordRequired')),
});

export const resetRequestSchema = credentialsSchema.pick(['email']);
