import type { ReactElement } from 'react';

import { t } from '@/translation';

import { ConfirmDialog } from './ConfirmDialog';

export interface DiscardDialogProps {
  visible: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
  title?: string;
  message?: string;
}

export function DiscardDialog({
  visible,
  onDiscard,
  onKeepEditing,
  title,
  message,
}: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      visible={visible}
      title={title ?? t('common.unsavedInput.title')}
      message={message ?? t('common.unsavedInput.message')}
      confirmLabel={t('common.unsavedInput.discard')}
      cancelLabel={t('common.unsavedInput.keepEditing')}
      destructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
