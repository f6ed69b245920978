import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { DraftInProgressDialog } from './DraftInProgressDialog';
import { useClockOut } from './useClockOut';

export function ClockOutButton(): ReactElement {
  const { t } = useTranslation();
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
