import { getChecklistItems } from '@/domain/inspections/checklists';
import { createBlankDraft, getStopSubject } from '@/domain/inspections/drafts';
import { PART_BYTES } from '@/domain/videos/videoParts';
import { getCaptureChanges } from '@/lib/inspections/getCaptureChanges';
import { needsAttention } from '@/lib/uploads/uploadPhases';

import { listOwnStops } from './routeActions';

const TRUCK_CHECK_SUBJECT = {
  kind: 'truck_morning',
  stop_id: null,
  booking_id: null,
  cart_id: null,
  truck_id: 'truck-1',
};

function getFirstDraft({ session }) {
  return session.drafts.store.getState().drafts[0];
}

function chooseSubject(phone, chooser) {
  const stop = chooser.chooseItem(listOwnStops(phone));
  if (!stop) return TRUCK_CHECK_SUBJECT;
  const otherCart =
    chooser.chooseBoolean(0.35) &&
    chooser.chooseItem(phone.listDocuments('carts'));
  return getStopSubject(otherCart ? { ...stop, cart_id: otherCart.id } : stop);
}

function createDraft(phone, chooser) {
  const subject = chooseSubject(phone, chooser);
  return {
    ...createBlankDraft(phone.services.createId(), subject),
    checklist: Object.fromEntries(
      getChecklistItems(subject.kind).map((item) => [item, true])
    ),
    note: chooser.chooseBoolean(0.2) ? 'Scratched fender' : '',
  };
}

/** Sometimes never settles, because Android ends the app behind the camera. */
function recordVideo(phone, drafts, chooser, targetId) {
  const { videoCapture } = phone.services;
  const video = { bytes: chooser.chooseInteger(1, 3 * PART_BYTES) };
  videoCapture.queueResult(video);
  if (chooser.chooseBoolean(0.1)) {
    phone.runAfterSteps(3, () => {
      phone.logEvent('restart behind the camera');
      videoCapture.setPendingVideo(video);
      phone.restartApp();
    });
  }
  return drafts.captureVideoFile({ source: 'camera', targetId });
}

/** Finishes the phone's draft, or else starts and finishes a new one. */
export async function submitInspection(phone, chooser) {
  const { drafts, tracker, data } = phone.session;
  let draft = getFirstDraft(phone) ?? createDraft(phone, chooser);
  if (!draft.video) {
    await drafts.saveDraft(draft);
    const result = await recordVideo(phone, drafts, chooser, draft.id);
    draft = { ...draft, ...getCaptureChanges(result) };
    await drafts.saveDraft(draft);
  }

  const outcome = await drafts.submitDraft(
    draft.id,
    tracker.getRecentPosition()
  );
  phone.logEvent(outcome, draft.id, draft.kind, draft.stop_id, draft.cart_id);
  if (outcome === 'submitted') {
    phone.submissions.push(data.getState().inspections[draft.id]);
  }
}

export async function discardDraft(phone) {
  const draft = getFirstDraft(phone);
  if (draft) await phone.session.drafts.discardDraft(draft.id);
}

/** Uses the fix that My Videos offers: Re-record for a missing file, or else Retry. */
export async function fixUpload(phone, chooser) {
  const { drafts, uploads } = phone.session;
  const item = chooser.chooseItem(
    phone.getUploadItems().filter(needsAttention)
  );
  if (!item) return;
  if (item.status !== 'missing_file') return uploads.retryUpload(item.uploadId);

  const { file } = await recordVideo(phone, drafts, chooser, item.video.id);
  if (file) await uploads.replaceFile(item.video, file);
}
