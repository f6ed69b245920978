import { samplePoints } from '@/domain/shifts/mileage';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { NOW } from '@/test/builders';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { buildDrive, buildFix, driveTrack } from '@/test/gps/tracks';
import {
  clockOutPhone,
  createClockedInPhone,
  listStoredPoints,
} from '@/test/harness/createClockedInPhone';
import { createTestPhone } from '@/test/harness/createTestPhone';

const DRIVE = buildDrive({ miles: 2 });

it('sends the sampled points, including the last fix before clock-out', async () => {
  const phone = await createClockedInPhone();
  const fixes = DRIVE.slice(0, -1);

  await driveTrack(phone, fixes);
  await clockOutPhone(phone);

  expect(listStoredPoints(phone)).toEqual(samplePoints(fixes));
});

it('sends a batch about every five minutes', async () => {
  const phone = await createClockedInPhone();

  await driveTrack(phone, buildDrive({ miles: 8 }));
  await flushTasks();

  expect(phone.database.listDocuments('points')).toHaveLength(3);
});

it('sends the pending points when fixes stop arriving', async () => {
  const phone = await createClockedInPhone();
  await driveTrack(phone, DRIVE);

  await phone.clock.advanceTime(2 * MINUTE_MS);

  expect(listStoredPoints(phone)).toEqual(samplePoints(DRIVE));
});

it('continues the shift after a restart in the background', async () => {
  const phone = await createClockedInPhone();
  await phone.setForeground(false);

  await driveTrack(phone, DRIVE.slice(0, 20));
  await phone.restartApp();
  await driveTrack(phone, DRIVE.slice(20));

  expect((await clockOutPhone(phone)).miles).toBe(2);
});

it('handles overlapping callbacks with unordered and duplicate fixes', async () => {
  const phone = await createClockedInPhone();
  const { deliverFixes } = phone.services.location;
  phone.clock.setNow(DRIVE.at(-1).recorded_at);

  await Promise.all([
    deliverFixes(DRIVE.slice(0, 30).reverse()),
    deliverFixes(DRIVE.slice(20)),
    deliverFixes(DRIVE.slice(5, 10)),
  ]);
  await clockOutPhone(phone);

  expect(listStoredPoints(phone)).toEqual(samplePoints(DRIVE));
});

it('splits a long callback into batches of at most 500 points', async () => {
  const phone = await createClockedInPhone();
  const fixes = buildDrive({ miles: 50 });
  phone.clock.setNow(fixes.at(-1).recorded_at);

  await phone.services.location.deliverFixes(fixes);
  await flushTasks();

  expect(
    phone.database.listDocuments('points').map((batch) => batch.points.length)
  ).toEqual([500, 101]);
});

it.each([
  ['before clock-in', -60],
  ['an hour in the future', 3600],
])('drops a fix timed %s', async (_description, elapsedS) => {
  const phone = await createClockedInPhone();

  await phone.services.location.deliverFixes([
    buildFix({ elapsedS, eastM: 900 }),
  ]);
  await driveTrack(phone, DRIVE);
  await clockOutPhone(phone);

  expect(listStoredPoints(phone)).toEqual(samplePoints(DRIVE));
});

describe('after a clock that was three hours ahead is set back', () => {
  const futureFix = buildFix({ elapsedS: 3 * 3600 });

  async function createResetPhone() {
    const phone = await createClockedInPhone();
    await driveTrack(phone, [futureFix]);
    phone.clock.setNow(NOW);
    return phone;
  }

  it('sends the pending points', async () => {
    const phone = await createResetPhone();

    await phone.setForeground(false);
    await phone.setForeground(true);

    expect(listStoredPoints(phone)).toEqual([futureFix]);
  });

  it('records the following fixes', async () => {
    const phone = await createResetPhone();

    await driveTrack(phone, DRIVE);

    expect((await clockOutPhone(phone)).miles).toBe(2);
  });

  it('has no recent position', async () => {
    const { session } = await createResetPhone();

    expect(session.tracker.getRecentPosition()).toBeNull();
  });
});

it('drops a fix delivered after clock-out', async () => {
  const phone = await createClockedInPhone();
  await phone.clock.advanceTime(MINUTE_MS);
  await clockOutPhone(phone);

  await phone.services.location.deliverFixes([
    buildFix({ elapsedS: 55 }),
    buildFix({ elapsedS: 65 }),
  ]);
  await phone.clock.advanceTime(10 * MINUTE_MS);

  expect(listStoredPoints(phone)).toEqual([]);
});

it('keeps the points that arrive while storage is failing', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const phone = await createClockedInPhone();
  const fixes = buildDrive({ miles: 4 });

  phone.services.keyValueStorage.faults.failsWrites = true;
  for (const fix of fixes) await Promise.allSettled([driveTrack(phone, [fix])]);
  phone.services.keyValueStorage.faults.failsWrites = false;
  await clockOutPhone(phone);
  consoleError.mockRestore();

  expect(listStoredPoints(phone)).toEqual(samplePoints(fixes));
});

it('records fixes after a background launch whose first disk read failed', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await createClockedInPhone();
  const { faults } = phone.services.keyValueStorage;
  await phone.setForeground(false);
  faults.failsReads = true;
  await phone.restartApp();
  faults.failsReads = false;

  await driveTrack(phone, buildDrive({ miles: 2 }));

  expect((await clockOutPhone(phone)).miles).toBe(2);
});

it('removes a recording once its shift has left the synced range', async () => {
  const phone = await createClockedInPhone();
  await clockOutPhone(phone);
  await phone.clock.advanceTime(MINUTE_MS);

  phone.clock.setNow(Date.parse(NOW) + 9 * DAY_MS);
  await phone.clock.advanceTime(2 * MINUTE_MS);
  await phone.restartApp();

  expect(phone.session.tracker.recordings.getState()).toEqual({});
});

it('keeps every stored value under 500 KB during a week offline', async () => {
  const phone = await createTestPhone();
  const { keyValueStorage, location } = phone.services;
  await phone.setConnected(false);

  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    const start = new Date(Date.parse(NOW) + dayIndex * DAY_MS).toISOString();
    const fixes = buildDrive({ start, miles: 150 });
    phone.clock.setNow(start);
    await phone.session.tracker.clockIn();
    phone.clock.setNow(fixes.at(-1).recorded_at);
    await location.deliverFixes(fixes);
    await phone.session.tracker.clockOut();
  }

  const storedPairs = await keyValueStorage.multiGet(
    await keyValueStorage.getAllKeys()
  );
  expect(Math.max(...storedPairs.map(([, text]) => text.length))).toBeLessThan(
    500_000
  );
  await phone.setConnected(true);
  expect(
    phone.database.listDocuments('shifts').map((shift) => shift.miles)
  ).toEqual(Array(7).fill(150));
});
