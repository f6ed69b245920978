import type { ReactElement } from 'react';

import IconSpeakerphone from '@tabler/icons-react-native/IconSpeakerphone';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { presentToast } from '@/components/ui/presentToast';
import type { Stop } from '@/domain/stops/types';
import { useCommand } from '@/hooks/useCommand';
import { t } from '@/translation';

import { describeDispatchFailure } from './describeDispatchFailure';
import { formatSkippedStops } from './formatDispatchText';

interface PublishDialogProps {
  stops: readonly Stop[];
  onClose: () => void;
  onSaved?: () => void;
}

/** Open while it is mounted. */
export function PublishDialog({
  stops,
  onClose,
  onSaved,
}: PublishDialogProps): ReactElement {
  const { execute, isPending } = useCommand('publishStops');

  async function publishStops(): Promise<void> {
    const response = await execute({ stop_ids: stops.map((stop) => stop.id) });
    if (!response.ok) {
      return presentToast({
        title: describeDispatchFailure(response),
        tone: 'danger',
      });
    }

    presentToast({
      title: t('dispatch.publish.done', { count: response.stop_count }),
      message: formatSkippedStops(stops.length - response.stop_count),
    });
    onSaved?.();
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      icon={IconSpeakerphone}
      title={t('dispatch.publish.title', { count: stops.length })}
      message={t('dispatch.publish.message', { count: stops.length })}
      confirmLabel={t('dispatch.publish.confirm')}
      loading={isPending}
      onConfirm={publishStops}
      onCancel={onClose}
    />
  );
}
