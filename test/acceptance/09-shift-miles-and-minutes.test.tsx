import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time/durations';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { waitForValue } from '@/test/emulators/waitForValue';
import { buildDrive, driveTrack } from '@/test/gps/tracks';
import { openClockTab } from '@/test/ui/openClockTab';
import { pressByRole } from '@/test/ui/pressByRole';
import { runInAct } from '@/test/ui/runInAct';

it('shows 2.0 miles and the correct minutes after a shift with a 2-mile path', async () => {
  const company = await createEmulatorCompany();
  const app = await openClockTab(createEmulatorPhoneOptions(company));
  await pressByRole('button', 'Clock In');
  const fourMinuteDrive = buildDrive({
    miles: 2,
    start: app.services.clock.getNow().toISOString(),
  });

  await runInAct(() => driveTrack(app.phone, fourMinuteDrive));
  await app.advanceTime(8 * MINUTE_MS);
  await pressByRole('button', 'Clock Out');
  await runInAct(() =>
    waitForValue(
      async () => Object.values(app.phone.getData().shifts),
      ([shift]) => shift?.open === false
    )
  );

  expect(screen.getByText('2.0 mi')).toBeOnTheScreen();
  expect(screen.getByText('12 min')).toBeOnTheScreen();
  expect(await company.listDocuments('shifts')).toMatchObject([
    { miles: 2, minutes: 12 },
  ]);
});
