import { DAY_MS } from '@/domain/time/durations';
import { subscribeToTriggerEvents } from '@/lib/demo/subscribeToTriggerEvents';
import { PERSIST_DELAY_MS } from '@/lib/sync/startSnapshotPersistence';
import {
  TODAY,
  buildAssignedStop,
  buildBooking,
  buildPickupStop,
} from '@/test/builders';
import {
  CLOCK_IN_RECORD,
  CLOCK_OUT_RECORD,
  INSPECTION_RECORD,
  buildSettingsRecord,
} from '@/test/builders/outboxRecords';
import { createTestPhone } from '@/test/harness/createTestPhone';
import { createTestServer } from '@/test/harness/createTestServer';
import { updateDocument } from '@/test/harness/updateDocument';

const ROUTE_DOCUMENTS = { stops: [buildAssignedStop(), buildPickupStop()] };

async function createSyncedPhone(options = { documents: ROUTE_DOCUMENTS }) {
  const phone = await createTestPhone(options);
  await phone.clock.advanceTime(PERSIST_DELAY_MS);
  return phone;
}

function recordStopStatuses(phone) {
  const statuses = new Set();
  phone.session.data.subscribe(({ stops }) =>
    statuses.add(stops['stop-1']?.status)
  );
  return statuses;
}

describe('the synced range', () => {
  it('holds overdue stops and those of today and tomorrow', async () => {
    const stops = [
      buildAssignedStop({ id: 'past', date: '2027-07-01', status: 'done' }),
      buildAssignedStop({ id: 'overdue', date: '2027-07-01' }),
      buildAssignedStop({ id: 'today' }),
      buildAssignedStop({ id: 'tomorrow', date: '2027-07-11' }),
      buildAssignedStop({ id: 'future', date: '2027-07-12' }),
    ];

    const phone = await createSyncedPhone({ documents: { stops } });

    expect(Object.keys(phone.getData().stops).sort()).toEqual([
      'overdue',
      'today',
      'tomorrow',
    ]);
  });

  it('holds an older booking only when a stop refers to it', async () => {
    const dates = { start_date: '2027-05-01', end_date: '2027-05-08' };
    const documents = {
      bookings: [
        buildBooking(dates),
        buildBooking({ ...dates, id: 'booking-2' }),
      ],
      stops: [buildAssignedStop({ date: dates.start_date })],
    };

    const phone = await createSyncedPhone({ documents });

    expect(Object.keys(phone.getData().bookings)).toEqual(['booking-1']);
  });

  it("moves at midnight in the company's time zone", async () => {
    const phone = await createSyncedPhone({
      now: '2027-07-11T03:59:00.000Z',
      documents: { stops: [buildAssignedStop({ date: '2027-07-12' })] },
    });
    expect(phone.getData().today).toBe(TODAY);

    await phone.clock.advanceTime(60_000);

    expect(phone.getData()).toMatchObject({
      today: '2027-07-11',
      stops: { 'stop-1': {} },
    });
  });

  it("moves with the company's time zone", async () => {
    const stop = buildAssignedStop({
      date: '2027-07-08',
      status: 'done',
      completed_at: '2027-07-10T02:00:00.000Z',
    });
    const phone = await createSyncedPhone({ documents: { stops: [stop] } });

    await updateDocument(phone, 'companies', stop.company_id, {
      timezone: 'UTC',
    });
    await phone.clock.advanceTime(PERSIST_DELAY_MS);

    expect(phone.getData().stops).toEqual({ [stop.id]: stop });
  });

  it('moves when the app resumes on a later day', async () => {
    const phone = await createSyncedPhone();
    await phone.setForeground(false);

    phone.clock.setNow(phone.clock.getNow().getTime() + DAY_MS);
    await phone.setForeground(true);

    expect(phone.getData().today).toBe('2027-07-11');
  });
});

describe('the cache', () => {
  it('opens with the route while the network is stalled', async () => {
    const phone = await createSyncedPhone();
    phone.services.server.setFault('stalled');

    await phone.restartApp();

    expect(phone.getData()).toMatchObject({
      syncedDate: TODAY,
      stops: { 'stop-1': buildAssignedStop() },
      bookings: { 'booking-1': buildBooking() },
    });
  });

  it('opens as not yet synced when a chunk is corrupt', async () => {
    const phone = await createSyncedPhone();
    await phone.setConnected(false);
    await phone.services.keyValueStorage.setItem(
      'cartside/users/driver-1/cache/chunks/stops/0',
      '{"vers'
    );

    await phone.restartApp();

    expect(phone.getData().syncedDate).toBeNull();
  });
});

describe('the outbox applied to server data', () => {
  it('shows an unsent Check In as done after a restart', async () => {
    const phone = await createSyncedPhone();
    await phone.setConnected(false);
    await phone.session.outbox.enqueueRecord(INSPECTION_RECORD);

    await phone.restartApp();

    expect(phone.getData().stops['stop-1'].status).toBe('done');
  });

  it('keeps the stop done between delivery and a late trigger', async () => {
    const server = createTestServer(ROUTE_DOCUMENTS);
    const triggerRuns = [];
    subscribeToTriggerEvents(server, (runTrigger) =>
      triggerRuns.push(runTrigger)
    );
    const phone = await createSyncedPhone({ server });
    const statuses = recordStopStatuses(phone);

    await phone.session.outbox.enqueueRecord(INSPECTION_RECORD);
    await phone.clock.advanceTime(60_000);
    for (const runTrigger of triggerRuns) await runTrigger();
    await phone.clock.advanceTime(60_000);

    expect([...statuses]).toEqual(['done']);
  });

  it('keeps an overdue stop listed after it is done', async () => {
    const phone = await createSyncedPhone({
      documents: { stops: [buildAssignedStop({ date: '2027-07-08' })] },
    });
    const statuses = recordStopStatuses(phone);

    await phone.session.outbox.enqueueRecord(INSPECTION_RECORD);
    await phone.clock.advanceTime(60_000);

    expect([...statuses]).toEqual(['done']);
  });

  it('removes entries once the server data reflects them', async () => {
    const phone = await createSyncedPhone();

    for (const record of [
      CLOCK_IN_RECORD,
      INSPECTION_RECORD,
      CLOCK_OUT_RECORD,
    ]) {
      await phone.session.outbox.enqueueRecord(record);
    }
    await phone.clock.advanceTime(60_000);

    expect(phone.getOutboxEntries()).toEqual([]);
  });

  it('ends on the last value of a setting that was changed twice', async () => {
    const phone = await createSyncedPhone();

    for (const isEnabled of [false, true]) {
      await phone.session.outbox.enqueueRecord(buildSettingsRecord(isEnabled));
    }
    await phone.clock.advanceTime(60_000);

    expect(phone.getData().user.notifications_enabled).toBe(true);
  });
});
