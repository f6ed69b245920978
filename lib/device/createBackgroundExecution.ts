import { AppState, Platform } from 'react-native';

import { getRegisteredTasksAsync } from 'expo-task-manager';

import BackgroundService from 'react-native-background-actions';

import { palettes } from '@/constants/theme';
import { HOUR_MS, SECOND_MS } from '@/domain/time/durations';
import { systemClock } from '@/domain/time/systemClock';
import type {
  BackgroundExecution,
  BackgroundWork,
} from '@/lib/services/backgroundExecution';
import { createMutex } from '@/lib/utils/createMutex';
import { logError } from '@/lib/utils/logError';
import { runWithTimeout } from '@/lib/utils/runWithTimeout';

import { VIDEOS_URL } from './videosLink';

const START_TIMEOUT_MS = 10 * SECOND_MS;
/** Android 15 stops a `dataSync` service after this long in the background. */
const ANDROID_TIME_LIMIT_MS = 6 * HOUR_MS;

type ServiceOptions = Parameters<typeof BackgroundService.start>[1];

function buildServiceOptions(work: BackgroundWork): ServiceOptions {
  return {
    taskName: 'cartside-uploads',
    taskTitle: work.title,
    taskDesc: work.description,
    // The expo-notifications config plugin generates this resource.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: palettes.light.surfaceEmphasis,
    linkingURI: VIDEOS_URL,
    progressBar: { max: 100, value: Math.round(work.progress * 100) },
    foregroundServiceType: ['dataSync'],
  };
}

/** Resolves once the service runs, because Android crashes when it is stopped earlier. */
function startService(work: BackgroundWork): Promise<void> {
  return new Promise((resolve, reject) => {
    // The task does no work, so uploads also run when the service cannot start.
    function waitUntilStopped(): Promise<void> {
      resolve();
      return new Promise(() => {});
    }

    BackgroundService.start(waitUntilStopped, buildServiceOptions(work)).catch(
      reject
    );
  });
}

/** A foreground service with a wake lock on Android, and about 30 s on iOS. */
export function createBackgroundExecution(): BackgroundExecution {
  const runExclusive = createMutex();
  let currentWork: BackgroundWork | null = null;
  let stateChangedAtMs = Date.now();

  async function stopService(): Promise<void> {
    if (BackgroundService.isRunning()) await BackgroundService.stop();
  }

  async function applyWork(): Promise<void> {
    if (!currentWork) return stopService();
    if (BackgroundService.isRunning()) {
      return BackgroundService.updateNotification(
        buildServiceOptions(currentWork)
      );
    }
    // Android refuses to start a foreground service from the background.
    if (Platform.OS === 'ios' || AppState.currentState === 'active') {
      await runWithTimeout(
        systemClock,
        START_TIMEOUT_MS,
        startService(currentWork)
      );
    }
  }

  /** Both systems end the task at a time limit, and `isRunning` stays true. */
  async function resumeWork(backgroundDurationMs: number): Promise<void> {
    // Android is active for an instant before the camera opens, which is long
    // enough to stop a running service but not to start it again.
    if (
      Platform.OS === 'ios' ||
      backgroundDurationMs >= ANDROID_TIME_LIMIT_MS
    ) {
      await stopService();
    }
    await applyWork();
  }

  AppState.addEventListener('change', (state) => {
    const previousStateDurationMs = Date.now() - stateChangedAtMs;
    stateChangedAtMs = Date.now();
    if (state === 'active') {
      runExclusive(() => resumeWork(previousStateDurationMs)).catch(logError);
    }
  });

  return {
    setWork(work) {
      currentWork = work;
      return runExclusive(applyWork);
    },
    async willSuspendInBackground() {
      if (Platform.OS !== 'ios') return false;
      const tasks = await getRegisteredTasksAsync();
      return !tasks.some((task) => task.taskType === 'location');
    },
  };
}
