import type { ReactElement } from 'react';

import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';

import { DraftInProgressDialog } from './DraftInProgressDialog';
import { useClockOut } from './useClockOut';

interface ClockOutButtonProps extends Pick<
  ButtonProps,
  'variant' | 'size' | 'style'
> {
  onClockedOut?: () => void;
}

export function ClockOutButton({
  onClockedOut,
  ...buttonProps
}: ClockOutButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clockOut, isPending, dialogProps } = useClockOut(onClockedOut);

  return (
    <>
      <Button
        label={t('clock.clockOut')}
        loading={isPending}
        onPress={clockOut}
        {...buttonProps}
      />
      <DraftInProgressDialog {...dialogProps} />
    </>
  );
}
