import { createRecording } from '@/domain/shifts/recording';
import { findOpenShift } from '@/domain/shifts/shiftTimes';
import type { SessionManager } from '@/lib/session/createSessionManager';
import type { Session } from '@/lib/session/types';

function addSampleRecording({ data, tracker, userId }: Session): void {
  const shift = findOpenShift(data.getState().shifts, userId);
  // Only the id of a sample shift contains `userId`.
  if (!shift?.id.includes(userId) || shift.takeovers) return;
  if (shift.id in tracker.recordings.getState()) return;
  tracker.recordings.setState({ [shift.id]: createRecording(shift) });
  void tracker.recordOnThisPhone();
}

/** Makes the preview the phone on which a sample driver clocked in. */
export function adoptSampleShift(sessionManager: SessionManager): void {
  sessionManager.store.subscribe((state) => {
    if (state.status !== 'active' || state.session.services.isDemo) return;
    addSampleRecording(state.session);
    state.session.data.subscribe(() => addSampleRecording(state.session));
  });
}
