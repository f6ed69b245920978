import { screen } from '@testing-library/react-native';

import { buildShift } from '@/test/builders';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

async function clockInWith(locationFields) {
  const app = await renderApp({
    beforeLaunch: (services) =>
      Object.assign(services.location, locationFields),
  });
  await pressByRole('button', 'Clock In');
  return app;
}

it('opens Time Clock from the clocked-in banner', async () => {
  await renderApp({ documents: { shifts: [buildShift()] } });

  await pressByRole('button', /2 h 11 min/);

  expect(screen.getByRole('heading', { name: 'Time Clock' })).toBeOnTheScreen();
});

it('shows no explanation when location is already allowed', async () => {
  await clockInWith({ permission: 'granted' });

  expect(screen.getByText('Clocked in')).toBeOnTheScreen();
  expect(screen.queryByText(/collects your location/)).toBeNull();
});

it('explains background location before the system prompt', async () => {
  const { services } = await clockInWith({ permission: 'undetermined' });
  expect(screen.getByText(/even when the app is closed/)).toBeOnTheScreen();
  expect(services.location.calls).not.toContain('requestPermission');

  await pressByRole('button', 'Continue');

  expect(services.location.isRunning).toBe(true);
});

it('can allow location later after "Not now"', async () => {
  const { services } = await clockInWith({ permission: 'undetermined' });
  await pressByRole('button', 'Not now');

  await pressByRole('button', 'Allow location');
  await pressByRole('button', 'Continue');

  expect(services.location.isRunning).toBe(true);
});

it('stays clocked in with a warning when the prompt is refused', async () => {
  await clockInWith({ permission: 'undetermined', promptAnswer: 'denied' });

  await pressByRole('button', 'Continue');

  expect(screen.getByText('Clocked in')).toBeOnTheScreen();
  expect(screen.getByText('Mileage won’t be tracked.')).toBeOnTheScreen();
});

it.each([
  ['denied', /Allow all the time/],
  ['approximate', /Turn on precise location/],
  ['services_off', /location services/],
])(
  'says how to fix %s, and opens the phone settings',
  async (permission, expectedText) => {
    const { services } = await clockInWith({ permission });

    await pressByRole('button', 'Open phone settings');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.links.openPhoneSettings).toHaveBeenCalled();
  }
);

it('offers to take over after another phone clocked in', async () => {
  const app = await clockInWith({ permission: 'granted' });
  const otherShift = buildShift({ clock_in: '2027-07-10T13:41:30.000Z' });
  await runInAct(() =>
    app.database.runTransaction(async (transaction) =>
      transaction.set('shifts', otherShift)
    )
  );

  await pressByRole('button', 'Use this phone');

  expect(screen.queryByText(/another phone/)).toBeNull();
  expect(app.services.location.isRunning).toBe(true);
});
