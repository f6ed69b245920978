import { type ReactElement, useState } from 'react';

import IconTrash from '@tabler/icons-react-native/IconTrash';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { reportStorageError } from '@/components/ui/reportStorageError';
import { useSession } from '@/contexts/sessionContext';
import type { InspectionDraft } from '@/domain/inspections/drafts';
import { t } from '@/translation';

interface DiscardDraftButtonProps {
  draft: InspectionDraft;
  onDiscarded: () => void;
}

export function DiscardDraftButton({
  draft,
  onDiscarded,
}: DiscardDraftButtonProps): ReactElement {
  const { drafts } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    setIsConfirming(false);
    drafts.discardDraft(draft.id).then(onDiscarded, reportStorageError);
  }

  return (
    <>
      <Button
        label={t('inspections.discard.action')}
        icon={IconTrash}
        variant="link"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon={IconTrash}
        title={t('inspections.discard.title')}
        message={t(
          `inspections.discard.${draft.video ? 'messageWithVideo' : 'message'}`
        )}
        confirmLabel={t('common.discard')}
        cancelLabel={t('inspections.discard.keep')}
        onConfirm={discardDraft}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
