import type { Unsubscribe } from './types';

export interface LockScreenUpload {
  videoId: string;
  phase: 'waiting' | 'sending' | 'sent' | 'needs_user';
  title: string;
  statusText: string;
  /** A fraction from 0 to 1. */
  progress: number;
}

export interface LockScreenContent {
  summary: string;
  /** The most urgent first. Never empty. */
  uploads: LockScreenUpload[];
  /** Shown once the app stops updating the content. It includes the time. */
  staleText: string;
}

export interface LockScreen {
  /** Replaces what this or an earlier process showed. Null removes it. */
  setContent(content: LockScreenContent | null): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: () => void): Unsubscribe;
}
