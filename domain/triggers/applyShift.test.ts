import { NOW, buildPointBatch, buildShift } from '@/test/builders';
import { buildDrive } from '@/test/gps/tracks';
import { createTestServer } from '@/test/harness/createTestServer';

import { applyShift } from './applyShift';

const FIRST_SHIFT = buildShift({ clock_in: '2027-07-10T11:00:00.000Z' });
const SECOND_SHIFT = buildShift({
  id: 'shift-2',
  clock_in: '2027-07-10T12:00:00.000Z',
});

async function deliverShift(server, fields) {
  await server.database.runTransaction(async (transaction) =>
    transaction.set('shifts', {
      ...(await transaction.get('shifts', fields.id)),
      ...fields,
    })
  );
  await applyShift(server, fields.id);
}

async function deliverShifts(...writes) {
  const server = createTestServer();
  for (const fields of writes) await deliverShift(server, fields);
  return server;
}

it('marks a new shift open', async () => {
  const { database } = await deliverShifts(FIRST_SHIFT);

  expect(await database.get('shifts', 'shift-1')).toMatchObject({
    open: true,
    miles: 0,
    applied_at: NOW,
  });
});

it('closes the shift and sets minutes at clock-out', async () => {
  const { database } = await deliverShifts(FIRST_SHIFT, {
    id: 'shift-1',
    clock_out: NOW,
  });

  expect(await database.get('shifts', 'shift-1')).toMatchObject({
    open: false,
    minutes: 161,
    flag: null,
  });
});

it('does not count points after clock-out', async () => {
  const server = createTestServer({
    points: [buildPointBatch({ points: buildDrive({ miles: 2 }) })],
  });

  await deliverShift(
    server,
    buildShift({ clock_in: NOW, clock_out: '2027-07-10T13:43:00.000Z' })
  );

  expect(await server.database.get('shifts', 'shift-1')).toMatchObject({
    miles: 1,
  });
});

it.each([NOW, '2027-13-45T99:00:00.000Z'])(
  'writes nothing when it runs again after clock_out %s',
  async (clock_out) => {
    const server = await deliverShifts({ ...FIRST_SHIFT, clock_out });
    const changes = [];
    server.database.subscribeToChanges((newChanges) =>
      changes.push(...newChanges)
    );

    await applyShift(server, 'shift-1');

    expect(changes).toEqual([]);
  }
);

it('flags a closed shift of 17 hours and keeps its minutes', async () => {
  const { database } = await deliverShifts(
    buildShift({ clock_in: '2027-07-09T20:41:00.000Z', clock_out: NOW })
  );

  expect(await database.get('shifts', 'shift-1')).toMatchObject({
    flag: 'too_long',
    minutes: 1020,
  });
});

describe('a second clock-in', () => {
  it.each([
    ['first', [FIRST_SHIFT, SECOND_SHIFT]],
    ['last', [SECOND_SHIFT, FIRST_SHIFT]],
  ])(
    'closes and flags the earlier shift when that arrives %s',
    async (_position, shifts) => {
      const { database } = await deliverShifts(...shifts);

      expect(await database.get('shifts', 'shift-1')).toMatchObject({
        open: false,
        minutes: 60,
        flag: 'second_clock_in',
      });
      expect(await database.get('shifts', 'shift-2')).toMatchObject({
        open: true,
        flag: null,
      });
      expect(database.listDocuments('alerts')).toMatchObject([
        { details: { shift_id: 'shift-1' }, resolved_at: null },
      ]);
    }
  );

  it('leaves one shift open when both start at the same instant', async () => {
    const { database } = await deliverShifts(FIRST_SHIFT, {
      ...FIRST_SHIFT,
      id: 'shift-2',
    });

    expect(
      database.listDocuments('shifts').filter((shift) => shift.open)
    ).toHaveLength(1);
  });

  it('does not pay the overlap when the first phone clocks out later', async () => {
    const { database } = await deliverShifts(FIRST_SHIFT, SECOND_SHIFT, {
      id: 'shift-1',
      clock_out: NOW,
    });

    expect(await database.get('shifts', 'shift-1')).toMatchObject({
      minutes: 60,
      flag: 'second_clock_in',
    });
  });

  it('removes the flag when an earlier clock-out arrives late', async () => {
    const { database } = await deliverShifts(FIRST_SHIFT, SECOND_SHIFT, {
      id: 'shift-1',
      clock_out: '2027-07-10T11:45:00.000Z',
    });

    expect(await database.get('shifts', 'shift-1')).toMatchObject({
      minutes: 45,
      flag: null,
    });
    expect(database.listDocuments('alerts')).toMatchObject([
      { resolved_at: NOW },
    ]);
  });

  it('does not close the shift of another driver', async () => {
    const { database } = await deliverShifts(FIRST_SHIFT, {
      ...SECOND_SHIFT,
      user_id: 'driver-2',
    });

    expect(database.listDocuments('shifts')).toMatchObject([
      { open: true },
      { open: true },
    ]);
  });
});

