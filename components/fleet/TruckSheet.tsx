import { type ReactElement, useState } from 'react';

import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { FormTextField } from '@/components/ui/FormTextField';
import { createFormResolver } from '@/components/ui/createFormResolver';
import { presentToast } from '@/components/ui/presentToast';
import { useSession } from '@/contexts/sessionContext';
import { truckNameSchema } from '@/domain/fleet/fleetSchemas';
import type { Truck } from '@/domain/fleet/types';
import { MAX_NAME_LENGTH } from '@/domain/validation/limits';
import { useCommand } from '@/hooks/useCommand';
import { t } from '@/translation';

const formSchema = object({ name: truckNameSchema });

interface TruckSheetProps {
  /** Undefined adds a truck. */
  truck: Truck | undefined;
  onClose: () => void;
}

/** Open while it is mounted. */
export function TruckSheet({ truck, onClose }: TruckSheetProps): ReactElement {
  const { createId } = useSession().services;
  const [truckId] = useState(() => truck?.id ?? createId());
  const { execute } = useCommand('saveTruck');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { name: truck?.name ?? '' },
  });
  const { errors, isDirty, isSubmitting } = formState;
  const isRetired = truck?.retired ?? false;

  async function saveTruck(name: string, retired: boolean): Promise<void> {
    const response = await execute({ truck_id: truckId, name, retired });
    if (response.ok) {
      presentToast({
        title: t(
          retired && !isRetired ? 'fleet.trucks.retired' : 'fleet.trucks.saved',
          { name }
        ),
      });
      onClose();
    } else if (response.code === 'truck_name_taken') {
      setError('name', { type: 'taken' });
    } else {
      setError('root', { message: t(`failures.${response.code}`) });
    }
  }

  function getNameError(): string | undefined {
    if (errors.name?.type === 'taken') return t('fleet.trucks.nameTaken');
    if (errors.name?.type === 'max') {
      return t('fleet.trucks.nameTooLong', { limit: MAX_NAME_LENGTH });
    }
    return errors.name && t('fleet.trucks.nameRequired');
  }

  const submitName = handleSubmit(({ name }) => saveTruck(name, isRetired));

  return (
    <BottomSheet
      visible
      title={t(truck ? 'fleet.trucks.edit' : 'fleet.trucks.add')}
      hasUnsavedInput={isDirty}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('common.save')}
            loading={isSubmitting}
            onPress={submitName}
          />
          {truck && (
            <Button
              label={t(
                isRetired ? 'fleet.trucks.restore' : 'fleet.trucks.retire'
              )}
              variant="secondary"
              disabled={isSubmitting}
              onPress={handleSubmit(({ name }) => saveTruck(name, !isRetired))}
            />
          )}
        </>
      }
    >
      <FailureBanner message={errors.root?.message} />
      <FormTextField
        control={control}
        name="name"
        label={t('fleet.trucks.name')}
        hint={t('fleet.trucks.nameHint')}
        error={getNameError()}
        autoCapitalize="words"
        autoFocus={!truck}
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </BottomSheet>
  );
}
