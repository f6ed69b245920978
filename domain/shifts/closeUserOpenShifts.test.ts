import { NOW, buildShift, buildUser } from '@/test/builders';
import { createTestServer } from '@/test/harness/createTestServer';

import { closeUserOpenShifts } from './closeUserOpenShifts';

async function closeShifts(shifts) {
  const { database } = createTestServer({ shifts });
  await database.runTransaction((transaction) =>
    closeUserOpenShifts(transaction, buildUser(), new Date(NOW))
  );
  return database;
}

it('closes and flags the open shift without setting clock_out', async () => {
  const database = await closeShifts([buildShift()]);

  expect(database.listDocuments('shifts')).toMatchObject([
    { open: false, minutes: 131, flag: 'deactivated', clock_out: null },
  ]);
  expect(database.listDocuments('alerts')).toMatchObject([
    { details: { shift_id: 'shift-1', reason: 'deactivated' } },
  ]);
});

it.each([
  ['of another user', { user_id: 'driver-2' }],
  [
    'that the server already closed',
    {
      closure: {
        reason: 'second_clock_in',
        closed_at: '2027-07-10T12:00:00.000Z',
      },
    },
  ],
])('does not change a shift %s', async (_description, fields) => {
  const database = await closeShifts([buildShift(fields)]);

  expect(database.listDocuments('shifts')).toEqual([buildShift(fields)]);
});
