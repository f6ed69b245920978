import type { ReactElement } from 'react';

import IconUsers from '@tabler/icons-react-native/IconUsers';

import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { BookingField } from '@/domain/bookings/bookingDetails';
import { t } from '@/translation';

interface NewerEditDialogProps {
  changedFields: BookingField[];
  onResolve: (options: { keepsChanges: boolean }) => void;
  onClose: () => void;
}

export function NewerEditDialog({
  changedFields,
  onResolve,
  onClose,
}: NewerEditDialogProps): ReactElement {
  const labels = new Set(
    changedFields.map((field) => t(`bookings.fields.${field}`))
  );

  function resolveEdit(keepsChanges: boolean): void {
    onResolve({ keepsChanges });
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      icon={IconUsers}
      title={t('bookings.newerEdit.title')}
      message={t('bookings.newerEdit.message')}
      confirmLabel={t('bookings.newerEdit.merge')}
      onConfirm={() => resolveEdit(true)}
      secondaryAction={{
        label: t('bookings.newerEdit.discard'),
        onPress: () => resolveEdit(false),
      }}
      onCancel={onClose}
    >
      {labels.size > 0 && (
        <Banner
          message={t('bookings.newerEdit.changedFields', {
            fields: [...labels].join(', '),
          })}
        />
      )}
    </ConfirmDialog>
  );
}
