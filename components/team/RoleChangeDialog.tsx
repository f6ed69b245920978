import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Role, User } from '@/domain/users/types';
import { t } from '@/translation';

import { DriverRemovalEffects } from './DriverRemovalEffects';
import { ROLE_ICONS } from './RoleSelector';

interface RoleChangeDialogProps {
  /** An active driver, or the signed-in owner. */
  member: User;
  newRole: Role;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Open while it is mounted. */
export function RoleChangeDialog({
  member,
  newRole,
  onConfirm,
  onCancel,
}: RoleChangeDialogProps): ReactElement {
  const isDriver = member.role === 'driver';

  return (
    <ConfirmDialog
      visible
      icon={ROLE_ICONS[newRole]}
      title={t('team.roleChange.title', { role: t(`common.roles.${newRole}`) })}
      message={
        isDriver
          ? t('team.roleChange.driverMessage', { name: member.full_name })
          : t('team.roleChange.ownMessage')
      }
      confirmLabel={t('team.roleChange.action')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {isDriver && <DriverRemovalEffects driver={member} />}
    </ConfirmDialog>
  );
}
