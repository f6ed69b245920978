import type { ReactElement } from 'react';

import IconUserCheck from '@tabler/icons-react-native/IconUserCheck';

import { Button } from '@/components/ui/Button';
import { presentToast } from '@/components/ui/presentToast';
import type { User } from '@/domain/users/types';
import { useCommand } from '@/hooks/useCommand';
import { t } from '@/translation';

import { formatMemberFailure } from './formatTeamErrors';

interface ReactivateButtonProps {
  member: User;
}

export function ReactivateButton({
  member,
}: ReactivateButtonProps): ReactElement {
  const { execute, isPending } = useCommand('setMemberActive');

  async function reactivateMember(): Promise<void> {
    const response = await execute({ user_id: member.id, active: true });
    presentToast(
      response.ok
        ? { title: t('team.reactivate.done', { name: member.full_name }) }
        : { tone: 'danger', title: formatMemberFailure(response) }
    );
  }

  return (
    <Button
      icon={IconUserCheck}
      label={t('team.reactivate.action')}
      loading={isPending}
      onPress={reactivateMember}
    />
  );
}
