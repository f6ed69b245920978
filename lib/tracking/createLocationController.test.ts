import { closeUserOpenShifts } from '@/domain/shifts/closeUserOpenShifts';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { buildShift, buildUser } from '@/test/builders';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { buildDrive, buildFix, driveTrack } from '@/test/gps/tracks';
import {
  clockOutPhone,
  createClockedInPhone,
  listStoredPoints,
} from '@/test/harness/createClockedInPhone';
import { createTestPhone } from '@/test/harness/createTestPhone';

function configureLocation(fields) {
  return {
    beforeLaunch: (services) => Object.assign(services.location, fields),
  };
}

function getProblem(phone) {
  return phone.session.tracker.locationState.getState().problem;
}

afterEach(() => jest.restoreAllMocks());

describe('starting', () => {
  it('starts updates once at clock-in', async () => {
    const phone = await createClockedInPhone();
    await phone.clock.advanceTime(3 * MINUTE_MS);

    expect(
      phone.services.location.calls.filter((name) => name === 'startUpdates')
    ).toHaveLength(1);
  });

  it('reads no location for a shift that another phone opened', async () => {
    const { services } = await createTestPhone({
      documents: { shifts: [buildShift()] },
    });

    expect(new Set(services.location.calls)).toEqual(new Set(['stopUpdates']));
  });

  it('starts again on foreground after the system stopped the service', async () => {
    const phone = await createClockedInPhone();
    await phone.setForeground(false);
    phone.services.location.isRunning = false;

    await phone.setForeground(true);

    expect(phone.services.location.isRunning).toBe(true);
  });

  it('neither starts nor stops updates after a launch in the background', async () => {
    const phone = await createClockedInPhone();
    await phone.setForeground(false);
    phone.services.location.calls = [];

    await phone.restartApp();

    expect(phone.services.location.calls).toEqual(['getPermission']);
  });

  it('reports a failed start, and tries again a minute later', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const phone = await createClockedInPhone(
      configureLocation({ startError: new Error('service refused') })
    );
    expect(getProblem(phone)).toBe('failed');

    phone.services.location.startError = null;
    await phone.clock.advanceTime(MINUTE_MS);

    expect(getProblem(phone)).toBeNull();
    expect(phone.services.location.isRunning).toBe(true);
  });
});

describe('stopping', () => {
  it.each([
    ['at clock-out', clockOutPhone],
    ['at sign-out', (phone) => phone.sessionManager.signOut()],
    ['after 16 hours', (phone) => phone.clock.advanceTime(16 * HOUR_MS)],
    [
      'at a fix after 16 hours while timers are suspended',
      (phone) => driveTrack(phone, [buildFix({ elapsedS: 16 * 3600 + 5 })]),
    ],
    [
      'when the server closes the shift',
      ({ database, clock }) =>
        database.runTransaction((transaction) =>
          closeUserOpenShifts(transaction, buildUser(), clock.getNow())
        ),
    ],
  ])('stops %s', async (_event, runAction) => {
    const phone = await createClockedInPhone();

    await runAction(phone);
    await flushTasks();

    expect(phone.services.location.isRunning).toBe(false);
  });

  it('stops a task that is still registered at launch with no open shift', async () => {
    const { services } = await createTestPhone(
      configureLocation({ isRunning: true })
    );

    expect(services.location.isRunning).toBe(false);
  });

  it('stops a task that delivers a fix with no open shift', async () => {
    const phone = await createTestPhone();
    phone.services.location.isRunning = true;

    await driveTrack(phone, [buildFix()]);

    expect(phone.services.location.isRunning).toBe(false);
  });
});

describe('permissions', () => {
  it.each(['undetermined', 'denied', 'approximate', 'services_off'])(
    'clocks in without starting updates when %s',
    async (permission) => {
      const phone = await createClockedInPhone(
        configureLocation({ permission })
      );

      expect(phone.database.listDocuments('shifts')).toHaveLength(1);
      expect(phone.services.location.calls).not.toContain('startUpdates');
      expect(getProblem(phone)).toBe(permission);
    }
  );

  it('stops and stores no more fixes when the permission is revoked mid-shift', async () => {
    const phone = await createClockedInPhone();

    phone.services.location.permission = 'denied';
    await phone.services.location.deliverFixes([]);
    expect(phone.services.location.isRunning).toBe(false);
    await driveTrack(phone, buildDrive());
    await clockOutPhone(phone);

    expect(listStoredPoints(phone)).toEqual([]);
  });

  it('starts when the driver returns from the settings with the permission', async () => {
    const phone = await createClockedInPhone(
      configureLocation({ permission: 'denied' })
    );

    await phone.setForeground(false);
    phone.services.location.permission = 'granted';
    await phone.setForeground(true);

    expect(phone.services.location.isRunning).toBe(true);
  });
});
