import { type ReactElement, useState } from 'react';

import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import IconVideo from '@tabler/icons-react-native/IconVideo';

import { useDemo } from '@/components/shell/useDemo';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { presentToast } from '@/components/ui/presentToast';
import { useSession } from '@/contexts/sessionContext';
import type { User } from '@/domain/users/types';
import { useCommand } from '@/hooks/useCommand';
import { useMemberActivity } from '@/hooks/useMemberActivity';
import { t } from '@/translation';

import { DriverRemovalEffects } from './DriverRemovalEffects';
import { formatMemberFailure } from './formatTeamErrors';

interface DeactivateMemberDialogProps {
  member: User;
  onClose: () => void;
}

/** Open while it is mounted. */
export function DeactivateMemberDialog({
  member,
  onClose,
}: DeactivateMemberDialogProps): ReactElement {
  const { userId, services } = useSession();
  const { exitDemo } = useDemo();
  const { execute, isPending } = useCommand('setMemberActive');
  const { pendingVideoCount } = useMemberActivity(member.id);
  const [failureText, setFailureText] = useState<string | null>(null);
  const name = member.full_name;
  const isOwnAccount = member.id === userId;

  async function deactivateMember(): Promise<void> {
    setFailureText(null);
    const response = await execute({ user_id: member.id, active: false });
    if (!response.ok) return setFailureText(formatMemberFailure(response));
    presentToast({ title: t('team.deactivate.done', { name }) });
    onClose();
    // Only a real session watches its account and signs out by itself.
    if (isOwnAccount && services.isDemo) await exitDemo();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      icon={IconUserOff}
      title={
        isOwnAccount
          ? t('team.deactivate.ownTitle')
          : t('team.deactivate.title', { name })
      }
      message={t(
        isOwnAccount ? 'team.deactivate.ownMessage' : 'team.deactivate.message'
      )}
      confirmLabel={t('team.deactivate.action')}
      loading={isPending}
      onConfirm={deactivateMember}
      onCancel={onClose}
    >
      {pendingVideoCount > 0 && (
        <Banner
          tone="warning"
          icon={IconVideo}
          title={t('team.effects.videos', { count: pendingVideoCount })}
          message={t('team.effects.videosDetail')}
        />
      )}
      {member.role === 'driver' && <DriverRemovalEffects driver={member} />}
      <FailureBanner message={failureText} />
    </ConfirmDialog>
  );
}
