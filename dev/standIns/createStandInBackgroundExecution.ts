import type { BackgroundExecution } from '@/lib/services/backgroundExecution';

/** An open page keeps running, so it needs no background time. */
export function createStandInBackgroundExecution(): BackgroundExecution {
  return {
    setWork: async () => {},
    willSuspendInBackground: async () => false,
  };
}
