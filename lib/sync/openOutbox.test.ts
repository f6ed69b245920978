import { createStore } from 'zustand/vanilla';

import { HOUR_MS } from '@/domain/time/durations';
import { BackendError } from '@/lib/services/backend';
import { createVersionedStorage } from '@/lib/storage/createVersionedStorage';
import { buildShift } from '@/test/builders';
import {
  ARRIVAL_RECORD,
  CLOCK_IN_RECORD,
  CLOCK_OUT_RECORD,
  INSPECTION_RECORD,
  POINTS_RECORD,
  buildSettingsRecord,
} from '@/test/builders/outboxRecords';
import { createFakeClock, flushTasks } from '@/test/fakes/createFakeClock';
import { createFakeStorage } from '@/test/fakes/createFakeStorage';

import { openOutbox } from './openOutbox';
import { SEND_TIMEOUT_MS } from './sendRecord';

jest.mock('@/lib/utils/logError');

const NETWORK_ERROR = new BackendError('network', 'unreachable');
const DENIED_ERROR = new BackendError('permission_denied', 'denied');
const REJECTED_ERROR = new BackendError('rejected', 'invalid');

async function createOutboxFixture({ isConnected = true } = {}) {
  const keyValueStorage = createFakeStorage();
  const options = {
    backend: {
      writeDocuments: jest.fn(async () => {}),
      fetchDocument: jest.fn(async () => null),
      renewToken: jest.fn(async () => {}),
    },
    clock: createFakeClock(),
    deviceStatus: createStore(() => ({ isConnected, isForeground: true })),
    storage: createVersionedStorage(keyValueStorage, 'users/driver-1'),
  };
  const outbox = await openOutbox(options);
  return {
    ...options,
    outbox,
    faults: keyValueStorage.faults,
    reopenOutbox: () => openOutbox(options),
    getStatuses: () =>
      outbox.store.getState().entries.map((entry) => entry.status),
    getSentCollections: () =>
      options.backend.writeDocuments.mock.calls.map(
        ([writes]) => writes[0].collection
      ),
    async enqueueRecords(...records) {
      for (const record of records) await outbox.enqueueRecord(record);
      await flushTasks();
    },
  };
}

describe('storage', () => {
  it('keeps entries in order across a restart', async () => {
    const fixture = await createOutboxFixture({ isConnected: false });
    const records = [
      CLOCK_IN_RECORD,
      ...Array(10).fill(POINTS_RECORD),
      CLOCK_OUT_RECORD,
    ];
    await fixture.enqueueRecords(...records);

    const outbox = await fixture.reopenOutbox();

    expect(
      outbox.store.getState().entries.map((entry) => entry.record)
    ).toEqual(records);
  });

  it('rejects and adds no entry when the disk write fails', async () => {
    const { outbox, faults, getStatuses } = await createOutboxFixture();
    faults.failsWrites = true;

    await expect(outbox.enqueueRecord(INSPECTION_RECORD)).rejects.toThrow(
      'storage fault'
    );
    expect(getStatuses()).toEqual([]);
  });

  it('does not open as empty when the disk read fails', async () => {
    const { faults, reopenOutbox } = await createOutboxFixture();
    faults.failsReads = true;

    await expect(reopenOutbox()).rejects.toThrow('storage fault');
  });

  it("rejects a record after close, which the next session's entries would overwrite", async () => {
    const { outbox } = await createOutboxFixture();

    outbox.close();

    await expect(outbox.enqueueRecord(INSPECTION_RECORD)).rejects.toThrow(
      'closed outbox'
    );
  });

  it('keeps sending when the disk is full', async () => {
    const fixture = await createOutboxFixture({ isConnected: false });
    await fixture.enqueueRecords(INSPECTION_RECORD, CLOCK_IN_RECORD);
    fixture.faults.failsWrites = true;

    fixture.deviceStatus.setState({ isConnected: true });
    await flushTasks();

    expect(fixture.getStatuses()).toEqual(['delivered', 'delivered']);
  });
});

