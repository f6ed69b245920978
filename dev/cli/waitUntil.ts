import { setTimeout as delay } from 'node:timers/promises';

import { ScriptError } from './runScript';

const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 180_000;

/** Polls `isMet` until it is true. `description` names it in a timeout error. */
export async function waitUntil(
  description: string,
  isMet: () => boolean | Promise<boolean>
): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadlineMs) {
      throw new ScriptError(
        `Timed out after ${TIMEOUT_MS / 1000} s waiting for ${description}.`
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
}
