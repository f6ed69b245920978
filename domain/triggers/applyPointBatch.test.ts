import { NOW, buildPointBatch, buildShift } from '@/test/builders';
import { buildDrive, buildFix } from '@/test/gps/tracks';
import { createTestServer } from '@/test/harness/createTestServer';

import { applyPointBatch } from './applyPointBatch';
import { applyShift } from './applyShift';

const DRIVE = buildDrive({ miles: 2 });

async function applyBatches(shiftFields, ...batches) {
  const server = createTestServer({
    shifts: [buildShift({ clock_in: NOW, ...shiftFields })],
  });
  await applyShift(server, 'shift-1');
  for (const batch of batches) {
    await server.database.runTransaction(async (transaction) =>
      transaction.set('points', batch)
    );
    await applyPointBatch(server, batch.id);
  }
  return server.database.get('shifts', 'shift-1');
}

it('adds a batch to the miles of an open shift', async () => {
  expect(
    await applyBatches({}, buildPointBatch({ points: DRIVE }))
  ).toMatchObject({ open: true, miles: 2 });
});

it('corrects the total of a closed shift when an earlier batch arrives late', async () => {
  const shift = await applyBatches(
    { clock_out: '2027-07-10T13:50:00.000Z' },
    buildPointBatch({ points: DRIVE.slice(24) }),
    buildPointBatch({ id: 'late-batch', points: DRIVE.slice(0, 24) })
  );

  expect(shift.miles).toBe(2);
});

it('counts no point after the clock-out when a correction ends later', async () => {
  const shift = await applyBatches(
    {
      clock_out: DRIVE[24].recorded_at,
      corrections: [{ clock_in: NOW, clock_out: '2027-07-10T15:00:00.000Z' }],
    },
    buildPointBatch({ points: DRIVE })
  );

  expect(shift.miles).toBe(1);
});

it('counts points that were sent in two batches once', async () => {
  const shift = await applyBatches(
    {},
    buildPointBatch({ points: DRIVE }),
    buildPointBatch({ id: 'batch-2', points: DRIVE })
  );

  expect(shift.miles).toBe(2);
});

it.each([{ user_id: 'driver-2' }, { company_id: 'company-2' }])(
  'ignores a batch with %j',
  async (fields) => {
    expect(
      (await applyBatches({}, buildPointBatch({ ...fields, points: DRIVE })))
        .miles
    ).toBe(0);
  }
);

it('skips malformed points', async () => {
  const fix = buildFix({ elapsedS: 2 });
  const malformedPoints = [
    null,
    'text',
    {},
    { ...fix, lat: NaN },
    { ...fix, lng: '1' },
    { ...fix, recorded_at: 'noon' },
  ];

  const shift = await applyBatches(
    {},
    buildPointBatch({ points: [...malformedPoints, ...DRIVE] })
  );

  expect(shift).toMatchObject({
    miles: 2,
    odometer: { point_count: DRIVE.length },
  });
});
