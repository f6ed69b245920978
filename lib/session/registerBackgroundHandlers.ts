import type { AppServices } from '@/lib/services/appServices';
import { logError } from '@/lib/utils/logError';

import type { SessionState } from './types';

/** Routes the operating system's background events, which can arrive with no UI. */
export function registerBackgroundHandlers(
  { backgroundTask, location }: AppServices,
  waitForLaunch: () => Promise<SessionState>
): void {
  backgroundTask.setHandler(async () => {
    const state = await waitForLaunch();
    if (state.status !== 'active') return;
    await state.session.outbox.sendPending();
    await state.session.uploads.sendPending();
  });

  location.setFixHandler(async (fixes) => {
    const state = await waitForLaunch();
    if (state.status === 'signed_out') await location.stopUpdates();
    if (state.status !== 'active') return;

    state.session.time.updateTime();
    await state.session.tracker.handleFixes(fixes);
    // After a headless start, Android ends JavaScript 2 s after this handler resolves.
    await state.session.outbox.sendPending();
    state.session.uploads.sendPending().catch(logError);
  });
}
