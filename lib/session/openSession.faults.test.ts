import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';
import { buildAssignedStop, buildPickupStop } from '@/test/builders';
import {
  ARRIVAL_RECORD,
  INSPECTION_RECORD,
  buildSettingsRecord,
} from '@/test/builders/outboxRecords';
import {
  clockOutPhone,
  createClockedInPhone,
} from '@/test/harness/createClockedInPhone';
import { createTestPhone } from '@/test/harness/createTestPhone';
import { overrideBackend } from '@/test/harness/overrideBackend';
import { updateDocument } from '@/test/harness/updateDocument';

jest.mock('@/lib/utils/logError');

const ROUTE_DOCUMENTS = { stops: [buildAssignedStop(), buildPickupStop()] };

/** Returns a synced phone whose requests succeed while its listeners report nothing more. */
async function createPhoneWithStalledListeners() {
  let isStalled = false;

  function dropWhileStalled(listener) {
    return (value) => isStalled || listener(value);
  }

  const phone = await createTestPhone({
    documents: ROUTE_DOCUMENTS,
    beforeLaunch: overrideBackend((backend) => ({
      subscribeToQuery: (query, listener) =>
        backend.subscribeToQuery(query, dropWhileStalled(listener)),
      subscribeToDocument: (collection, id, listener) =>
        backend.subscribeToDocument(collection, id, dropWhileStalled(listener)),
    })),
  });
  isStalled = true;
  return phone;
}

async function sendRecord(phone, record) {
  await phone.session.outbox.enqueueRecord(record);
  await phone.clock.advanceTime(SECOND_MS);
}

describe('a delivered record that no listener has reported', () => {
  it('stays applied through a night without signal', async () => {
    const phone = await createPhoneWithStalledListeners();
    await sendRecord(phone, INSPECTION_RECORD);
    await phone.setConnected(false);

    phone.clock.setNow(phone.clock.getNow().getTime() + 13 * HOUR_MS);
    await phone.setForeground(true);

    expect(phone.getData().stops['stop-1'].status).toBe('done');
  });

  it('stays applied while the server still has its effect', async () => {
    const phone = await createPhoneWithStalledListeners();

    await sendRecord(phone, ARRIVAL_RECORD);
    await phone.clock.advanceTime(2 * MINUTE_MS);

    expect(phone.getData().stops['stop-1'].status).toBe('arrived');
  });

  it('stops showing an arrival that the office has reset', async () => {
    const phone = await createPhoneWithStalledListeners();
    await sendRecord(phone, ARRIVAL_RECORD);

    await updateDocument(phone, 'stops', 'stop-1', buildAssignedStop());
    await phone.clock.advanceTime(2 * MINUTE_MS);

    expect(phone.getData().stops['stop-1'].status).toBe('assigned');
  });

  it('stops showing a setting that another phone changed back', async () => {
    const phone = await createPhoneWithStalledListeners();
    await sendRecord(phone, buildSettingsRecord(false));

    await updateDocument(phone, 'users', 'driver-1', {
      notifications_enabled: true,
    });
    await phone.clock.advanceTime(2 * MINUTE_MS);

    expect(phone.getData().user.notifications_enabled).toBe(true);
  });
});

it("shows the server's clock-out when it refuses a second phone's", async () => {
  const firstPhone = await createClockedInPhone();
  const secondPhone = await createTestPhone({ server: firstPhone.server });
  await secondPhone.setConnected(false);
  const { id, clock_out } = await clockOutPhone(firstPhone);
  await secondPhone.clock.advanceTime(MINUTE_MS);
  await secondPhone.session.tracker.clockOut();
  secondPhone.services.server.setFault('denied');

  await secondPhone.setConnected(true);

  expect(secondPhone.getData().shifts[id].clock_out).toBe(clock_out);
});

it('launches offline with a profile change whose first disk write failed', async () => {
  const phone = await createTestPhone();
  const { faults } = phone.services.keyValueStorage;
  faults.failsWrites = true;
  await updateDocument(phone, 'users', 'driver-1', { full_name: 'Marc Reed' });
  await phone.clock.advanceTime(SECOND_MS);
  faults.failsWrites = false;
  await phone.setConnected(false);

  await phone.restartApp();

  expect(phone.getData().user.full_name).toBe('Marc Reed');
});

it('shows a delivered Check In as done after a failed cache write and a restart', async () => {
  const phone = await createTestPhone({ documents: ROUTE_DOCUMENTS });
  await phone.setConnected(false);
  await phone.session.outbox.enqueueRecord(INSPECTION_RECORD);
  // A full disk fails writes, and still allows removals.
  phone.services.keyValueStorage.setItem = () =>
    Promise.reject(new Error('ENOSPC'));
  await phone.setConnected(true);
  await phone.clock.advanceTime(SECOND_MS);
  await phone.setConnected(false);

  await phone.restartApp();

  expect(phone.getData().stops['stop-1'].status).toBe('done');
});

it('sends a waiting record when the background task runs', async () => {
  const phone = await createTestPhone({ documents: ROUTE_DOCUMENTS });
  phone.services.server.setFault('unreachable');
  await sendRecord(phone, ARRIVAL_RECORD);
  phone.services.server.setFault(null);

  await phone.services.backgroundTask.runTask();

  expect(phone.database.listDocuments('stop_events')).toHaveLength(1);
});
