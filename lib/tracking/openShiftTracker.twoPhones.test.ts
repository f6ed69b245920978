import { summarizeShift } from '@/domain/shifts/shiftSummary';
import { MINUTE_MS } from '@/domain/time/durations';
import { NOW } from '@/test/builders';
import {
  clockOutPhone,
  createClockedInPhone,
  listStoredPoints,
} from '@/test/createClockedInPhone';
import { createTestPhone } from '@/test/createTestPhone';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { buildDrive, buildParkedFixes, driveTrack } from '@/test/tracks';

const DRIVE = buildDrive({ miles: 2 });
const FIRST_MILE = DRIVE.slice(0, 25);
const SECOND_MILE = DRIVE.slice(25);

let firstPhone;
let sparePhone;

async function takeOverShift(phone) {
  await phone.session.tracker.recordOnThisPhone();
  await flushTasks();
}

function listRunningStates() {
  return [firstPhone, sparePhone].map(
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

beforeEach(async () => {
  firstPhone = await createClockedInPhone();
  sparePhone = await createTestPhone({ server: firstPhone.server });
});

it('reads location only on the phone that clocked in', async () => {
  await sparePhone.clock.advanceTime(MINUTE_MS);

  expect(listRunningStates()).toEqual([true, false]);
});

describe('a takeover', () => {
  it('stops the phone that clocked in', async () => {
    await takeOverShift(sparePhone);

    expect(listRunningStates()).toEqual([false, true]);
  });

  it('can be reversed on the first phone', async () => {
    await takeOverShift(sparePhone);
    await firstPhone.clock.advanceTime(MINUTE_MS);

    await takeOverShift(firstPhone);

    expect(listRunningStates()).toEqual([true, false]);
  });

  it('changes nothing when it cannot be stored', async () => {
    sparePhone.services.keyValueStorage.faults.failsWrites = true;

    await expect(takeOverShift(sparePhone)).rejects.toThrow('storage fault');
    await flushTasks();

    expect(listRunningStates()).toEqual([true, false]);
  });

  it("adds the spare's miles to those that the first phone sends late", async () => {
    await firstPhone.setConnected(false);
    await driveTrack(firstPhone, FIRST_MILE);

    await takeOverShift(sparePhone);
    await driveTrack(sparePhone, SECOND_MILE);
    await sendRecordedPoints(firstPhone);

    expect(getStoredShift().miles).toBe(2);
  });

  it.each([
    ['first', () => firstPhone],
    ['spare', () => sparePhone],
  ])(
    "excludes the first phone's later points when the %s phone had no signal",
    async (_name, getOfflinePhone) => {
      await getOfflinePhone().setConnected(false);
      await takeOverShift(sparePhone);
      await driveTrack(firstPhone, buildParkedFixes(600));
      await sparePhone.services.location.deliverFixes(DRIVE);

      await sendRecordedPoints(getOfflinePhone());

      expect(getStoredShift()).toMatchObject({ miles: 2, takeovers: [NOW] });
    }
  );
});

describe('a clock-out on the spare', () => {
  async function clockOutAfterFirstMile(offlinePhone) {
    await offlinePhone.setConnected(false);
    await driveTrack(firstPhone, FIRST_MILE);
    await clockOutPhone(sparePhone);
    await driveTrack(firstPhone, SECOND_MILE);
    await sendRecordedPoints(firstPhone);
    await sparePhone.setConnected(true);
  }

  it.each([
    ['after', () => firstPhone],
    ['before', () => sparePhone],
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

    const shift = getStoredShift();
    const { odometer } =
      firstPhone.session.tracker.recordings.getState()[shift.id];

    expect(
      summarizeShift(shift, firstPhone.clock.getNow(), 'UTC', odometer).miles
    ).toBe(1);
  });
});
