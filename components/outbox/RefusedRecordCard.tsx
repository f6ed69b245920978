import { type ReactElement, useState } from 'react';

import IconTrash from '@tabler/icons-react-native/IconTrash';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { presentToast } from '@/components/ui/presentToast';
import { reportStorageError } from '@/components/ui/reportStorageError';
import { useSession } from '@/contexts/sessionContext';
import { useIsConnected } from '@/hooks/useIsConnected';
import { discardRefusedGroup } from '@/lib/sync/discardRefusedGroup';
import type { UnsentGroup } from '@/lib/sync/groupUnsentEntries';
import { t } from '@/translation';

import { UnsentRecordRow } from './UnsentRecordRow';
import { useUnsentTitle } from './useUnsentTitle';

interface RefusedRecordCardProps {
  group: UnsentGroup;
}

export function RefusedRecordCard({
  group,
}: RefusedRecordCardProps): ReactElement {
  const session = useSession();
  const isConnected = useIsConnected();
  const title = useUnsentTitle(group);
  const [isConfirming, setIsConfirming] = useState(false);

  function retryRecords(): void {
    const message = t(isConnected ? 'unsent.retrying' : 'unsent.retryingLater');
    session.outbox
      .retryRefused()
      .then(
        () => presentToast({ title: message, tone: 'info' }),
        reportStorageError
      );
  }

  function discardRecords(): void {
    setIsConfirming(false);
    discardRefusedGroup(session, group).then(
      () => presentToast({ title: t('unsent.discarded') }),
      reportStorageError
    );
  }

  return (
    <Card>
      <UnsentRecordRow group={group} />
      <AppText
        variant="caption"
        color="danger"
      >
        {t('unsent.refusedMessage')}
      </AppText>
      <ButtonRow>
        <Button
          label={t('common.discard')}
          aria-label={t('unsent.discardRecord', { title })}
          variant="secondary"
          size="compact"
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label={t('common.retry')}
          aria-label={t('unsent.retryRecord', { title })}
          size="compact"
          onPress={retryRecords}
        />
      </ButtonRow>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon={IconTrash}
        title={t('unsent.discardTitle', { title })}
        message={t(`unsent.loss.${group.kind}`)}
        confirmLabel={t('common.discard')}
        cancelLabel={t('unsent.keep')}
        onConfirm={discardRecords}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
