import { HOUR_MS } from '@/domain/time/durations';
import { applyShift } from '@/domain/triggers/applyShift';
import { NOW, buildShift } from '@/test/builders';
import { createTestServer } from '@/test/harness/createTestServer';

import { flagForgottenShifts } from './flagForgottenShifts';

async function runJobAfter(hours) {
  const server = createTestServer({ shifts: [buildShift({ clock_in: NOW })] });
  await applyShift(server, 'shift-1');
  await server.clock.advanceTime(hours * HOUR_MS);
  await flagForgottenShifts(server);
  return server;
}

it('does not flag a shift before 16 hours', async () => {
  const { database } = await runJobAfter(15.9);

  expect(database.listDocuments('alerts')).toEqual([]);
});

it('flags a shift at 16 hours and leaves it open', async () => {
  const { database } = await runJobAfter(16);

  expect(await database.get('shifts', 'shift-1')).toMatchObject({
    open: true,
    flag: 'too_long',
  });
  expect(database.listDocuments('alerts')).toMatchObject([
    { details: { kind: 'shift_flagged', reason: 'too_long' } },
  ]);
});

it('does not raise the alert again on the next run', async () => {
  const server = await runJobAfter(16);
  const alerts = server.database.listDocuments('alerts');

  await server.clock.advanceTime(HOUR_MS);
  await flagForgottenShifts(server);

  expect(server.database.listDocuments('alerts')).toEqual(alerts);
});
