import { act, render } from '@testing-library/react-native';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { StandInFleetMap } from '@/dev/standIns/StandInFleetMap';
import { FakeDateTimePicker } from '@/test/fakes/FakeDateTimePicker';
import { FakeVideoPlayer } from '@/test/fakes/FakeVideoPlayer';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { createTestPhone } from '@/test/harness/createTestPhone';

const views = {
  DateTimePicker: FakeDateTimePicker,
  FleetMap: StandInFleetMap,
  VideoPlayer: FakeVideoPlayer,
};
const launchedPhones = [];
let actDepth = 0;

afterEach(() => {
  launchedPhones.splice(0).forEach((phone) => phone.sessionManager.close());
});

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

/** Renders the whole app. Takes the options of `createTestPhone`, plus `views`. */
export async function renderApp(options = {}) {
  const phone = await createTestPhone({
    ...options,
    services: { views: { ...views, ...options.views }, ...options.services },
  });
  launchedPhones.push(phone);

  async function mountApp() {
    const result = render(
      <App
        services={phone.services}
        sessionManager={phone.sessionManager}
      />
    );
    await runInAct();
    return result;
  }

  let view = await mountApp();

  return {
    phone,
    services: phone.services,
    database: phone.database,
    setConnected: (isConnected) =>
      runInAct(() => phone.setConnected(isConnected)),
    setForeground: (isForeground) =>
      runInAct(() => phone.setForeground(isForeground)),
    advanceTime: (durationMs) =>
      runInAct(() => phone.clock.advanceTime(durationMs)),
    async openScreen(name, params) {
      await runInAct(() => navigationRef.navigate(name, params));
      await runInAct();
    },
    async restartApp() {
      view.unmount();
      await phone.restartApp();
      view = await mountApp();
    },
  };
}
