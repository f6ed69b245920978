import { useState } from 'react';

import { presentToast } from '@/components/ui/presentToast';
import { reportStorageError } from '@/components/ui/reportStorageError';
import { useSession } from '@/contexts/sessionContext';
import { formatInstantTime } from '@/domain/time/formatTimes';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

import type { DraftInProgressDialogProps } from './DraftInProgressDialog';

interface ClockOutAction {
  /** Opens the dialog instead while an inspection draft exists. */
  clockOut: () => void;
  isPending: boolean;
  dialogProps: DraftInProgressDialogProps;
}

export function useClockOut(): ClockOutAction {
  const { tracker, drafts, services } = useSession();
  const timeZone = useData((state) => state.company.timezone);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [isPending, setIsPending] = useState(false);

  async function endShift(): Promise<void> {
    const time = formatInstantTime(
      services.clock.getNow().toISOString(),
      timeZone
    );
    await tracker.clockOut();
    presentToast({ title: t('clock.clockedOutAt', { time }) });
  }

  function clockOut(): void {
    const hasDraft = drafts.store.getState().drafts.length > 0;
    setIsDialogVisible(hasDraft);
    if (hasDraft) return;
    setIsPending(true);
    void endShift()
      .catch(reportStorageError)
      .then(() => setIsPending(false));
  }

  return {
    clockOut,
    isPending,
    dialogProps: {
      visible: isDialogVisible,
      onClose: () => setIsDialogVisible(false),
      onDiscarded: clockOut,
    },
  };
}
