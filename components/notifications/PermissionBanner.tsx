import type { ReactElement } from 'react';

import IconBellOff from '@tabler/icons-react-native/IconBellOff';
import { useStore } from 'zustand';

import { useLinks } from '@/components/links/useLinks';
import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/contexts/sessionContext';
import { t } from '@/translation';

/** Renders nothing unless the phone blocks the notifications that the user turned on. */
export function PermissionBanner(): ReactElement | null {
  const { openPhoneSettings } = useLinks();
  const { isRefused } = useStore(useSession().push.permission);
  if (!isRefused) return null;

  return (
    <Banner
      tone="warning"
      icon={IconBellOff}
      title={t('notifications.refused.title')}
      message={t('notifications.refused.message')}
      action={{ label: t('common.openSettings'), onPress: openPhoneSettings }}
      actionPosition="below"
    />
  );
}
