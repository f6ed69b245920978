import type { ReactElement } from 'react';

import IconClipboardList from '@tabler/icons-react-native/IconClipboardList';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { reportStorageError } from '@/components/ui/reportStorageError';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';
import { t } from '@/translation';

export interface DraftInProgressDialogProps {
  visible: boolean;
  onClose: () => void;
  onDiscarded: () => void;
}

/** Offers to resume or discard the first inspection draft that blocks Clock Out. */
export function DraftInProgressDialog({
  visible,
  onClose,
  onDiscarded,
}: DraftInProgressDialogProps): ReactElement | null {
  const { drafts, getDraftTitle, resumeDraft, discardDraft } =
    useInspectionDrafts();
  const [draft] = drafts;
  if (!draft) return null;

  return (
    <ConfirmDialog
      visible={visible}
      icon={IconClipboardList}
      title={t('clock.draft.title')}
      message={t('clock.draft.message', { name: getDraftTitle(draft) })}
      confirmLabel={t('clock.draft.resume')}
      onConfirm={() => {
        onClose();
        resumeDraft(draft);
      }}
      secondaryAction={{
        label: t('common.discard'),
        variant: 'danger',
        onPress: () =>
          void discardDraft(draft).then(onDiscarded, reportStorageError),
      }}
      onCancel={onClose}
    />
  );
}
