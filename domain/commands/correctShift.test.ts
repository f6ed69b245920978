import { executeCommand } from '@/domain/server/executeCommand';
import { applyShift } from '@/domain/triggers/applyShift';
import { COMPANY_ID, NOW, buildPointBatch, buildShift } from '@/test/builders';
import { buildDrive } from '@/test/gps/tracks';
import { createTestContext } from '@/test/harness/createTestContext';

import { correctShift } from './correctShift';

const FORGOTTEN_SHIFT = buildShift({ clock_in: '2027-07-09T12:00:00.000Z' });
const INPUT = {
  shift_id: 'shift-1',
  clock_in: '2027-07-09T11:30:00.000Z',
  clock_out: '2027-07-09T20:00:00.000Z',
  reason: 'Forgot to clock out',
};

async function createContext(documents = {}) {
  const context = createTestContext(
    { shifts: [FORGOTTEN_SHIFT], ...documents },
    'office-1'
  );
  await applyShift(context, 'shift-1');
  return context;
}

function getShift({ database }) {
  return database.get('shifts', 'shift-1');
}

it('sets the minutes, and keeps the original times and the author', async () => {
  const context = await createContext();

  expect(await correctShift(context, INPUT)).toEqual({ ok: true });

  expect(await getShift(context)).toMatchObject({
    ...FORGOTTEN_SHIFT,
    open: false,
    minutes: 510,
    corrections: [
      {
        reason: INPUT.reason,
        corrected_by: 'office-1',
        corrected_by_name: 'Rosa Medina',
        corrected_at: NOW,
      },
    ],
  });
});

it('removes the flag and resolves its alert', async () => {
  const context = await createContext();

  await correctShift(context, INPUT);

  expect((await getShift(context)).flag).toBeNull();
  expect(context.database.listDocuments('alerts')).toMatchObject([
    { resolved_by: 'office-1' },
  ]);
});

it('removes the miles driven after the corrected clock-out', async () => {
  const points = buildDrive({ miles: 3, start: '2027-07-09T19:58:00.000Z' });
  const context = await createContext({
    points: [buildPointBatch({ points })],
  });

  await correctShift(context, INPUT);

  expect((await getShift(context)).miles).toBe(1);
});

it('is not overwritten by a late clock-out from the phone', async () => {
  const context = await createContext();
  await correctShift(context, INPUT);

  await context.database.runTransaction(async (transaction) =>
    transaction.update('shifts', 'shift-1', { clock_out: NOW })
  );
  await applyShift(context, 'shift-1');

  expect(await getShift(context)).toMatchObject({
    clock_out: NOW,
    minutes: 510,
    flag: null,
  });
});

describe('when a clock-in from within the corrected times arrives late', () => {
  async function createOverlapContext() {
    const context = await createContext();
    await correctShift(context, INPUT);
    await context.database.runTransaction(async (transaction) =>
      transaction.set(
        'shifts',
        buildShift({
          id: 'shift-2',
          clock_in: '2027-07-09T17:30:00.000Z',
          clock_out: INPUT.clock_out,
        })
      )
    );
    await applyShift(context, 'shift-2');
    return context;
  }

  it('ends and flags the shift instead of paying the overlap twice', async () => {
    expect(await getShift(await createOverlapContext())).toMatchObject({
      minutes: 360,
      flag: 'second_clock_in',
    });
  });

  it('can extend the shift again after the other one is voided', async () => {
    const context = await createOverlapContext();
    await correctShift(context, {
      ...INPUT,
      shift_id: 'shift-2',
      clock_in: INPUT.clock_out,
    });

    await correctShift(context, INPUT);

    expect(await getShift(context)).toMatchObject({ minutes: 510, flag: null });
  });
});

it('stores a repeated correction once', async () => {
  const context = await createContext();

  await correctShift(context, INPUT);
  await correctShift(context, INPUT);

  expect((await getShift(context)).corrections).toHaveLength(1);
});

it('keeps an earlier correction and applies the last one', async () => {
  const context = await createContext();

  await correctShift(context, INPUT);
  await correctShift(context, {
    ...INPUT,
    clock_out: INPUT.clock_in,
    reason: 'Day off',
  });

  expect(await getShift(context)).toMatchObject({
    minutes: 0,
    corrections: [{ reason: INPUT.reason }, { reason: 'Day off' }],
  });
});

it.each([
  ['ends_before_start', { clock_out: '2027-07-09T11:00:00.000Z' }],
  ['ends_in_future', { clock_out: '2027-07-10T14:00:00.000Z' }],
  ['over_one_day', { clock_out: NOW }],
  ['start_date_changed', { clock_in: '2027-07-09T03:00:00.000Z' }],
])('returns %s', async (code, fields) => {
  expect(
    await correctShift(await createContext(), { ...INPUT, ...fields })
  ).toEqual({ ok: false, code });
});

it('returns shift_overlap when the times reach into another shift', async () => {
  const earlierShift = buildShift({
    id: 'shift-0',
    clock_in: '2027-07-09T10:00:00.000Z',
    clock_out: '2027-07-09T11:45:00.000Z',
  });
  const context = await createContext({
    shifts: [earlierShift, FORGOTTEN_SHIFT],
  });

  expect(await correctShift(context, INPUT)).toEqual({
    ok: false,
    code: 'shift_overlap',
  });
});

it('returns not_found for a shift of another company', async () => {
  const context = await createContext({
    shifts: [{ ...FORGOTTEN_SHIFT, company_id: 'company-2' }],
  });

  expect(await correctShift(context, INPUT)).toEqual({
    ok: false,
    code: 'not_found',
  });
});

it.each([
  ['reason', '  '],
  ['clock_out', '4 PM'],
])('refuses %s %j', async (field, value) => {
  const token = { uid: 'owner-1', role: 'owner', company_id: COMPANY_ID };

  const result = await executeCommand(
    await createContext(),
    token,
    'correctShift',
    { ...INPUT, [field]: value }
  );

  expect(result).toEqual({ ok: false, code: 'invalid_input', field });
});

it('is forbidden for a driver', async () => {
  const token = { uid: 'driver-1', role: 'driver', company_id: COMPANY_ID };

  expect(
    await executeCommand(await createContext(), token, 'correctShift', INPUT)
  ).toEqual({ ok: false, code: 'forbidden' });
});
