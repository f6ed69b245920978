import type { Session } from './types';

const SIGN_OUT_SEND_TIMEOUT_MS = 3000;

/**
 * Discards the pending videos and clears the push token, then gives the outbox
 * a short time to send. Unsent entries wait for this user's next sign-in.
 */
export async function prepareSignOut(session: Session): Promise<void> {
  await session.uploads.discardPendingVideos();
  await session.push.clearToken();
  await new Promise<void>((resolve) => {
    const cancelTimer = session.services.clock.setTimer(
      resolve,
      SIGN_OUT_SEND_TIMEOUT_MS
    );
    void session.outbox.sendPending().then(cancelTimer).then(resolve);
  });
}
