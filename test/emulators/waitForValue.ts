import { setTimeout as delay } from 'node:timers/promises';
import { inspect } from 'node:util';

const POLL_INTERVAL_MS = 100;
/** A function's first invocation starts a process. */
const TIMEOUT_MS = 60_000;

/** Polls `readValue` until `isExpected` accepts its result, and returns that. */
export async function waitForValue(readValue, isExpected = Boolean) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  let value = await readValue();
  while (!isExpected(value)) {
    if (Date.now() > deadlineMs) {
      throw new Error(
        `timeout after ${TIMEOUT_MS} ms; last value: ${inspect(value)}`
      );
    }
    await delay(POLL_INTERVAL_MS);
    value = await readValue();
  }
  return value;
}
