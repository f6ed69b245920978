import { type ReactElement, useEffect, useState } from 'react';

import { useNavigation } from '@react-navigation/native';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconCloudUpload from '@tabler/icons-react-native/IconCloudUpload';

import { Banner } from '@/components/ui/Banner';
import { useSession } from '@/contexts/sessionContext';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useUnsentCounts } from '@/hooks/useUnsentCounts';
import { t } from '@/translation';

/** A normal send ends sooner, so it never moves the content under the banner. */
export const SLOW_SEND_DELAY_MS = 5000;

function useIsSendSlow(isSending: boolean): boolean {
  const { clock } = useSession().services;
  const [isSlow, setIsSlow] = useState(false);
  if (isSlow && !isSending) setIsSlow(false);

  useEffect(() => {
    if (!isSending) return undefined;
    return clock.setTimer(() => setIsSlow(true), SLOW_SEND_DELAY_MS);
  }, [clock, isSending]);

  return isSlow;
}

/** Reports refused records, a missing connection and slow sends. */
export function OutboxStatusBanner(): ReactElement {
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const { pendingCount, refusedCount } = useUnsentCounts();
  const hasPendingRecords = pendingCount > 0;
  const isSendSlow = useIsSendSlow(hasPendingRecords);

  function openUnsentRecords(): void {
    navigation.navigate('UnsentRecords');
  }

  return (
    <>
      {refusedCount > 0 && (
        <Banner
          tone="danger"
          icon={IconAlertCircle}
          title={t('unsent.status.refused', { count: refusedCount })}
          onPress={openUnsentRecords}
        />
      )}
      {(!isConnected || isSendSlow) && (
        <Banner
          tone={isConnected ? 'info' : 'warning'}
          icon={isConnected ? IconCloudUpload : IconCloudOff}
          title={t(
            isConnected ? 'unsent.status.sending' : 'unsent.status.noSignal'
          )}
          message={
            hasPendingRecords
              ? t('unsent.status.saved', { count: pendingCount })
              : t('unsent.status.savesLocally')
          }
          onPress={hasPendingRecords ? openUnsentRecords : undefined}
        />
      )}
    </>
  );
}
