import { nextTick } from 'node:process';

/** A tick that a microtask requests runs once no microtask is left. */
function flushMicrotasks() {
  return new Promise((resolve) => nextTick(resolve));
}

/**
 * A clock that orders all work by its timers. Unlike `createFakeClock`, it never
 * waits for the event loop, which makes a run fast and exactly repeatable.
 */
export function createVirtualClock(start) {
  let nowMs = Date.parse(start);
  /** The next timer is last. A canceled timer has no callback. */
  const timers = [];

  function setTimer(callback, delayMs) {
    const timer = { dueMs: nowMs + Math.max(delayMs, 0), callback };
    const index = timers.findLastIndex(({ dueMs }) => dueMs > timer.dueMs);
    timers.splice(index + 1, 0, timer);
    return () => {
      timer.callback = null;
    };
  }

  return {
    setTimer,
    getNow: () => new Date(nowMs),
    waitForDelay: (delayMs) =>
      new Promise((resolve) => setTimer(resolve, delayMs)),
    /** Runs each timer that falls due, in order, with the work that it starts. */
    async advanceTime(durationMs) {
      const endMs = nowMs + durationMs;
      await flushMicrotasks();
      while (timers.at(-1)?.dueMs <= endMs) {
        const { dueMs, callback } = timers.pop();
        if (!callback) continue;
        nowMs = Math.max(nowMs, dueMs);
        callback();
        await flushMicrotasks();
      }
      nowMs = endMs;
    },
    /** Passes time as a suspended app does: each overdue timer runs once, late. */
    skipTime(durationMs) {
      nowMs += durationMs;
    },
  };
}
