import { useStore } from 'zustand';

import { useSession } from '@/contexts/sessionContext';
import { isRecordingCurrent } from '@/domain/shifts/recording';
import type { LocationProblem } from '@/lib/tracking/createLocationController';

import { useOpenShift } from './useOpenShift';

/** Returns why this phone is not recording the open shift, or null. */
export function useLocationProblem(): LocationProblem | null {
  const { tracker, services } = useSession();
  const shift = useOpenShift();
  const hasRecording = useStore(
    tracker.recordings,
    (recordings) =>
      shift !== null && isRecordingCurrent(shift, recordings[shift.id])
  );
  const problem = useStore(tracker.locationState, (state) => state.problem);

  if (hasRecording) return problem;
  return shift && !services.isDemo ? 'other_phone' : null;
}
