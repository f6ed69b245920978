import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Coordinates } from '@/domain/geo/types';
import { createInspectionRecord } from '@/domain/inspections/createInspectionRecord';
import type { InspectionDraft } from '@/domain/inspections/drafts';
import type { SessionCore } from '@/lib/session/types';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';

import {
  type CaptureVideoFile,
  createRetryingCapture,
  recoverCapture,
} from './captureVideoFile';
import { getCaptureChanges } from './getCaptureChanges';

const KEY_PREFIX = 'drafts/';

interface DraftsState {
  drafts: InspectionDraft[];
  /** The latest change is in memory only, because its disk write failed. */
  hasWriteFailed: boolean;
}

type SubmitOutcome = 'submitted' | 'no_draft' | 'missing_file';

/** The user's unsubmitted inspections, which survive a restart. */
export interface InspectionDrafts {
  store: StoreApi<DraftsState>;
  /** Changes `store` at once, and resolves after the disk write. Never rejects. */
  saveDraft(draft: InspectionDraft): Promise<void>;
  /** Removes the draft and its video. Rejects on a storage error. */
  discardDraft(draftId: string): Promise<void>;
  /** Moves the draft to the outbox. Rejects, and keeps it, on a storage error. */
  submitDraft(
    draftId: string,
    position: Coordinates | null
  ): Promise<SubmitOutcome>;
  /** Records or picks a video, for a draft or to replace a submitted one. */
  captureVideoFile: CaptureVideoFile;
  close(): void;
}

export async function openInspectionDrafts(
  core: SessionCore
): Promise<InspectionDrafts> {
  const { storage, outbox, data, companyId, userId } = core;
  const { clock, createId, deviceStatus, videoFiles } = core.services;
  const storedDrafts = await storage.readValues<InspectionDraft>(KEY_PREFIX);
  const store = createStore<DraftsState>(() => ({
    drafts: storedDrafts,
    hasWriteFailed: false,
  }));
  const runExclusive = createMutex();

  function getDraft(draftId: string): InspectionDraft | undefined {
    return store.getState().drafts.find((draft) => draft.id === draftId);
  }

  function getOtherDrafts(draftId: string): InspectionDraft[] {
    return store.getState().drafts.filter((draft) => draft.id !== draftId);
  }

  function isSubmitted(draft: InspectionDraft): boolean {
    return draft.id in data.getState().inspections;
  }

  async function deleteVideo(
    draft: InspectionDraft | undefined
  ): Promise<void> {
    if (draft?.video) {
      await videoFiles.deleteFile(draft.video.local_uri).catch(logError);
    }
  }

  /** Keeps the video, which now belongs to the upload queue. */
  async function removeSubmittedDraft(draft: InspectionDraft): Promise<void> {
    store.setState({ drafts: getOtherDrafts(draft.id), hasWriteFailed: false });
    await storage.removeValue(`${KEY_PREFIX}${draft.id}`).catch(logError);
  }

  async function saveDraft(draft: InspectionDraft): Promise<void> {
    if (isSubmitted(draft)) return;
    const previousDraft = getDraft(draft.id);
    store.setState({ drafts: [draft, ...getOtherDrafts(draft.id)] });
    try {
      await runExclusive(async () => {
        if (isSubmitted(draft)) return;
        await storage.writeValue(`${KEY_PREFIX}${draft.id}`, draft);
        if (previousDraft?.video?.file_id !== draft.video?.file_id) {
          await deleteVideo(previousDraft);
        }
      });
      store.setState({ hasWriteFailed: false });
    } catch (error) {
      logError(error);
      store.setState({ hasWriteFailed: true });
    }
  }

  async function discardDraft(draftId: string): Promise<void> {
    const draft = getDraft(draftId);
    await runExclusive(() => storage.removeValue(`${KEY_PREFIX}${draftId}`));
    // A save or submit during the removal takes precedence.
    if (getDraft(draftId) !== draft) return;
    store.setState({ drafts: getOtherDrafts(draftId), hasWriteFailed: false });
    await deleteVideo(draft);
  }

  async function submitDraft(
    draftId: string,
    position: Coordinates | null
  ): Promise<SubmitOutcome> {
    const draft = getDraft(draftId);
    if (!draft) return 'no_draft';
    const file = draft.video;
    if (!file || !(await videoFiles.resolveUri(file.local_uri))) {
      void saveDraft({
        ...draft,
        video: null,
        video_failure: { code: 'missing_file' },
      });
      return 'missing_file';
    }

    const record = createInspectionRecord(draft, {
      companyId,
      userId,
      file,
      position,
      videoId: createId(),
      completedAt: clock.getNow().toISOString(),
    });
    await outbox.enqueueRecord({ kind: 'inspection', ...record });
    await removeSubmittedDraft(draft);
    return 'submitted';
  }

  async function recoverVideo(): Promise<void> {
    const draftIds = store.getState().drafts.map((draft) => draft.id);
    if (draftIds.length === 0) return;
    const recovery = await recoverCapture(core, draftIds);
    const draft = recovery && getDraft(recovery.targetId);
    if (draft) {
      await saveDraft({ ...draft, ...getCaptureChanges(recovery.result) });
    }
  }

  async function removeSubmittedDrafts(): Promise<void> {
    const submittedDrafts = store.getState().drafts.filter(isSubmitted);
    await Promise.all(submittedDrafts.map(removeSubmittedDraft));
  }

  // The app can end between the outbox write and the removal of the draft.
  await removeSubmittedDrafts();

  // A background task can launch the app while the camera is still open, so the
  // result may exist only at the next foreground.
  recoverVideo().catch(logError);
  const unsubscribes = [
    deviceStatus.subscribe((status, previousStatus) => {
      if (status.isForeground && !previousStatus.isForeground) {
        recoverVideo().catch(logError);
      }
    }),
    // After a sign-in, only the first sync shows which drafts were submitted.
    data.subscribe(({ inspections }, previousState) => {
      if (inspections !== previousState.inspections) {
        void removeSubmittedDrafts();
      }
    }),
  ];

  return {
    store,
    saveDraft,
    discardDraft,
    submitDraft: (draftId, position) =>
      runExclusive(() => submitDraft(draftId, position)),
    captureVideoFile: createRetryingCapture(core),
    close: () => unsubscribes.forEach((unsubscribe) => unsubscribe()),
  };
}
