import { screen } from '@testing-library/react-native';

import { buildAssignedStop } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { buildDrive, driveTrack } from '@/test/gps/tracks';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

it('stores no points and reads no location during ten minutes of driving and a Check In while clocked out', async () => {
  const company = await createEmulatorCompany({ stops: [buildAssignedStop()] });
  const app = await renderApp(createEmulatorPhoneOptions(company));
  const { location, keyValueStorage, clock } = app.services;
  await screen.findByText('You’re clocked out');

  // These fixes stand for a task that an earlier process left registered.
  await runInAct(() =>
    driveTrack(
      app.phone,
      buildDrive({ miles: 5, start: clock.getNow().toISOString() })
    )
  );
  expect(new Set(location.calls)).toEqual(new Set(['stopUpdates']));

  location.calls = [];
  await pressByRole('button', 'Start Check In');
  for (const name of ['Right cart', 'Unloaded', 'Cleaned', 'Plugged in']) {
    await pressByRole('checkbox', name);
  }
  await pressByRole('button', 'Record video');
  await pressByRole('button', 'Submit Check In');
  await runInAct(() =>
    company.waitForDocument('stops', 'stop-1', (stop) => stop.status === 'done')
  );

  expect(location.calls).toEqual([]);
  expect(await company.listDocuments('points')).toEqual([]);
  expect(await company.listDocuments('inspections')).toMatchObject([
    { lat: null, lng: null },
  ]);
  expect(
    JSON.stringify(
      await keyValueStorage.multiGet(await keyValueStorage.getAllKeys())
    )
  ).not.toContain('recorded_at');
});
