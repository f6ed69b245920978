/**
 * One run of the app. Each call to a service is two steps: the request and the
 * response. After `exitProcess`, no timer fires and no pending call settles.
 */
export function createAppProcess(clock, onStep) {
  const unsubscribes = new Set();
  let hasExited = false;

  function setTimer(callback, delayMs) {
    return clock.setTimer(() => {
      if (!hasExited) callback();
    }, delayMs);
  }

  function waitForStep(latencyMs) {
    return new Promise((resolve) =>
      setTimer(() => {
        onStep();
        if (!hasExited) resolve();
      }, latencyMs)
    );
  }

  return {
    clock: { getNow: clock.getNow, setTimer },
    wrapCall:
      (callService, getLatencyMs) =>
      async (...args) => {
        await waitForStep(getLatencyMs());
        try {
          return await callService(...args);
        } finally {
          await waitForStep(getLatencyMs());
        }
      },
    wrapSubscribe:
      (subscribe) =>
      (...args) => {
        const unsubscribe = subscribe(...args);
        unsubscribes.add(unsubscribe);
        return unsubscribe;
      },
    exitProcess() {
      hasExited = true;
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
