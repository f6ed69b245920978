import { object, string } from 'yup';

import { translator } from '@/translation';

export const credentialsSchema = object({
  email: string()
    .trim()
    .required(translator.t('signIn.emailRequired'))
    .email(translator.t('signIn.emailInvalid')),
  password: string().required(translator.t('signIn.passwordRequired')),
});

export const resetRequestSchema = credentialsSchema.pick(['email']);
