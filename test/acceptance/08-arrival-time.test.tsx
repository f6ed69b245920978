import { screen } from '@testing-library/react-native';

import { formatInstantTime } from '@/domain/time/formatTimes';
import { buildAssignedStop, buildCompany } from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { buildFix, driveTrack } from '@/test/gps/tracks';
import { pressByRole } from '@/test/ui/pressByRole';
import { renderApp } from '@/test/ui/renderApp';
import { runInAct } from '@/test/ui/runInAct';

it('shows an arrival time when a clocked-in driver comes within 150 m of a stop', async () => {
  const company = await createEmulatorCompany({ stops: [buildAssignedStop()] });
  const app = await renderApp(createEmulatorPhoneOptions(company));
  await pressByRole('button', 'Clock In');
  await app.openScreen('StopDetail', { stopId: company.getId('stop-1') });
  const start = app.services.clock.getNow().toISOString();
  const arrivalFix = buildFix({ start, elapsedS: 10, northM: 140 });

  await runInAct(() =>
    driveTrack(app.phone, [buildFix({ start, northM: 160 })])
  );
  expect(screen.queryByText(/^Arrived/)).toBeNull();
  await runInAct(async () => {
    await driveTrack(app.phone, [arrivalFix]);
    await company.waitForDocument(
      'stops',
      'stop-1',
      (stop) => stop.status === 'arrived'
    );
  });

  expect(
    screen.getByText(
      `Arrived ${formatInstantTime(arrivalFix.recorded_at, buildCompany().timezone)}`
    )
  ).toBeOnTheScreen();
  expect(await company.getDocument('stops', 'stop-1')).toMatchObject({
    arrived_at: arrivalFix.recorded_at,
  });
});
