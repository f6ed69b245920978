import { type ReactElement, useState } from 'react';

import IconArrowBackUp from '@tabler/icons-react-native/IconArrowBackUp';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { t } from '@/translation';

interface ReleaseStopButtonProps {
  loading: boolean;
  onConfirm: () => void;
}

/** Asks first, because it replaces "Not here yet" and receives the second tap of a double tap. */
export function ReleaseStopButton({
  loading,
  onConfirm,
}: ReleaseStopButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRelease(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button
        label={t('route.giveBack')}
        variant="secondary"
        size="compact"
        loading={loading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon={IconArrowBackUp}
        title={t('stopDetail.giveBack.title')}
        message={t('stopDetail.giveBack.message')}
        confirmLabel={t('stopDetail.giveBack.confirm')}
        cancelLabel={t('stopDetail.giveBack.cancel')}
        onConfirm={confirmRelease}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
