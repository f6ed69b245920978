import { type ReactElement, useState } from 'react';

import { View } from 'react-native';

import IconCloudCheck from '@tabler/icons-react-native/IconCloudCheck';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconVideo from '@tabler/icons-react-native/IconVideo';

import type { StackScreenProps } from '@/app/navigation/routes';
import { RefusedRecordList } from '@/components/outbox/RefusedRecordList';
import { UnsentRecordRow } from '@/components/outbox/UnsentRecordRow';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { presentToast } from '@/components/ui/presentToast';
import { useSession } from '@/contexts/sessionContext';
import { useHasOfficeRole } from '@/hooks/useHasOfficeRole';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useOutboxEntries } from '@/hooks/useOutboxEntries';
import { useUnsentCounts } from '@/hooks/useUnsentCounts';
import { useUploadCounts } from '@/hooks/useUploadCounts';
import { groupPendingEntries } from '@/lib/sync/groupUnsentEntries';
import { t } from '@/translation';

export function UnsentRecordsScreen({
  navigation,
}: StackScreenProps<'UnsentRecords'>): ReactElement {
  const { outbox } = useSession();
  const hasVideosTab = !useHasOfficeRole();
  const isConnected = useIsConnected();
  const pendingGroups = groupPendingEntries(useOutboxEntries());
  const hasPendingRecords = pendingGroups.length > 0;
  const hasRefusedRecords = useUnsentCounts().refusedCount > 0;
  const videoCount = useUploadCounts().pendingCount;
  const [isSending, setIsSending] = useState(false);

  async function sendRecords(): Promise<void> {
    setIsSending(true);
    await outbox.sendPending();
    setIsSending(false);
    if (groupPendingEntries(outbox.store.getState().entries).length > 0) {
      presentToast({ title: t('failures.unreachable'), tone: 'warning' });
    }
  }

  function openVideosTab(): void {
    navigation.navigate('Tabs', { screen: 'Videos' }, { pop: true });
  }

  return (
    <StackScreen
      title={t('unsent.title')}
      footer={
        hasPendingRecords &&
        isConnected && (
          <Button
            label={t('unsent.sendNow')}
            loading={isSending}
            onPress={sendRecords}
          />
        )
      }
    >
      {hasRefusedRecords && (
        <SectionHeader title={t('unsent.needsAttention')} />
      )}
      <RefusedRecordList />
      {hasPendingRecords && (
        <>
          <SectionHeader title={t('unsent.waiting')} />
          {!isConnected && (
            <Banner
              tone="warning"
              icon={IconCloudOff}
              title={t('unsent.status.noSignal')}
              message={t('unsent.offlineMessage')}
            />
          )}
          <View>
            {pendingGroups.map((group) => (
              <UnsentRecordRow
                key={group.firstEntry.sequence}
                group={group}
                hasDivider
              />
            ))}
          </View>
        </>
      )}
      {!hasPendingRecords && !hasRefusedRecords && (
        <EmptyState
          icon={IconCloudCheck}
          title={t('unsent.empty.title')}
          message={t('unsent.empty.message')}
        />
      )}
      {videoCount > 0 && (
        <Banner
          icon={IconVideo}
          title={t('unsent.videosWaiting', { count: videoCount })}
          onPress={hasVideosTab ? openVideosTab : undefined}
        />
      )}
    </StackScreen>
  );
}
