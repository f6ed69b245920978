import type { ReactElement } from 'react';

import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';

import { Banner } from '@/components/ui/Banner';
import { t } from '@/translation';

/** Says that the screen is not live. Render it while the phone is offline. */
export function StaleDataBanner(): ReactElement {
  return (
    <Banner
      tone="warning"
      icon={IconCloudOff}
      title={t('common.connection.offline')}
      message={t('common.connection.stale')}
    />
  );
}
