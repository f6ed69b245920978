import { getAuth } from 'firebase-admin/auth';

import { TEST_PASSWORD } from '@/dev/logins';
import { getAdminApp } from '@/dev/seed/getAdminApp';
import { systemClock } from '@/domain/time/systemClock';
import {
  NOW,
  buildAssignedStop,
  buildBooking,
  buildNotification,
  buildVideo,
} from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { createEmulatorPhoneOptions } from '@/test/emulators/createEmulatorPhoneOptions';
import { waitForValue } from '@/test/emulators/waitForValue';
import { createTestPhone } from '@/test/harness/createTestPhone';

let company;
let phone;

beforeEach(async () => {
  company = await createEmulatorCompany({
    // The booking is outside the synced range, so the phone queries it by id.
    bookings: [
      buildBooking({ start_date: '2027-05-01', end_date: '2027-05-08' }),
    ],
    stops: [buildAssignedStop({ date: '2027-05-01' })],
    notifications: [buildNotification({ pushed_at: NOW })],
    videos: [buildVideo({ user_id: 'driver-2' })],
  });
  phone = await createTestPhone(
    createEmulatorPhoneOptions(company, {
      userId: null,
      services: { clock: systemClock },
    })
  );
});

afterEach(() => phone.sessionManager.close());

function signIn(userId) {
  return phone.sessionManager.signIn(company.getEmail(userId), TEST_PASSWORD);
}

async function signInAndSync(userId) {
  expect(await signIn(userId)).toEqual({ ok: true });
  await waitForValue(() => phone.getData().syncedDate);
}

function countDocuments(collection) {
  return Object.keys(phone.getData()[collection]).length;
}

it.each([
  ['driver-1', { users: 1, notifications: 1, videos: 0 }],
  ['office-1', { users: 4, notifications: 0, videos: 1 }],
  ['owner-1', { users: 4, notifications: 0, videos: 1 }],
])(
  'syncs the session of %s under the security rules',
  async (userId, roleCounts) => {
    const expectedCounts = { stops: 1, bookings: 1, carts: 1, ...roleCounts };

    await signInAndSync(userId);

    expect(
      Object.fromEntries(
        Object.keys(expectedCounts).map((name) => [name, countDocuments(name)])
      )
    ).toEqual(expectedCounts);
  }
);

it('receives a change that was made while the phone was offline', async () => {
  await signInAndSync('driver-1');
  await phone.setConnected(false);
  await company.updateDocument('companies', company.id, {
    name: 'Island Carts',
  });

  await phone.setConnected(true);

  expect(
    await waitForValue(
      () => phone.getData().company.name,
      (name) => name !== 'Coastal Carts'
    )
  ).toBe('Island Carts');
});

it('applies a promotion to the open session', async () => {
  await signInAndSync('driver-1');

  await company.updateDocument('users', 'driver-1', { role: 'office' });

  await waitForValue(() => countDocuments('users') === 4);
  expect(
    await phone.session.services.backend.executeCommand('cancelBooking', {
      booking_id: company.getId('booking-1'),
    })
  ).toEqual({ ok: true });
});

it('removes the office data from the session of a demoted user', async () => {
  await signInAndSync('office-1');
  const officeSession = phone.session;

  await company.updateDocument('users', 'office-1', { role: 'driver' });

  await waitForValue(
    () => phone.session !== officeSession && phone.getData().syncedDate
  );
  expect(['users', 'videos', 'stops'].map(countDocuments)).toEqual([1, 0, 1]);
});

it('ends the open session of a deactivated user', async () => {
  await signInAndSync('driver-1');

  await company.updateDocument('users', 'driver-1', { active: false });

  await waitForValue(() => !phone.session);
  expect(phone.sessionManager.store.getState()).toEqual({
    status: 'signed_out',
    reason: 'deactivated',
  });
});

it('refuses the sign-in of a deactivated user', async () => {
  await company.updateDocument('users', 'driver-1', { active: false });

  expect(await signIn('driver-1')).toEqual({ ok: false, code: 'deactivated' });
});

it('returns no_role for an account without a company', async () => {
  const email = company.getId('console-account@example.com');
  await getAuth(getAdminApp()).createUser({ email, password: TEST_PASSWORD });

  expect(await phone.sessionManager.signIn(email, TEST_PASSWORD)).toEqual({
    ok: false,
    code: 'no_role',
  });
});
