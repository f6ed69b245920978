import { setImmediate } from 'node:timers/promises';

import { NOW } from '@/test/builders';

const FLUSH_ITERATION_COUNT = 10;

/** Waits for pending promise chains and zero-delay timers. */
export async function flushTasks() {
  for (let index = 0; index < FLUSH_ITERATION_COUNT; index++) {
    await setImmediate();
  }
}

/** A clock that moves only in `advanceTime`. Zero-delay timers run by themselves. */
export function createFakeClock(start = NOW) {
  let nowMs = Date.parse(start);
  const timers = new Set<{ dueMs: number; callback: () => void }>();

  function runTimer(timer) {
    if (timers.delete(timer)) timer.callback();
  }

  function findNextTimer(endMs) {
    return [...timers]
      .filter((timer) => timer.dueMs <= endMs)
      .sort((left, right) => left.dueMs - right.dueMs)[0];
  }

  return {
    getNow: () => new Date(nowMs),
    setTimer(callback, delayMs) {
      const timer = { dueMs: nowMs + delayMs, callback };
      timers.add(timer);
      if (delayMs <= 0) void setImmediate().then(() => runTimer(timer));
      return () => void timers.delete(timer);
    },
    /** Runs each timer that falls due, in order, with the work that it starts. */
    async advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      await flushTasks();
      for (
        let timer = findNextTimer(endMs);
        timer;
        timer = findNextTimer(endMs)
      ) {
        nowMs = Math.max(nowMs, timer.dueMs);
        runTimer(timer);
        await setImmediate();
      }
      nowMs = endMs;
      await flushTasks();
    },
    /** Changes the time without running timers, to simulate app suspension. */
    setNow(instant) {
      nowMs = new Date(instant).getTime();
    },
  };
}
