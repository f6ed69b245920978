import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { t } from '@/translation';

import { DraftInProgressDialog } from './DraftInProgressDialog';
import { useClockOut } from './useClockOut';

export function ClockOutButton(): ReactElement {
  const { clockOut, isPending, dialogProps } = useClockOut();

  return (
    <>
      <Button
        label={t('clock.clockOut')}
        loading={isPending}
        onPress={clockOut}
      />
      <DraftInProgressDialog {...dialogProps} />
    </>
  );
}
