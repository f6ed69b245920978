import { MAX_POINTS_PER_BATCH } from '@/domain/validation/limits';
import { NOW, buildPointBatch, buildShift } from '@/test/builders';

import { setUpRules } from './setUpRules';

const { getClient, listAllowedCallers, storeDocuments } = setUpRules();

const EARLIER_INSTANT = '2027-07-10T08:00:00.000Z';
const SERVER_FIELDS = [
  { miles: 100 },
  { minutes: 600 },
  { open: false },
  { flag: null },
  { corrections: [] },
];

function canWriteShift(fields) {
  return getClient().canWrite('shifts', buildShift(fields));
}

describe('clock-in', () => {
  it.each(['owner', 'office'])('is denied to the %s role', async (user_id) => {
    expect(
      await getClient(user_id).canWrite('shifts', buildShift({ user_id }))
    ).toBe(false);
  });

  it.each(SERVER_FIELDS)('is denied with %j', async (fields) => {
    expect(await canWriteShift(fields)).toBe(false);
  });
});

describe('clock-out', () => {
  beforeEach(() => storeDocuments('shifts', [buildShift({ open: true })]));

  it("is allowed only to the shift's owner", async () => {
    const allowedCallers = await listAllowedCallers(async (client) => {
      await storeDocuments('shifts', [buildShift()]);
      return client.canWrite('shifts', { clock_out: NOW }, 'shift-1');
    });

    expect(allowedCallers).toEqual(['driver-1']);
  });

  it("is allowed after the phone's clock was set back", async () => {
    expect(await canWriteShift({ clock_out: EARLIER_INSTANT })).toBe(true);
  });

  it('is allowed after the server closed the shift', async () => {
    await storeDocuments('shifts', [
      buildShift({ open: false, flag: 'second_clock_in' }),
    ]);

    expect(await canWriteShift({ clock_out: NOW })).toBe(true);
  });

  it('is allowed to a driver who was promoted during the shift', async () => {
    await storeDocuments('shifts', [buildShift({ user_id: 'office' })]);

    expect(
      await getClient('office').canWrite(
        'shifts',
        { clock_out: NOW },
        'shift-1'
      )
    ).toBe(true);
  });

  it.each([
    ...SERVER_FIELDS,
    { clock_in: EARLIER_INSTANT },
    { clock_out: '5 PM' },
  ])('is denied with %j', async (fields) => {
    expect(await canWriteShift({ clock_out: NOW, ...fields })).toBe(false);
  });

  it.each(['2027-07-10T23:00:00.000Z', null])(
    'cannot be changed to %s',
    async (clock_out) => {
      await storeDocuments('shifts', [buildShift({ clock_out: NOW })]);

      expect(await canWriteShift({ clock_out })).toBe(false);
    }
  );
});

describe('a point batch', () => {
  beforeEach(() => storeDocuments('shifts', [buildShift({ clock_out: NOW })]));

  function canWritePoints(pointCount) {
    const points = Array(pointCount).fill(buildPointBatch().points[0]);
    return getClient().canWrite('points', buildPointBatch({ points }));
  }

  it('is allowed at the size limit, after clock-out', async () => {
    expect(await canWritePoints(MAX_POINTS_PER_BATCH)).toBe(true);
  });

  it('is denied over the size limit', async () => {
    expect(await canWritePoints(MAX_POINTS_PER_BATCH + 1)).toBe(false);
  });

  it.each([
    [NOW, true],
    ['noon', false],
  ])('with takeover_at %s is allowed: %s', async (takeover_at, isAllowed) => {
    expect(
      await getClient().canWrite(
        'points',
        buildPointBatch({ takeover_at, points: [] })
      )
    ).toBe(isAllowed);
  });

  it("is denied for another driver's shift", async () => {
    expect(
      await getClient('driver-2').canWrite(
        'points',
        buildPointBatch({ user_id: 'driver-2' })
      )
    ).toBe(false);
  });

  it('is denied for a missing shift', async () => {
    expect(
      await getClient().canWrite(
        'points',
        buildPointBatch({ shift_id: 'shift-2' })
      )
    ).toBe(false);
  });

  it('cannot be changed', async () => {
    await storeDocuments('points', [buildPointBatch()]);

    expect(await canWritePoints(2)).toBe(false);
  });
});
