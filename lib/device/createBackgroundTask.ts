import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundTask } from '@/lib/services/backgroundTask';
import { logError } from '@/lib/utils/logError';

const TASK_NAME = 'cartside-send-pending';
const MIN_INTERVAL_MINUTES = 15;

export function createBackgroundTask(): BackgroundTask {
  return {
    setHandler(handler) {
      defineTask(TASK_NAME, async () => {
        await handler();
        return BackgroundTaskResult.Success;
      });
      registerTaskAsync(TASK_NAME, {
        minimumInterval: MIN_INTERVAL_MINUTES,
      }).catch(logError);
    },
  };
}
