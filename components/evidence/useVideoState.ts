import type { Inspection } from '@/domain/inspections/types';
import type { VideoState } from '@/domain/videos/types';
import { useMergedDocument } from '@/hooks/useMergedDocument';

export type EvidenceVideoState = VideoState | 'loading' | 'unknown';

/** Returns the state and duration of an inspection's video. */
export function useVideoState(inspection: Inspection): {
  state: EvidenceVideoState;
  durationS: number | undefined;
} {
  const { document: video, status } = useMergedDocument(
    'videos',
    inspection.video_id
  );
  // The server has no record of a video that the driver's phone has yet to send.
  const fallbackState = (
    {
      ready: 'queued',
      loading: 'loading',
      offline: 'unknown',
      error: 'unknown',
    } as const
  )[status];
  return { state: video?.state ?? fallbackState, durationS: video?.duration_s };
}
