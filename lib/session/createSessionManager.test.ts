import { SAMPLE_USER_IDS } from '@/lib/demo/sample/sampleIds';
import { ARRIVAL_RECORD } from '@/test/builders/outboxRecords';
import { flushTasks } from '@/test/fakes/createFakeClock';
import { createTestPhone } from '@/test/harness/createTestPhone';
import { signInUser } from '@/test/harness/signInUser';
import { updateDocument } from '@/test/harness/updateDocument';

jest.mock('@/lib/utils/logError');

function getSessionState(phone) {
  return phone.sessionManager.store.getState();
}

describe('sign-in', () => {
  it('opens a session that lasts across a restart', async () => {
    const phone = await createTestPhone({ userId: null });

    await signInUser(phone, 'driver-1');
    await phone.restartApp();

    expect(phone.session.userId).toBe('driver-1');
  });

  it('returns unreachable within 10 s on a stalled network', async () => {
    const phone = await createTestPhone({ userId: null });
    phone.services.server.setFault('stalled');

    const result = signInUser(phone, 'driver-1');
    await phone.clock.advanceTime(10_000);

    expect(await result).toEqual({ ok: false, code: 'unreachable' });
  });

  it('returns no_role for an account without a users document', async () => {
    const phone = await createTestPhone({ userId: null });
    await phone.server.accountAdmin.createAccount('new@example.com');

    expect(await signInUser(phone, 'new')).toEqual({
      ok: false,
      code: 'no_role',
    });
  });

  it('returns deactivated for an inactive user', async () => {
    const phone = await createTestPhone({ userId: null });
    await updateDocument(phone, 'users', 'driver-1', { active: false });

    expect(await signInUser(phone, 'driver-1')).toEqual({
      ok: false,
      code: 'deactivated',
    });
  });
});

describe('launch', () => {
  it('reports a failed disk read, and opens the session on retry', async () => {
    const phone = await createTestPhone();
    const { faults } = phone.services.keyValueStorage;
    faults.failsReads = true;
    await phone.restartApp();
    expect(getSessionState(phone).status).toBe('storage_error');

    faults.failsReads = false;
    await phone.sessionManager.retryLaunch();

    expect(getSessionState(phone).status).toBe('active');
  });
});

describe('account changes', () => {
  it('signs a deactivated user out', async () => {
    const phone = await createTestPhone();

    await updateDocument(phone, 'users', 'driver-1', { active: false });

    expect(getSessionState(phone)).toEqual({
      status: 'signed_out',
      reason: 'deactivated',
    });
  });

  it('signs out when Auth ends the session', async () => {
    const phone = await createTestPhone();

    phone.services.server.authState.setState({ userId: null });
    await flushTasks();

    expect(getSessionState(phone)).toEqual({
      status: 'signed_out',
      reason: 'expired',
    });
  });

  it("syncs the new role's data after a role change", async () => {
    const phone = await createTestPhone();

    await updateDocument(phone, 'users', 'driver-1', { role: 'office' });

    expect(phone.getData().users).toHaveProperty('owner-1');
  });
});

describe('sign-out', () => {
  async function signOutWithUnsentRecord() {
    const phone = await createTestPhone();
    await phone.setConnected(false);
    await phone.session.outbox.enqueueRecord(ARRIVAL_RECORD);
    await phone.sessionManager.signOut();
    await phone.setConnected(true);
    return phone;
  }

  it('removes the profile and the cached company data', async () => {
    const phone = await signOutWithUnsentRecord();

    const keys = await phone.services.keyValueStorage.getAllKeys();

    expect(keys.filter((key) => /cache|profile/.test(key))).toEqual([]);
  });

  it('sends unsent records when the same user signs in', async () => {
    const phone = await signOutWithUnsentRecord();

    await signInUser(phone, 'driver-1');

    expect(phone.database.listDocuments('stop_events')).toHaveLength(1);
  });

  it('never sends them as another user', async () => {
    const phone = await signOutWithUnsentRecord();

    await signInUser(phone, 'driver-2');

    expect(phone.database.listDocuments('stop_events')).toEqual([]);
  });
});

describe('the demo', () => {
  async function renameDemoDriver(phone) {
    await phone.sessionManager.openDemo('driver');
    await phone.session.services.backend.writeDocuments([
      {
        collection: 'users',
        id: SAMPLE_USER_IDS.driver,
        fields: { full_name: 'Renamed' },
      },
    ]);
  }

  it('loads its data in airplane mode', async () => {
    const phone = await createTestPhone({ userId: null });
    await phone.setConnected(false);

    await phone.sessionManager.openDemo('driver');
    await flushTasks();

    expect(Object.keys(phone.getData().carts)).toHaveLength(60);
  });

  it("shows the driver's changes in the owner's view", async () => {
    const phone = await createTestPhone({ userId: null });
    await renameDemoDriver(phone);

    await phone.sessionManager.openDemo('owner');
    await flushTasks();

    expect(phone.getData().users[SAMPLE_USER_IDS.driver].full_name).toBe(
      'Renamed'
    );
  });

  it('starts with fresh data after an exit', async () => {
    const phone = await createTestPhone({ userId: null });
    await renameDemoDriver(phone);

    await phone.sessionManager.signOut();
    await phone.sessionManager.openDemo('driver');

    expect(phone.getData().user.full_name).toBe('Marcus Reed');
  });

  it("writes nothing to the phone's storage", async () => {
    const phone = await createTestPhone({ userId: null });

    await renameDemoDriver(phone);
    await phone.clock.advanceTime(60_000);

    expect(await phone.services.keyValueStorage.getAllKeys()).toEqual([]);
  });
});
