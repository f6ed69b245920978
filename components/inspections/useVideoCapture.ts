import { useEffect, useRef, useState } from 'react';

import { useStore } from 'zustand';

import { presentToast } from '@/components/ui/presentToast';
import { useSession } from '@/contexts/sessionContext';
import type { VideoFile, VideoSource } from '@/domain/videos/types';
import type {
  CaptureRequest,
  CaptureResult,
} from '@/lib/inspections/captureVideoFile';
import { logError } from '@/lib/utils/logError';

import { describeVideoFailure } from './describeVideoFailure';

export interface VideoCaptureControls {
  /** Sources that must not be offered. It is read again on every foreground. */
  deniedSources: VideoSource[];
  /** The source of the capture in progress. */
  activeSource: VideoSource | null;
  /** Resolves to null when another capture is in progress. */
  requestCapture(request: CaptureRequest): Promise<CaptureResult | null>;
  /** Like `requestCapture`, but shows a failure as a toast. */
  captureVideo(request: CaptureRequest): Promise<VideoFile | null>;
}

/** Records or picks a video within the duration and size limits. */
export function useVideoCapture(): VideoCaptureControls {
  const session = useSession();
  const { deviceStatus, videoCapture } = session.services;
  const isForeground = useStore(deviceStatus, (status) => status.isForeground);
  const [deniedSources, setDeniedSources] = useState<VideoSource[]>([]);
  const [activeSource, setActiveSource] = useState<VideoSource | null>(null);
  const isCapturingRef = useRef(false);

  useEffect(() => {
    if (isForeground && !activeSource) {
      videoCapture.getDeniedSources().then(setDeniedSources, logError);
    }
  }, [activeSource, isForeground, videoCapture]);

  async function requestCapture(
    request: CaptureRequest
  ): Promise<CaptureResult | null> {
    if (isCapturingRef.current) return null;
    isCapturingRef.current = true;
    setActiveSource(request.source);
    const result = await session.drafts.captureVideoFile(request);
    isCapturingRef.current = false;
    setActiveSource(null);
    return result;
  }

  async function captureVideo(
    request: CaptureRequest
  ): Promise<VideoFile | null> {
    const result = await requestCapture(request);
    if (result?.status === 'failed') {
      presentToast({ ...describeVideoFailure(result.failure), tone: 'danger' });
    }
    return result?.status === 'captured' ? result.file : null;
  }

  return { deniedSources, activeSource, requestCapture, captureVideo };
}
