import type { VideoSource } from '@/domain/videos/types';

export const VIDEO_SOURCES: readonly VideoSource[] = ['camera', 'library'];

/** A temporary file that the system camera or library picker produced. */
export interface CapturedVideo {
  uri: string;
  contentType: string;
  bytes: number;
  /** Null when the file has no readable duration. */
  durationMs: number | null;
}

export interface VideoCapture {
  /** Returns the sources that only the phone's settings can enable again. */
  getDeniedSources(): Promise<VideoSource[]>;
  /** Opens the system camera or library, after any permission prompt. */
  openSource(
    source: VideoSource
  ): Promise<CapturedVideo | 'canceled' | 'denied'>;
  /** Returns, once, the result of an `openSource` that outlived the app. */
  getPendingVideo(): Promise<CapturedVideo | null>;
}
