import type { Stop } from '@/domain/stops/types';
import type { VideoFile } from '@/domain/videos/types';

import { INSPECTION_KIND_BY_STOP_TYPE } from './checklists';
import type { Inspection } from './types';
import type { VideoFailure } from './videoFailures';

/** What is inspected. It is enough to submit after the stop leaves the phone. */
export type InspectionSubject = Pick<
  Inspection,
  'kind' | 'stop_id' | 'booking_id' | 'cart_id' | 'truck_id'
>;

/** An inspection that the driver has started and not submitted. */
export interface InspectionDraft
  extends
    InspectionSubject,
    Pick<Inspection, 'checklist' | 'problems' | 'note'> {
  /** Becomes the inspection's id, so one draft yields at most one inspection. */
  id: string;
  /** The driver confirmed that `cart_id` differs from the stop's cart. */
  cart_confirmed: boolean;
  video: VideoFile | null;
  /** Why the latest attempt attached no video. */
  video_failure: VideoFailure | null;
}

export function getStopSubject(stop: Stop): InspectionSubject {
  return {
    kind: INSPECTION_KIND_BY_STOP_TYPE[stop.type],
    stop_id: stop.id,
    booking_id: stop.booking_id,
    cart_id: stop.cart_id,
    truck_id: null,
  };
}

export function createBlankDraft(
  id: string,
  subject: InspectionSubject
): InspectionDraft {
  const { kind, stop_id, booking_id, cart_id, truck_id } = subject;
  return {
    id,
    kind,
    stop_id,
    booking_id,
    cart_id,
    truck_id,
    cart_confirmed: false,
    checklist: {},
    problems: [],
    note: '',
    video: null,
    video_failure: null,
  };
}

/** Returns whether `draft` holds nothing beyond the preselected `subject`. */
export function isDraftBlank(
  draft: InspectionDraft,
  subject: InspectionSubject
): boolean {
  return (
    draft.cart_id === subject.cart_id &&
    draft.truck_id === subject.truck_id &&
    !Object.values(draft.checklist).includes(true) &&
    draft.problems.length === 0 &&
    draft.note === '' &&
    draft.video === null &&
    draft.video_failure === null
  );
}

/** There is at most one draft per stop, and one per kind of truck check. */
export function findDraft(
  drafts: readonly InspectionDraft[],
  { kind, stop_id }: Pick<InspectionSubject, 'kind' | 'stop_id'>
): InspectionDraft | undefined {
  return drafts.find(
    (draft) => draft.kind === kind && draft.stop_id === stop_id
  );
}
