import { object, string } from 'yup';

import { accountEmailSchema } from '@/domain/users/accountEmailSchema';
import { t } from '@/translation';

export const credentialsSchema = object({
  email: accountEmailSchema,
  password: string().required(t('signIn.passwordRequired')),
});

export const resetRequestSchema = credentialsSchema.pick(['email']);
