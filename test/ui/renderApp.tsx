import { render } from '@testing-library/react-native';

import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { StandInFleetMap } from '@/dev/standIns/StandInFleetMap';
import { FakeDateTimePicker } from '@/test/fakes/FakeDateTimePicker';
import { FakeVideoPlayer } from '@/test/fakes/FakeVideoPlayer';
import { createTestPhone } from '@/test/harness/createTestPhone';

import { runInAct } from './runInAct';

const views = {
  DateTimePicker: FakeDateTimePicker,
  FleetMap: StandInFleetMap,
  VideoPlayer: FakeVideoPlayer,
};
const launchedPhones = [];

afterEach(() => {
  launchedPhones.splice(0).forEach((phone) => phone.sessionManager.close());
});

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
