import type { ReactElement } from 'react';

import IconBell from '@tabler/icons-react-native/IconBell';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useData } from '@/hooks/useData';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { t } from '@/translation';

import { PermissionBanner } from './PermissionBanner';
import { useNotificationActions } from './useNotificationActions';

export function NotificationSettings(): ReactElement {
  const isEnabled = useData((state) => state.user.notifications_enabled);
  const audience = useHasOfficeRole() ? 'office' : 'driver';
  const { setEnabled } = useNotificationActions();

  return (
    <>
      <SectionHeader title={t('notifications.title')} />
      <Card>
        <SwitchRow
          icon={IconBell}
          label={t('notifications.settings.label')}
          hint={t(`notifications.settings.hint.${audience}`)}
          value={isEnabled}
          onValueChange={setEnabled}
        />
      </Card>
      <PermissionBanner />
    </>
  );
}