describe('network errors', () => {
  it('makes no attempt while offline', async () => {
    const fixture = await createOutboxFixture({ isConnected: false });

    await fixture.enqueueRecords(INSPECTION_RECORD);
    await fixture.clock.advanceTime(HOUR_MS);

    expect(fixture.getSentCollections()).toEqual([]);
  });

  it('sends in order on reconnect', async () => {
    const fixture = await createOutboxFixture({ isConnected: false });
    await fixture.enqueueRecords(
      CLOCK_IN_RECORD,
      ARRIVAL_RECORD,
      INSPECTION_RECORD
    );

    fixture.deviceStatus.setState({ isConnected: true });
    await flushTasks();

    expect(fixture.getSentCollections()).toEqual([
      'shifts',
      'stop_events',
      'inspections',
    ]);
  });

  it('sends nothing past an entry that cannot be delivered yet', async () => {
    const fixture = await createOutboxFixture();
    fixture.backend.writeDocuments.mockRejectedValue(NETWORK_ERROR);

    await fixture.enqueueRecords(CLOCK_IN_RECORD, INSPECTION_RECORD);

    expect(fixture.getSentCollections()).not.toContain('inspections');
  });

  it('retries without limit', async () => {
    const fixture = await createOutboxFixture();
    fixture.backend.writeDocuments.mockRejectedValue(NETWORK_ERROR);
    await fixture.enqueueRecords(INSPECTION_RECORD);
    await fixture.clock.advanceTime(8 * HOUR_MS);

    fixture.backend.writeDocuments.mockResolvedValue();
    await fixture.clock.advanceTime(60_000);

    expect(fixture.getStatuses()).toEqual(['delivered']);
  });

  it('retries at once when the app enters the foreground', async () => {
    const fixture = await createOutboxFixture();
    fixture.deviceStatus.setState({ isForeground: false });
    fixture.backend.writeDocuments.mockRejectedValueOnce(NETWORK_ERROR);
    await fixture.enqueueRecords(INSPECTION_RECORD);

    fixture.deviceStatus.setState({ isForeground: true });
    await flushTasks();

    expect(fixture.getStatuses()).toEqual(['delivered']);
  });

  it('retries a send that never settles', async () => {
    const fixture = await createOutboxFixture();
    fixture.backend.writeDocuments.mockReturnValueOnce(new Promise(() => {}));
    await fixture.enqueueRecords(INSPECTION_RECORD);

    await fixture.clock.advanceTime(SEND_TIMEOUT_MS + 1000);

    expect(fixture.getStatuses()).toEqual(['delivered']);
  });

  it('sends nothing after it is closed', async () => {
    const fixture = await createOutboxFixture({ isConnected: false });
    await fixture.enqueueRecords(INSPECTION_RECORD);

    fixture.outbox.close();
    fixture.deviceStatus.setState({ isConnected: true });
    await fixture.outbox.sendPending();

    expect(fixture.getSentCollections()).toEqual([]);
  });
});

describe('refused records', () => {
  it('renews the token and retries once after a denial', async () => {
    const fixture = await createOutboxFixture();
    fixture.backend.writeDocuments.mockRejectedValueOnce(DENIED_ERROR);

    await fixture.enqueueRecords(INSPECTION_RECORD);

    expect(fixture.backend.renewToken).toHaveBeenCalledTimes(1);
    expect(fixture.getStatuses()).toEqual(['delivered']);
  });

  it('counts a denied resend as delivered when the server has the document', async () => {
    const fixture = await createOutboxFixture();
    fixture.backend.writeDocuments.mockRejectedValue(DENIED_ERROR);
    fixture.backend.fetchDocument.mockResolvedValue(buildShift());

    await fixture.enqueueRecords(CLOCK_IN_RECORD);

    expect(fixture.getStatuses()).toEqual(['delivered']);
  });

  it('keeps a denied entry pending when the token cannot be renewed', async () => {
    const fixture = await createOutboxFixture();
    fixture.backend.writeDocuments.mockRejectedValue(DENIED_ERROR);
    fixture.backend.renewToken.mockRejectedValue(NETWORK_ERROR);

    await fixture.enqueueRecords(INSPECTION_RECORD);

    expect(fixture.getStatuses()).toEqual(['pending']);
  });

  async function createRefusedShiftFixture() {
    const fixture = await createOutboxFixture();
    fixture.backend.writeDocuments.mockRejectedValueOnce(REJECTED_ERROR);
    await fixture.enqueueRecords(
      CLOCK_IN_RECORD,
      INSPECTION_RECORD,
      CLOCK_OUT_RECORD
    );
    return fixture;
  }

  it('holds back dependents and delivers unrelated entries', async () => {
    const { getStatuses } = await createRefusedShiftFixture();

    expect(getStatuses()).toEqual(['refused', 'delivered', 'refused']);
  });

  it('delivers an entry and its dependents on retry', async () => {
    const { outbox, getStatuses } = await createRefusedShiftFixture();

    await outbox.retryRefused();
    await flushTasks();

    expect(getStatuses()).toEqual(['delivered', 'delivered', 'delivered']);
  });

  it('discards an entry together with its dependents', async () => {
    const { outbox } = await createRefusedShiftFixture();

    await outbox.discardEntry(1);

    expect(outbox.store.getState().entries).toMatchObject([
      { record: INSPECTION_RECORD },
    ]);
  });
});

it('does not send an older value over a newer one that was delivered', async () => {
  const { backend, outbox, enqueueRecords } = await createOutboxFixture();
  backend.writeDocuments.mockRejectedValueOnce(REJECTED_ERROR);
  await enqueueRecords(buildSettingsRecord(false), buildSettingsRecord(true));

  await outbox.retryRefused();
  await flushTasks();

  expect(backend.writeDocuments.mock.lastCall[0]).toMatchObject([
    { fields: { notifications_enabled: true } },
  ]);
});

it('delivers a dependent that is enqueued while its parent is being retried', async () => {
  const { backend, outbox, enqueueRecords, getStatuses } =
    await createOutboxFixture();
  backend.writeDocuments
    .mockRejectedValueOnce(REJECTED_ERROR)
    .mockRejectedValueOnce(REJECTED_ERROR);
  await enqueueRecords(ARRIVAL_RECORD, CLOCK_IN_RECORD);

  await Promise.all([
    outbox.enqueueRecord(POINTS_RECORD),
    outbox.retryRefused(),
  ]);
  await flushTasks();

  expect(getStatuses()).toEqual(['delivered', 'delivered', 'delivered']);
});
