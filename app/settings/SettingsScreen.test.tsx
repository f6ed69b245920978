import { screen } from '@testing-library/react-native';

import { palettes } from '@/constants/theme';
import { HOUR_MS } from '@/domain/time/durations';
import { buildAssignedStop, buildShift, buildUser } from '@/test/builders';
import {
  CLOCK_IN_RECORD,
  CLOCK_OUT_RECORD,
  INSPECTION_RECORD,
} from '@/test/builders/outboxRecords';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';
import { buildUploadOptions } from '@/test/uploads/phoneUploads';
import { getStoredVideo } from '@/test/uploads/serverUploads';

async function openSettings(options) {
  const app = await renderApp(options);
  await app.openScreen('Settings');
  return app;
}

async function openSignOutWithUnsentRecords(records, role = 'driver') {
  const app = await openSettings({
    documents: { users: [buildUser({ role })], stops: [buildAssignedStop()] },
    beforeLaunch: ({ videoFiles }) =>
      videoFiles.addFile(INSPECTION_RECORD.video.local_uri),
  });
  await app.setConnected(false);
  for (const record of records) {
    await runInAct(() => app.phone.session.outbox.enqueueRecord(record));
  }
  await pressByRole('button', 'Sign out');
  return app;
}

describe('Settings', () => {
  it('opens from the avatar with the profile and the app version', async () => {
    await renderApp({ services: { appVersion: '3.1.4' } });

    await pressByRole('button', 'Settings');

    expect(screen.getByText('Driver · Coastal Carts')).toBeOnTheScreen();
    expect(screen.getByText('Cartside 3.1.4')).toBeOnTheScreen();
  });

  it.each([
    ['owner-1', 1],
    ['office-1', 0],
    ['driver-1', 0],
  ])('shows %s %d links to company settings', async (userId, expectedCount) => {
    await openSettings({ userId });

    expect(screen.queryAllByText('Company settings')).toHaveLength(
      expectedCount
    );
  });

  it("links to a promoted driver's refused clock-in", async () => {
    const app = await openSettings({
      documents: { users: [buildUser({ role: 'office' })] },
    });
    await runInAct(() => app.services.server.setFault('denied'));
    await runInAct(() =>
      app.phone.session.outbox.enqueueRecord(CLOCK_IN_RECORD)
    );

    await pressByRole('button', /needs? attention/);

    expect(screen.getByText(/^Clock In/)).toBeOnTheScreen();
  });

  it('applies the chosen theme to native dialogs', async () => {
    const setNativeColorScheme = jest.fn();
    await openSettings({ services: { setNativeColorScheme } });

    await pressByRole('tab', 'Dark');

    expect(setNativeColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('keeps the chosen theme after a restart', async () => {
    const app = await openSettings();

    await pressByRole('tab', 'Dark');
    await app.restartApp();
    await app.openScreen('Settings');

    expect(screen.getByText('Appearance')).toHaveStyle({
      color: palettes.dark.textHeading,
    });
  });
});

describe("a promoted driver's video at the attempt limit", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(
      buildUploadOptions({
        failure: 'network',
        documents: { users: [buildUser({ role: 'office' })] },
      })
    );
    await app.advanceTime(2 * HOUR_MS);
    app.services.videoStore.setFailure(null);
  });

  it('is sent on Retry', async () => {
    await app.openScreen('Settings');

    await pressByRole('button', 'Retry');

    expect(getStoredVideo(app.phone).state).toBe('uploaded');
  });

  it('is shown on a Lock Screen tap', async () => {
    await runInAct(app.services.lockScreen.emitTap);

    expect(screen.getByTestId('upload-video-1')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('returns to the sign-in screen after confirmation', async () => {
    await openSettings();

    await pressByRole('button', 'Sign out');
    await pressByRole('button', 'Sign out');

    expect(
      await screen.findByRole('button', { name: 'Sign in' })
    ).toBeOnTheScreen();
  });

  it('sends a clocked-in driver to the Time Clock instead', async () => {
    await openSettings({ documents: { shifts: [buildShift()] } });

    await pressByRole('button', 'Sign out');
    expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
    await pressByRole('button', 'Go to Time Clock');

    expect(
      screen.getByRole('tab', { name: 'Clock', selected: true })
    ).toBeOnTheScreen();
  });

  it('says that unsent hours stay on the phone', async () => {
    await openSignOutWithUnsentRecords([CLOCK_IN_RECORD, CLOCK_OUT_RECORD]);

    expect(screen.getByText(/stay on this phone/)).toBeOnTheScreen();
  });

  it('keeps a pending video when the user cancels', async () => {
    const app = await openSignOutWithUnsentRecords([INSPECTION_RECORD]);
    expect(screen.getByText('Discard 1 unsent video?')).toBeOnTheScreen();

    await pressByRole('button', 'Cancel');

    expect(app.phone.getData().videos['video-1'].state).toBe('queued');
  });

  it('discards a pending video when the user confirms', async () => {
    const app = await openSignOutWithUnsentRecords([INSPECTION_RECORD]);
    const { data } = app.phone.session;

    await pressByRole('button', 'Discard and sign out');

    expect(data.getState().videos['video-1'].state).toBe('discarded');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('sign-out of a driver who was promoted to office', () => {
  it('is not blocked by an unsent clock-in', async () => {
    await openSignOutWithUnsentRecords([CLOCK_IN_RECORD], 'office');

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });

  it('has no link to the Videos tab', async () => {
    await openSignOutWithUnsentRecords([INSPECTION_RECORD], 'office');

    expect(screen.getByText('Discard 1 unsent video?')).toBeOnTheScreen();
    expect(screen.queryByText('Go to My Videos')).toBeNull();
  });
});
