import type { LockScreenUpload } from '@/lib/services/lockScreen';
import { t } from '@/translation';

import type { UploadItem, UploadStatus } from './types';

type UploadPhase = LockScreenUpload['phase'] | 'discarded';

export const UPLOAD_PHASES = {
  waiting: 'waiting',
  waiting_for_signal: 'waiting',
  retrying: 'waiting',
  not_configured: 'waiting',
  sending: 'sending',
  sent: 'sent',
  discarded: 'discarded',
  missing_file: 'needs_user',
  disk_full: 'needs_user',
  refused: 'needs_user',
  attempt_limit: 'needs_user',
  record_refused: 'needs_user',
} as const satisfies Record<UploadStatus, UploadPhase>;

const UNSENT_PHASES = ['sending', 'waiting', 'needs_user'] as const;

/** Excludes a video whose record was refused: that record has its own card. */
export function needsAttention({ status }: UploadItem): boolean {
  return UPLOAD_PHASES[status] === 'needs_user' && status !== 'record_refused';
}

/** Returns whether this phone holds the only copy of the video. */
export function isPendingOnPhone({ status, video }: UploadItem): boolean {
  return (
    video.state === 'queued' && status !== 'sent' && status !== 'missing_file'
  );
}

/** Returns "1 sending · 1 needs you", or "Nothing left to send". */
export function summarizeUploads(items: readonly UploadItem[]): string {
  const phrases = UNSENT_PHASES.flatMap((phase) => {
    const count = items.filter(
      (item) => UPLOAD_PHASES[item.status] === phase
    ).length;
    return count > 0 ? t(`videos.summary.${phase}`, { count }) : [];
  });
  // Three phrases wrap on a small phone, and the second matters least.
  if (phrases.length === UNSENT_PHASES.length) phrases.splice(1, 1);
  return phrases.join(' · ') || t('videos.summary.allSent');
}

/** Returns a whole percentage. Only the server's confirmation counts as 100. */
export function getSentPercent(item: UploadItem, sentBytes: number): number {
  if (item.status === 'sent') return 100;
  return Math.min(Math.floor((100 * sentBytes) / item.video.bytes), 99);
}
