import { act } from '@testing-library/react-native';

import { flushTasks } from '@/test/fakes/createFakeClock';

let actDepth = 0;

// The tab navigator and the toast set state from real timers, which can fall due
// between two steps of a test. React requires `act` around those updates too.
globalThis.setTimeout = new Proxy(setTimeout, {
  apply: (
    startTimer,
    _thisArgument,
    [callback, delayMs, ...callbackArguments]
  ) =>
    startTimer(() => {
      // A second `act` would end the scope of one that is flushing its queue.
      if (actDepth > 0) callback(...callbackArguments);
      else act(() => void callback(...callbackArguments));
    }, delayMs),
});

/** Runs `action` and the work that it starts inside `act`. */
export async function runInAct(action = () => {}) {
  actDepth++;
  try {
    await act(async () => {
      await action();
      await flushTasks();
    });
  } finally {
    actDepth--;
  }
}
