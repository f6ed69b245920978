import type { ReactElement } from 'react';

import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

/** Says that the screen is not live. Render it while the phone is offline. */
export function StaleDataBanner(): ReactElement {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      icon={IconCloudOff}
      title={t('common.connection.offline')}
      message={t('common.connection.stale')}
    />
  );
}
