import { Platform } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { nativeSystem, setAppState } from '@/test/uploads/nativeModules';

import { createBackgroundExecution } from './createBackgroundExecution';

const WORK = {
  title: 'Sending videos',
  description: '1 sending',
  progress: 0.1,
};

afterEach(() => jest.restoreAllMocks());

it('starts one dataSync service and updates its progress bar', async () => {
  const execution = createBackgroundExecution();

  await execution.setWork(WORK);
  await execution.setWork({ ...WORK, progress: 0.5 });

  expect(nativeSystem.serviceStartCount).toBe(1);
  expect(nativeSystem.service).toMatchObject({
    foregroundServiceType: ['dataSync'],
    linkingURI: 'cartside://videos',
    progressBar: { max: 100, value: 50 },
  });
});

it('stops the service when the work ends', async () => {
  const execution = createBackgroundExecution();
  await execution.setWork(WORK);

  await execution.setWork(null);

  expect(nativeSystem.service).toBeNull();
});

it('waits for the foreground to start the service on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  setAppState('background');
  await createBackgroundExecution().setWork(WORK);
  expect(nativeSystem.service).toBeNull();

  setAppState('active');
  await flushTasks();

  expect(nativeSystem.service).not.toBeNull();
});

it.each([
  ['restarts', 'ios', MINUTE_MS, 2],
  ['keeps', 'android', MINUTE_MS, 1],
  ['restarts', 'android', 7 * HOUR_MS, 2],
])(
  '%s the service on %s after %d ms in the background',
  async (_, platform, durationMs, startCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await createBackgroundExecution().setWork(WORK);

    setAppState('background');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
    setAppState('active');
    await flushTasks();

    expect(nativeSystem.serviceStartCount).toBe(startCount);
  }
);

it.each([
  ['ios', 'backgroundTask', true],
  ['ios', 'location', false],
  ['android', 'backgroundTask', false],
])(
  'on %s with a %s task, suspension is %s',
  async (platform, taskType, isExpected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    nativeSystem.registeredTasks = [{ taskType }];

    expect(await createBackgroundExecution().willSuspendInBackground()).toBe(
      isExpected
    );
  }
);
