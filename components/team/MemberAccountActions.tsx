import { type ReactElement, useState } from 'react';

import IconMailForward from '@tabler/icons-react-native/IconMailForward';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';

import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { presentToast } from '@/components/ui/presentToast';
import { isLastOwner } from '@/domain/users/isLastOwner';
import type { User } from '@/domain/users/types';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import { DeactivateMemberDialog } from './DeactivateMemberDialog';
import { usePasswordEmail } from './usePasswordEmail';

interface MemberAccountActionsProps {
  member: User;
}

/** An owner's actions on an active member's account. */
export function MemberAccountActions({
  member,
}: MemberAccountActionsProps): ReactElement {
  const users = useData((state) => state.users);
  const { sendPasswordEmail, isSending } = usePasswordEmail();
  const [isConfirming, setIsConfirming] = useState(false);

  async function resendPasswordEmail(): Promise<void> {
    const { ok, message } = await sendPasswordEmail(member.email);
    presentToast({
      tone: ok ? 'success' : 'danger',
      title: t(ok ? 'team.passwordEmail.sent' : 'team.passwordEmail.failed'),
      message,
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={IconMailForward}
        label={t('team.passwordEmail.resend')}
        loading={isSending}
        onPress={resendPasswordEmail}
      />
      {isLastOwner(member, Object.values(users)) ? (
        <Caption align="center">{t('team.detail.lastOwner')}</Caption>
      ) : (
        <Button
          variant="danger"
          icon={IconUserOff}
          label={t('team.deactivate.action')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <DeactivateMemberDialog
          member={member}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
