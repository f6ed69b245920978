import { screen } from '@testing-library/react-native';

import { createTestPhone } from '@/test/harness/createTestPhone';
import { bookCart } from '@/test/ui/bookingForm';
import { fillInspection, submitInspection } from '@/test/ui/inspectionActions';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

import { DEMO_TRANSFER_MS } from './createDemoVideoStorage';
import { SAMPLE_USER_IDS } from './sample/sampleIds';

async function openDemo() {
  const app = await renderApp({ userId: null });
  await pressByRole('button', 'Try the demo');
  return app;
}

async function submitCheckIn(app) {
  await app.openScreen('CartInspection', {
    stopId: 'sample-214-sandpiper-lane-dropoff-1',
  });
  await fillInspection();
  await submitInspection();
}

/** The sample shift is not recorded, whereas one that the visitor starts is. */
async function startOwnShift({ phone }) {
  await runInAct(() => phone.session.tracker.clockOut());
  await runInAct(() => phone.session.tracker.clockIn());
  expect(phone.services.location.isRunning).toBe(true);
}

it("finishes the driver's upload while the owner's view is open", async () => {
  const app = await openDemo();
  await submitCheckIn(app);
  await pressByRole('button', 'View as owner');
  await pressByRole('tab', /^Dispatch/);
  expect(
    screen.getByRole('button', { name: '1 Video pending' })
  ).toBeOnTheScreen();

  await app.advanceTime(2 * DEMO_TRANSFER_MS);

  expect(
    screen.getByRole('button', { name: '0 Video pending' })
  ).toBeOnTheScreen();
});

it.each([
  ['driver', ['Exit demo']],
  ['owner', ['View as owner', 'Exit demo']],
])(
  'leaves no file or Lock Screen status after an exit as the %s during an upload',
  async (_, buttonNames) => {
    const app = await openDemo();
    const { lockScreen, videoFiles } = app.services;
    await submitCheckIn(app);
    expect(lockScreen.content).not.toBeNull();

    for (const name of buttonNames) await pressByRole('button', name);
    await app.advanceTime(DEMO_TRANSFER_MS);

    expect(lockScreen.content).toBeNull();
    expect(videoFiles.listFiles()).toEqual([]);
  }
);

it.each(['Exit demo', 'View as owner'])(
  'stops location updates after "%s"',
  async (buttonName) => {
    const app = await openDemo();
    await startOwnShift(app);

    await pressByRole('button', buttonName);

    expect(app.services.location.isRunning).toBe(false);
  }
);

it('schedules no shift reminder', async () => {
  const app = await openDemo();

  await startOwnShift(app);

  expect(app.services.shiftReminder.scheduledReminder).toBeNull();
});

it('books an address outside the sample towns without a map warning', async () => {
  await openDemo();
  await pressByRole('button', 'View as owner');

  await bookCart({ cartNumber: '51', town: 'Destin' });

  expect(await screen.findByText('Booking saved')).toBeOnTheScreen();
  expect(screen.queryByText(/couldn’t find this address/)).toBeNull();
});

it('exits when the owner deactivates their own account', async () => {
  const app = await openDemo();
  await pressByRole('button', 'View as owner');
  await app.openScreen('MemberForm', { userId: SAMPLE_USER_IDS.office });
  await pressByRole('radio', /^Owner/);
  await pressByRole('button', 'Save');
  await app.openScreen('MemberDetail', { userId: SAMPLE_USER_IDS.owner });

  await pressByRole('button', 'Deactivate');
  await pressByRole('button', 'Deactivate');

  expect(
    screen.getByRole('button', { name: 'Try the demo' })
  ).toBeOnTheScreen();
});

it('deletes an exported timesheet on exit', async () => {
  const app = await openDemo();
  await app.services.fileSharing.shareCsv('week.csv', 'a,b');

  await pressByRole('button', 'Exit demo');

  expect(app.services.fileSharing.sharedFiles).toEqual([]);
});

it('cleans up at launch after a demo that ended with the process', async () => {
  const app = await openDemo();
  const { lockScreen, videoFiles } = app.services;
  await submitCheckIn(app);

  await createTestPhone({ userId: null, services: { lockScreen, videoFiles } });

  expect(lockScreen.content).toBeNull();
  expect(videoFiles.listFiles()).toEqual([]);
});
