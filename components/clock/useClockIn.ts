import { useState } from 'react';

import { reportStorageError } from '@/components/ui/reportStorageError';
import { useSession } from '@/contexts/sessionContext';

import type { LocationExplanationDialogProps } from './LocationExplanationDialog';

interface ClockInAction {
  clockIn: () => void;
  dialogProps: LocationExplanationDialogProps;
}

/** Starts the shift first, so that answering the permission prompts is paid time. */
export function useClockIn(): ClockInAction {
  const { tracker } = useSession();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function startShift(): Promise<void> {
    await tracker.clockIn();
    setIsDialogVisible(
      tracker.locationState.getState().problem === 'undetermined'
    );
  }

  return {
    clockIn: () => void startShift().catch(reportStorageError),
    dialogProps: {
      visible: isDialogVisible,
      onClose: () => setIsDialogVisible(false),
    },
  };
}