it('removes miles after a clock-out that arrives once the shift is corrected', async () => {
  const drive = buildDrive({ miles: 2 });
  const server = createTestServer({
    points: [buildPointBatch({ points: drive })],
  });
  const corrections = [
    { clock_in: NOW, clock_out: '2027-07-10T15:00:00.000Z' },
  ];
  await deliverShift(server, buildShift({ clock_in: NOW, corrections }));

  await deliverShift(server, {
    id: 'shift-1',
    clock_out: drive[24].recorded_at,
  });

  expect((await server.database.get('shifts', 'shift-1')).miles).toBe(1);
});

describe('a late clock-in from before the corrected start of an earlier shift', () => {
  /** The office corrected `FIRST_SHIFT` to run from 13:00 to `correctedEnd`. */
  async function deliverLateShift(correctedEnd, clockOut) {
    const correction = {
      clock_in: '2027-07-10T13:00:00.000Z',
      clock_out: `2027-07-10T${correctedEnd}:00.000Z`,
    };
    const { database } = await deliverShifts(
      { ...FIRST_SHIFT, corrections: [correction] },
      SECOND_SHIFT,
      { id: 'shift-2', clock_out: `2027-07-10T${clockOut}:00.000Z` }
    );
    return database.listDocuments('shifts');
  }

  it('pays both shifts when they do not overlap', async () => {
    expect(await deliverLateShift('13:40', '12:30')).toMatchObject([
      { minutes: 40, flag: null },
      { minutes: 30, flag: null },
    ]);
  });

  it('ends and flags the late shift at the corrected start', async () => {
    expect(await deliverLateShift('13:40', '13:30')).toMatchObject([
      { minutes: 40, flag: null },
      { minutes: 60, flag: 'second_clock_in' },
    ]);
  });

  it('flags neither shift when the earlier one is voided', async () => {
    expect(await deliverLateShift('13:00', '13:30')).toMatchObject([
      { minutes: 0, flag: null },
      { minutes: 90, flag: null },
    ]);
  });
});

it.each([
  ['11:20', '11:20'],
  ['10:30', '11:00'],
])(
  'ends a late shift when the next one was corrected to start at %s',
  async (correctedStart, expectedEnd) => {
    const correction = {
      clock_in: `2027-07-10T${correctedStart}:00.000Z`,
      clock_out: NOW,
    };

    const { database } = await deliverShifts(
      { ...SECOND_SHIFT, corrections: [correction] },
      { ...FIRST_SHIFT, clock_out: '2027-07-10T11:50:00.000Z' }
    );

    expect(await database.get('shifts', 'shift-1')).toMatchObject({
      closure: { closed_at: `2027-07-10T${expectedEnd}:00.000Z` },
      flag: 'second_clock_in',
    });
  }
);
