import type { ReactElement } from 'react';

import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import {
  formatCartList,
  formatDateAndWindow,
} from '@/components/bookings/formatBooking';
import { Banner } from '@/components/ui/Banner';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { presentToast } from '@/components/ui/presentToast';
import { closeReasonSchema } from '@/domain/commands/closeStop';
import type { Stop } from '@/domain/stops/types';
import { MAX_NOTE_LENGTH } from '@/domain/validation/limits';
import { useCommand } from '@/hooks/useCommand';
import { useData } from '@/hooks/useData';
import { t } from '@/translation';

const formSchema = object({ reason: closeReasonSchema });

interface CloseStopSheetProps {
  stop: Stop;
  onClose: () => void;
  onSaved?: () => void;
}

/** Open while it is mounted. It calls `onSaved`, then `onClose`, after a save. */
export function CloseStopSheet({
  stop,
  onClose,
  onSaved,
}: CloseStopSheetProps): ReactElement {
  const carts = useData((state) => state.carts);
  const today = useData((state) => state.today);
  const { execute } = useCommand('closeStop');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const { errors, isDirty, isSubmitting } = formState;
  const reasonError =
    errors.reason?.type === 'max'
      ? t('rentals.close.reasonTooLong', { limit: MAX_NOTE_LENGTH })
      : t('rentals.close.reasonRequired');

  async function submitReason({ reason }: { reason: string }): Promise<void> {
    const response = await execute({ stop_id: stop.id, reason });
    if (!response.ok) {
      const { code } = response;
      return setError('root', {
        message:
          code === 'stop_done' || code === 'stop_canceled'
            ? t(`rentals.close.${code}`)
            : t(`failures.${code}`),
      });
    }
    presentToast({ title: t('rentals.close.done') });
    onSaved?.();
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={t(`rentals.actions.close.${stop.type}`)}
      subtitle={`${formatCartList([stop.cart_id], carts)} · ${formatDateAndWindow(stop, today)}`}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('rentals.close.action')}
          loading={isSubmitting}
          onPress={handleSubmit(submitReason)}
        />
      }
    >
      <FailureBanner message={errors.root?.message} />
      <FormTextField
        control={control}
        name="reason"
        label={t('rentals.close.reason')}
        placeholder={t(`rentals.close.placeholder.${stop.type}`)}
        formatError={() => reasonError}
        multiline
      />
      <Banner
        icon={IconVideoOff}
        message={t(`rentals.close.effect.${stop.type}`)}
      />
    </BottomSheet>
  );
}
