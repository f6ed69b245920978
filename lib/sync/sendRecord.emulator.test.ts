import {
  NOW,
  buildAssignedStop,
  buildInspection,
  buildNotification,
  buildPointBatch,
  buildShift,
  buildStopEvent,
  buildUser,
  buildVideo,
} from '@/test/builders';
import { createEmulatorCompany } from '@/test/emulators/createEmulatorCompany';
import { signInBackend } from '@/test/emulators/createEmulatorConnection';
import { createFakeClock } from '@/test/fakes/createFakeClock';

import { getRecordWrites } from './getRecordWrites';
import { sendRecord } from './sendRecord';

const NOTIFICATIONS = Array.from({ length: 25 }, (_, index) =>
  buildNotification({ id: `notification-${index}`, pushed_at: NOW })
);
const INSPECTION = {
  kind: 'inspection',
  inspection: buildInspection(),
  video: buildVideo(),
};
const DISCARD = {
  kind: 'video_discarded',
  video_id: 'video-1',
  file_id: buildVideo().file_id,
};
const CLOCK_IN = { kind: 'clock_in', shift: buildShift() };
const CLOCK_OUT = { kind: 'clock_out', shift_id: 'shift-1', clock_out: NOW };

async function signInDriver(documents) {
  const company = await createEmulatorCompany({
    users: [buildUser()],
    stops: [buildAssignedStop()],
    ...documents,
  });
  const backend = await signInBackend(company, 'driver-1');
  return {
    company,
    backend,
    sendScopedRecord: (record) =>
      sendRecord(backend, createFakeClock(), company.scopeValue(record)),
  };
}

it.each([
  { record: INSPECTION },
  {
    record: {
      kind: 'video_replaced',
      video_id: 'video-1',
      file: { file_id: 'file-2', bytes: 2000 },
    },
    documents: { videos: [buildVideo()] },
  },
  {
    record: DISCARD,
    documents: { videos: [buildVideo()] },
  },
  { record: { kind: 'stop_event', event: buildStopEvent() } },
  { record: CLOCK_IN },
  { record: CLOCK_OUT, documents: { shifts: [buildShift()] } },
  {
    record: { kind: 'points', batch: buildPointBatch() },
    documents: { shifts: [buildShift()] },
  },
  {
    record: {
      kind: 'user_settings',
      user_id: 'driver-1',
      fields: { notifications_enabled: false },
    },
  },
  {
    record: {
      kind: 'notifications_read',
      notification_ids: NOTIFICATIONS.map(({ id }) => id),
      read_at: NOW,
    },
    documents: { notifications: NOTIFICATIONS },
  },
])(
  'the rules accept a record of kind $record.kind and its resend',
  async ({ record, documents }) => {
    const { company, backend } = await signInDriver(documents);
    const writes = getRecordWrites(company.scopeValue(record));

    await backend.writeDocuments(writes);
    await backend.writeDocuments(writes);

    for (const { collection, id, fields } of writes) {
      expect(await company.getDocument(collection, id)).toMatchObject(fields);
    }
  }
);

it('keeps applied_at when an applied inspection is resent', async () => {
  const { company, sendScopedRecord } = await signInDriver();
  await sendScopedRecord(INSPECTION);
  const inspection = await company.waitForDocument(
    'inspections',
    'inspection-1',
    ({ applied_at }) => applied_at
  );

  expect(await sendScopedRecord(INSPECTION)).toBe('delivered');
  expect(await company.listDocuments('inspections')).toEqual([inspection]);
});

it('keeps a video uploaded when its inspection is resent', async () => {
  const { company, sendScopedRecord } = await signInDriver();
  await sendScopedRecord(INSPECTION);
  await company.updateDocument('videos', 'video-1', { state: 'uploaded' });

  expect(await sendScopedRecord(INSPECTION)).toBe('delivered');
  expect((await company.getDocument('videos', 'video-1')).state).toBe(
    'uploaded'
  );
});

it('keeps a video queued when the discard names the file that it replaced', async () => {
  const { company, sendScopedRecord } = await signInDriver({
    videos: [buildVideo({ file_id: 'file-2' })],
  });

  expect(await sendScopedRecord(DISCARD)).toBe('delivered');
  expect((await company.getDocument('videos', 'video-1')).state).toBe('queued');
});

it('keeps clock_out when the clock-in is resent', async () => {
  const { company, sendScopedRecord } = await signInDriver();
  await sendScopedRecord(CLOCK_IN);
  await sendScopedRecord(CLOCK_OUT);

  expect(await sendScopedRecord(CLOCK_IN)).toBe('delivered');
  expect((await company.getDocument('shifts', 'shift-1')).clock_out).toBe(
    company.getDate(NOW)
  );
});

it("renews the token to deliver a promoted driver's inspection", async () => {
  const { company, sendScopedRecord } = await signInDriver();
  await company.updateDocument('users', 'driver-1', { role: 'office' });
  await company.accountAdmin.setClaims(company.getId('driver-1'), {
    role: 'office',
    company_id: company.id,
  });

  expect(await sendScopedRecord(INSPECTION)).toBe('delivered');
});

it('returns refused for a deactivated driver with an unexpired token', async () => {
  const { company, sendScopedRecord } = await signInDriver();
  await company.updateDocument('users', 'driver-1', { active: false });

  expect(await sendScopedRecord(INSPECTION)).toBe('refused');
});
