import { findOpenShift } from '@/domain/shifts/shiftTimes';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { NOW } from '@/test/builders';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { buildFix, driveTrack } from '@/test/gps/tracks';
import {
  clockOutPhone,
  createClockedInPhone,
} from '@/test/harness/createClockedInPhone';
import { createTestPhone } from '@/test/harness/createTestPhone';

function getOpenShift(phone) {
  return findOpenShift(phone.getData().shifts, 'driver-1');
}

describe('clocking', () => {
  it('works offline, and sends the shift after a restart and reconnecting', async () => {
    const phone = await createTestPhone();
    await phone.setConnected(false);

    await phone.session.tracker.clockIn();
    await phone.clock.advanceTime(45 * MINUTE_MS);
    await phone.session.tracker.clockOut();
    await phone.restartApp();
    await phone.setConnected(true);

    expect(phone.database.listDocuments('shifts')).toMatchObject([
      { clock_in: NOW, open: false, minutes: 45 },
    ]);
  });

  it('opens one shift for two simultaneous clock-ins', async () => {
    const phone = await createTestPhone();

    await Promise.all([
      phone.session.tracker.clockIn(),
      phone.session.tracker.clockIn(),
    ]);

    expect(Object.values(phone.getData().shifts)).toHaveLength(1);
  });

  it('stays clocked in when the clock-out cannot be stored', async () => {
    const phone = await createClockedInPhone();
    phone.services.keyValueStorage.faults.failsWrites = true;

    await expect(phone.session.tracker.clockOut()).rejects.toThrow(
      'storage fault'
    );

    expect(getOpenShift(phone)).not.toBeNull();
  });

  it('does not end a shift before its start when the clock was set back', async () => {
    const phone = await createClockedInPhone();
    phone.clock.setNow('2027-07-10T12:00:00.000Z');

    expect((await clockOutPhone(phone)).clock_out).toBe(NOW);
  });
});

describe('two phones clocking in', () => {
  async function clockInTwice() {
    const firstPhone = await createTestPhone();
    const secondPhone = await createTestPhone({ server: firstPhone.server });
    await secondPhone.setConnected(false);
    await firstPhone.session.tracker.clockIn();
    await firstPhone.clock.advanceTime(20 * MINUTE_MS);
    await secondPhone.session.tracker.clockIn();
    await secondPhone.setConnected(true);
    return [firstPhone, secondPhone];
  }

  it('leaves only the second shift open', async () => {
    const [{ database }] = await clockInTwice();

    expect(database.listDocuments('shifts')).toMatchObject([
      { open: false, minutes: 20, flag: 'second_clock_in' },
      { open: true },
    ]);
  });

  it('leaves only the second phone recording', async () => {
    const phones = await clockInTwice();

    expect(phones.map(({ services }) => services.location.isRunning)).toEqual([
      false,
      true,
    ]);
  });

  it('lets the driver take over on the first phone', async () => {
    const [firstPhone] = await clockInTwice();

    await firstPhone.session.tracker.recordOnThisPhone();
    await flushTasks();

    expect(firstPhone.services.location.isRunning).toBe(true);
  });
});

describe('the reminder', () => {
  it('is due 12 hours after clock-in', async () => {
    const { services } = await createClockedInPhone();

    expect(services.shiftReminder.scheduledReminder.dueAt.getTime()).toBe(
      Date.parse(NOW) + 12 * HOUR_MS
    );
  });

  it.each([
    ['clock-out', clockOutPhone],
    ['sign-out', (phone) => phone.sessionManager.signOut()],
  ])('is canceled at %s', async (_event, runAction) => {
    const phone = await createClockedInPhone();

    await runAction(phone);

    expect(phone.services.shiftReminder.scheduledReminder).toBeNull();
  });
});

describe('getRecentPosition', () => {
  const fix = buildFix();

  it('returns a fix that is under two minutes old', async () => {
    const phone = await createClockedInPhone();
    await driveTrack(phone, [fix]);
    await phone.clock.advanceTime(MINUTE_MS);

    expect(phone.session.tracker.getRecentPosition()).toEqual({
      lat: fix.lat,
      lng: fix.lng,
    });
  });

  it.each([
    ['two minutes', (phone) => phone.clock.advanceTime(2 * MINUTE_MS)],
    ['clock-out', clockOutPhone],
    [
      'an inaccurate fix',
      (phone) =>
        driveTrack(phone, [buildFix({ elapsedS: 5, accuracyM: 1400 })]),
    ],
  ])('returns null after %s', async (_event, runAction) => {
    const phone = await createClockedInPhone();
    await driveTrack(phone, [fix]);

    await runAction(phone);

    expect(phone.session.tracker.getRecentPosition()).toBeNull();
  });
});

describe('the demo', () => {
  async function openDemo() {
    const phone = await createTestPhone({ userId: null });
    await phone.sessionManager.openDemo('driver');
    await phone.clock.advanceTime(2 * MINUTE_MS);
    return phone;
  }

  it('uses neither location nor the reminder for the sample shift', async () => {
    const { services } = await openDemo();

    expect(new Set(services.location.calls)).toEqual(new Set(['stopUpdates']));
    expect(services.shiftReminder.scheduledReminder).toBeNull();
  });

  it('records a shift that the visitor started, until they exit', async () => {
    const phone = await openDemo();
    await phone.session.tracker.clockOut();
    await phone.session.tracker.clockIn();
    await flushTasks();
    expect(phone.services.location.isRunning).toBe(true);

    await phone.sessionManager.signOut();

    expect(phone.services.location.isRunning).toBe(false);
  });
});
