import { NOW } from '@/test/builders';
import { createFakeClock, flushTasks } from '@/test/fakes/createFakeClock';
import { buildDrive, driveTrack } from '@/test/gps/tracks';
import { createTestPhone } from '@/test/harness/createTestPhone';

import { createDemoClock } from './createDemoClock';

const LATE_EVENING = '2027-07-11T03:30:00.000Z';
const NOON = '2027-07-10T16:00:00.000Z';

it.each([
  ['12:05 AM', '2027-07-10T04:05:00.000Z'],
  ['11:30 PM', LATE_EVENING],
])('starts at 9:41 AM on the same date when opened at %s', (_, phoneTime) => {
  expect(
    createDemoClock(createFakeClock(phoneTime)).getNow().toISOString()
  ).toBe(NOW);
});

it("keeps the phone's time in the middle of the day", () => {
  expect(createDemoClock(createFakeClock(NOON)).getNow().toISOString()).toBe(
    NOON
  );
});

it("records the visitor's location fixes in the demo's time", async () => {
  const phone = await createTestPhone({ userId: null, now: LATE_EVENING });
  await phone.sessionManager.openDemo('driver');
  await flushTasks();
  await phone.session.tracker.clockOut();
  await phone.session.tracker.clockIn();

  await driveTrack(phone, buildDrive({ miles: 1, start: LATE_EVENING }));
  await phone.session.tracker.clockOut();

  const { record } = phone
    .getOutboxEntries()
    .find((entry) => entry.record.kind === 'points');
  expect(record.batch.points[0].recorded_at).toBe(NOW);
});
