import type { ReactElement } from 'react';

import IconCurrentLocation from '@tabler/icons-react-native/IconCurrentLocation';

import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useSession } from '@/contexts/sessionContext';
import { logError } from '@/lib/utils/logError';
import { t } from '@/translation';

export interface LocationExplanationDialogProps {
  visible: boolean;
  onClose: () => void;
}

/** The disclosure that Google Play requires before the background location prompt. */
export function LocationExplanationDialog({
  visible,
  onClose,
}: LocationExplanationDialogProps): ReactElement {
  const { tracker } = useSession();

  function requestPermission(): void {
    onClose();
    tracker.requestPermission().catch(logError);
  }

  return (
    <ConfirmDialog
      visible={visible}
      icon={IconCurrentLocation}
      title={t('clock.explanation.title')}
      message={t('clock.explanation.message')}
      confirmLabel={t('common.continue')}
      onConfirm={requestPermission}
      cancelLabel={t('common.notNow')}
      onCancel={onClose}
    >
      <Banner message={t('clock.explanation.hint')} />
    </ConfirmDialog>
  );
}
