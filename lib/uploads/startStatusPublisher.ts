import type { StoreApi } from 'zustand/vanilla';

import type { CancelTimer } from '@/domain/services/clock';
import { SECOND_MS } from '@/domain/time/durations';
import { formatInstantTime } from '@/domain/time/formatTimes';
import type { BackgroundWork } from '@/lib/services/backgroundExecution';
import type { LockScreenUpload } from '@/lib/services/lockScreen';
import type { Unsubscribe } from '@/lib/services/types';
import type { SessionCore } from '@/lib/session/types';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';
import { t } from '@/translation';

import { formatUploadTitle } from './formatUploadTitle';
import type { ProgressState, UploadItem } from './types';
import {
  UPLOAD_PHASES,
  getSentPercent,
  summarizeUploads,
} from './uploadPhases';

/** Keeps unchanged content from going stale while JavaScript runs. */
const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** Android drops updates, the final one included, above five a second. */
export const PROGRESS_INTERVAL_MS = SECOND_MS;
const PERCENT_STEP = 5;

function toLockScreenUpload(
  item: UploadItem,
  sentBytes: number,
  timeZone: string
): LockScreenUpload | null {
  const { video, status, retryAt } = item;
  // The driver can do nothing about these, and they would stay indefinitely.
  if (status === 'discarded' || status === 'not_configured') return null;

  const exactPercent = getSentPercent(item, sentBytes);
  const percent = exactPercent - (exactPercent % PERCENT_STEP);
  return {
    videoId: video.id,
    title: formatUploadTitle(item),
    phase: UPLOAD_PHASES[status],
    progress: percent / 100,
    statusText: t(`videos.lockScreen.status.${status}`, {
      percent,
      time: retryAt ? formatInstantTime(retryAt, timeZone) : '',
    }),
  };
}

function getBackgroundWork(
  uploads: readonly LockScreenUpload[],
  summary: string
): BackgroundWork | null {
  const activeUploads = uploads.filter(({ phase }) => phase !== 'needs_user');
  if (activeUploads.every(({ phase }) => phase === 'sent')) return null;
  const progressSum = activeUploads.reduce(
    (total, upload) => total + upload.progress,
    0
  );
  return {
    title: t('videos.lockScreen.serviceTitle'),
    description: summary,
    progress: progressSum / activeUploads.length,
  };
}

/** Shows the queue on the Lock Screen, and requests background time while it has work. */
export function startStatusPublisher(
  { data, services }: SessionCore,
  itemStore: StoreApi<{ items: UploadItem[] }>,
  progress: StoreApi<ProgressState>
): Unsubscribe {
  const { backgroundExecution, clock, deviceStatus, lockScreen } = services;
  const runExclusive = createMutex();
  let listedVideoIds = new Set<string>();
  let publishedJson: string | null = null;
  let publishedAtMs = 0;
  let cancelProgressTimer: CancelTimer | null = null;
  let cancelRefresh: CancelTimer | null = null;
  let isStopped = false;

  /** A sent video stays listed until another video is queued. */
  function selectListedItems(): UploadItem[] {
    const { items } = itemStore.getState();
    const unsentIds = items
      .filter(({ status }) => status !== 'sent' && status !== 'discarded')
      .map(({ video }) => video.id);
    if (unsentIds.some((videoId) => !listedVideoIds.has(videoId))) {
      listedVideoIds = new Set(unsentIds);
    }
    return items.filter(({ video }) => listedVideoIds.has(video.id));
  }

  async function publishLatestStatus(): Promise<void> {
    const { timezone } = data.getState().company;
    const items = selectListedItems();
    const uploads = items.flatMap((item) => {
      const sentBytes = progress.getState()[item.uploadId] ?? 0;
      return toLockScreenUpload(item, sentBytes, timezone) ?? [];
    });
    const json = JSON.stringify(uploads);
    if (isStopped || json === publishedJson) return;
    publishedJson = json;
    publishedAtMs = clock.getNow().getTime();

    const summary = summarizeUploads(items);
    const staleText = t('videos.lockScreen.stale', {
      time: formatInstantTime(clock.getNow().toISOString(), timezone),
    });
    cancelRefresh?.();
    cancelRefresh = uploads.some(({ phase }) => phase !== 'sent')
      ? clock.setTimer(refreshStatus, REFRESH_INTERVAL_MS)
      : null;
    backgroundExecution
      .setWork(getBackgroundWork(uploads, summary))
      .catch(logError);
    await lockScreen.setContent(
      uploads.length > 0 ? { summary, uploads, staleText } : null
    );
  }

  function publishStatus(): void {
    runExclusive(publishLatestStatus).catch(logError);
  }

  function publishProgress(): void {
    cancelProgressTimer?.();
    const delayMs =
      publishedAtMs + PROGRESS_INTERVAL_MS - clock.getNow().getTime();
    if (delayMs > 0) {
      cancelProgressTimer = clock.setTimer(publishStatus, delayMs);
    } else {
      publishStatus();
    }
  }

  /** Repeats unchanged content, unless it is the final status. */
  function refreshStatus(): void {
    if (cancelRefresh) publishedJson = null;
    publishStatus();
  }

  const unsubscribes = [
    itemStore.subscribe(publishStatus),
    progress.subscribe(publishProgress),
    // A Live Activity can start only in the foreground.
    deviceStatus.subscribe(refreshStatus),
  ];
  publishStatus();

  return () => {
    isStopped = true;
    cancelProgressTimer?.();
    cancelRefresh?.();
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    backgroundExecution.setWork(null).catch(logError);
    lockScreen.setContent(null).catch(logError);
  };
}
