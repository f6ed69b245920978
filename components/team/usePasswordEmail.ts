import { useState } from 'react';

import { useAppRuntime } from '@/contexts/appContext';
import { useSession } from '@/contexts/sessionContext';
import { t } from '@/translation';

interface PasswordEmailHandle {
  isSending: boolean;
  /** Never rejects. `message` describes the result to the user. */
  sendPasswordEmail: (
    email: string
  ) => Promise<{ ok: boolean; message: string }>;
}

/** Sends Firebase's password reset email, with which a member also sets their first password. */
export function usePasswordEmail(): PasswordEmailHandle {
  const { sessionManager } = useAppRuntime();
  const { isDemo } = useSession().services;
  const [isSending, setIsSending] = useState(false);

  return {
    isSending,
    async sendPasswordEmail(email) {
      setIsSending(true);
      const result = await sessionManager.sendPasswordReset(email);
      setIsSending(false);
      if (!result.ok) {
        return { ok: false, message: t(`signIn.failures.${result.code}`) };
      }
      return {
        ok: true,
        message: isDemo
          ? t('team.passwordEmail.demo')
          : t('team.passwordEmail.sentTo', { email }),
      };
    },
  };
}
