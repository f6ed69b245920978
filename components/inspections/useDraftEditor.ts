import { useState } from 'react';

import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

import { useStore } from 'zustand';

import { presentToast } from '@/components/ui/presentToast';
import { reportStorageError } from '@/components/ui/reportStorageError';
import { useSession } from '@/contexts/sessionContext';
import {
  type InspectionDraft,
  type InspectionSubject,
  createBlankDraft,
  findDraft,
  isDraftBlank,
} from '@/domain/inspections/drafts';
import {
  type DraftProgress,
  getDraftProgress,
} from '@/domain/inspections/getDraftProgress';
import { logError } from '@/lib/utils/logError';
import { t } from '@/translation';

export interface DraftEditor {
  draft: InspectionDraft;
  progress: DraftProgress;
  /** False until the first answer, so that opening a screen blocks no Clock Out. */
  isStarted: boolean;
  /** Stays true after a successful submit, while the screen closes. */
  isSubmitting: boolean;
  /** Applies `changes`, and removes a draft that they leave blank. */
  changeDraft(changes: Partial<InspectionDraft>): void;
  /** Resolves once the draft is on disk, even when it is blank. */
  persistDraft(): Promise<void>;
  /** Resolves to true when this call submitted the draft. */
  submitDraft(): Promise<boolean>;
}

/** Edits the draft of `subject`. Key the calling component by stop or kind. */
export function useDraftEditor(subject: InspectionSubject): DraftEditor {
  const { drafts, services, tracker } = useSession();
  const [blankDraftId] = useState(() => services.createId());
  const [submittedDraft, setSubmittedDraft] = useState<InspectionDraft | null>(
    null
  );
  const storedDraft = useStore(drafts.store, (state) =>
    findDraft(state.drafts, subject)
  );
  const blankDraft = createBlankDraft(blankDraftId, subject);
  const draft = submittedDraft ?? storedDraft ?? blankDraft;

  // The rendered `draft` is stale in a handler that awaited the camera.
  function getLatestDraft(): InspectionDraft {
    const storedDrafts = drafts.store.getState().drafts;
    return (
      storedDrafts.find(({ id }) => id === draft.id) ??
      findDraft(storedDrafts, subject) ??
      blankDraft
    );
  }

  function changeDraft(changes: Partial<InspectionDraft>): void {
    const changedDraft = { ...getLatestDraft(), ...changes };
    void drafts.saveDraft(changedDraft);
    if (isDraftBlank(changedDraft, subject)) {
      drafts.discardDraft(changedDraft.id).catch(logError);
    }
  }

  async function submitDraft(): Promise<boolean> {
    setSubmittedDraft(draft);
    const outcome = await drafts
      .submitDraft(draft.id, tracker.getRecentPosition())
      .catch(reportStorageError);
    // The second tap of a double tap finds no draft.
    if (outcome === 'no_draft') return false;
    if (outcome !== 'submitted') {
      setSubmittedDraft(null);
      return false;
    }

    const { isConnected } = services.deviceStatus.getState();
    void notificationAsync(NotificationFeedbackType.Success);
    presentToast({
      title: t('inspections.submitted.title', {
        kind: t(`inspections.kind.${draft.kind}`),
      }),
      message: t(`inspections.submitted.${isConnected ? 'online' : 'offline'}`),
    });
    return true;
  }

  return {
    draft,
    progress: getDraftProgress(draft, subject.cart_id),
    isStarted: draft !== blankDraft,
    isSubmitting: submittedDraft !== null,
    changeDraft,
    persistDraft: () => drafts.saveDraft(getLatestDraft()),
    submitDraft,
  };
}
