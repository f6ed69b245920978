import { getCurrentOdometer } from '@/domain/shifts/recording';
import { summarizeShift } from '@/domain/shifts/shiftSummary';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { NOW } from '@/test/builders';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { buildDrive, buildParkedFixes, driveTrack } from '@/test/gps/tracks';
import {
  clockOutPhone,
  createClockedInPhone,
  listStoredPoints,
} from '@/test/harness/createClockedInPhone';
import { createTestPhone } from '@/test/harness/createTestPhone';

const DRIVE = buildDrive({ miles: 2 });
const FIRST_MILE = DRIVE.slice(0, 25);
const SECOND_MILE = DRIVE.slice(25);

let firstPhone;
let secondPhone;

async function takeOverShift(phone) {
  await phone.session.tracker.recordOnThisPhone();
  await flushTasks();
}

function listRunningStates() {
  return [firstPhone, secondPhone].map(
    ({ services }) => services.location.isRunning
  );
}

async function sendRecordedPoints(phone) {
  await phone.setConnected(true);
  await phone.clock.advanceTime(6 * MINUTE_MS);
}

function getStoredShift() {
  return firstPhone.database.listDocuments('shifts')[0];
}

function getDisplayedMiles({ session, clock }) {
  const shift = getStoredShift();
  const recording = session.tracker.recordings.getState()[shift.id];
  const odometer = getCurrentOdometer(shift, recording);
  return summarizeShift(shift, clock.getNow(), 'UTC', odometer).miles;
}

beforeEach(async () => {
  firstPhone = await createClockedInPhone();
  secondPhone = await createTestPhone({ server: firstPhone.server });
});

it('reads location only on the phone that clocked in', async () => {
  await secondPhone.clock.advanceTime(MINUTE_MS);

  expect(listRunningStates()).toEqual([true, false]);
});

describe('a takeover', () => {
  it('stops the phone that clocked in', async () => {
    await takeOverShift(secondPhone);

    expect(listRunningStates()).toEqual([false, true]);
  });

  it("removes the first phone's later miles when it arrives after the clock-out", async () => {
    await secondPhone.setConnected(false);
    await takeOverShift(secondPhone);
    await driveTrack(firstPhone, FIRST_MILE);
    await clockOutPhone(firstPhone);

    await secondPhone.setConnected(true);

    expect(getDisplayedMiles(firstPhone)).toBeNull();
  });

  it('can be reversed on the first phone', async () => {
    await takeOverShift(secondPhone);
    await firstPhone.clock.advanceTime(MINUTE_MS);

    await takeOverShift(firstPhone);

    expect(listRunningStates()).toEqual([true, false]);
  });

  it('changes nothing when it cannot be stored', async () => {
    secondPhone.services.keyValueStorage.faults.failsWrites = true;

    await expect(takeOverShift(secondPhone)).rejects.toThrow('storage fault');
    await flushTasks();

    expect(listRunningStates()).toEqual([true, false]);
  });

  it('does not keep showing miles that the first phone dated after it', async () => {
    await driveTrack(firstPhone, DRIVE);
    await sendRecordedPoints(firstPhone);
    secondPhone.clock.setNow(FIRST_MILE.at(-1).recorded_at);

    await takeOverShift(secondPhone);

    expect(getDisplayedMiles(secondPhone)).toBe(getStoredShift().miles);
  });

  it("adds the spare's miles to those that the first phone sends late", async () => {
    await firstPhone.setConnected(false);
    await driveTrack(firstPhone, FIRST_MILE);

    await takeOverShift(secondPhone);
    await driveTrack(secondPhone, SECOND_MILE);
    await sendRecordedPoints(firstPhone);

    expect(getStoredShift().miles).toBe(2);
  });

  it.each([
    ['first', () => firstPhone],
    ['spare', () => secondPhone],
  ])(
    "excludes the first phone's later points when the %s phone had no signal",
    async (_name, getOfflinePhone) => {
      await getOfflinePhone().setConnected(false);
      await takeOverShift(secondPhone);
      await driveTrack(firstPhone, buildParkedFixes(600));
      await secondPhone.services.location.deliverFixes(DRIVE);

      await sendRecordedPoints(getOfflinePhone());

      expect(getStoredShift()).toMatchObject({
        miles: 2,
        takeovers: [{ effective_at: NOW }],
      });
    }
  );
});

describe('a takeover dated by a fast clock', () => {
  beforeEach(async () => {
    const { server, clock } = firstPhone;
    const getNow = () => new Date(clock.getNow().getTime() + 2 * HOUR_MS);
    secondPhone = await createTestPhone({
      server,
      services: { clock: { ...clock, getNow } },
    });
    await takeOverShift(secondPhone);
  });

  it("counts the spare's fixes that have the correct time", async () => {
    await driveTrack(secondPhone, DRIVE);
    await sendRecordedPoints(secondPhone);

    expect(getStoredShift().miles).toBe(2);
  });

  it('can be reversed on the first phone', async () => {
    await firstPhone.clock.advanceTime(MINUTE_MS);

    await takeOverShift(firstPhone);

    expect(listRunningStates()).toEqual([true, false]);
  });
});

describe('a clock-out on the spare', () => {
  async function clockOutAfterFirstMile(offlinePhone) {
    await offlinePhone.setConnected(false);
    await driveTrack(firstPhone, FIRST_MILE);
    await clockOutPhone(secondPhone);
    await driveTrack(firstPhone, SECOND_MILE);
    await sendRecordedPoints(firstPhone);
    await secondPhone.setConnected(true);
  }

  it.each([
    ['after', () => firstPhone],
    ['before', () => secondPhone],
  ])(
    'deletes later points that reach the server %s it',
    async (_order, getOfflinePhone) => {
      await clockOutAfterFirstMile(getOfflinePhone());

      expect(listStoredPoints(firstPhone).at(-1).recorded_at).toBe(
        getStoredShift().clock_out
      );
    }
  );

  it("replaces the first phone's own count with the server's miles", async () => {
    await clockOutAfterFirstMile(firstPhone);

    expect(getDisplayedMiles(firstPhone)).toBe(1);
  });
});
