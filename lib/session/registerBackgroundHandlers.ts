import type { AppServices } from '@/lib/services/appServices';
import { logError } from '@/lib/utils/logError';

import type { Session, SessionState } from './types';

async function sendPendingWork(session: Session): Promise<void> {
  await session.outbox.sendPending();
  await session.uploads.sendPending();
}

/** Routes the operating system's background events, which can arrive with no UI. */
export function registerBackgroundHandlers(
  { backgroundTask, location }: AppServices,
  waitForLaunch: () => Promise<SessionState>
): void {
  backgroundTask.setHandler(async () => {
    const state = await waitForLaunch();
    if (state.status === 'active') await sendPendingWork(state.session);
  });

  location.setFixHandler(async (fixes) => {
    const state = await waitForLaunch();
    if (state.status === 'signed_out') await location.stopUpdates();
    if (state.status !== 'active') return;

    state.session.time.updateTime();
    await state.session.tracker.handleFixes(fixes);
    sendPendingWork(state.session).catch(logError);
  });
}
