import { object, string } from 'yup';

import { accountEmailSchema } from '@/domain/users/accountEmailSchema';
import { translator } from '@/translation';

export const credentialsSchema = object({
  email: accountEmailSchema,
  password: string().required(translator.t('signIn.passwordRequired')),
});

export const resetRequestSchema = credentialsSchema.pick(['email']);
