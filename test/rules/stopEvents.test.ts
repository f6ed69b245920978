import { BLOCKED_REASONS } from '@/domain/stops/types';
import { MAX_NOTE_LENGTH } from '@/domain/validation/limits';
import { buildStopEvent } from '@/test/builders';

import { setUpRules } from './setUpRules';

const { getClient, storeDocuments } = setUpRules();

function canWriteEvent(fields) {
  return getClient().canWrite('stop_events', buildStopEvent(fields));
}

it.each([
  { kind: 'arrival_undone' },
  ...BLOCKED_REASONS.map((reason) => ({ kind: 'blocked', reason })),
])('allows %j', async (fields) => {
  expect(await canWriteEvent(fields)).toBe(true);
});

it.each([
  ['an unknown kind', { kind: 'done' }],
  ['a blocked event without a reason', { kind: 'blocked' }],
  ['a note over the limit', { note: 'a'.repeat(MAX_NOTE_LENGTH + 1) }],
])('denies %s', async (_description, fields) => {
  expect(await canWriteEvent(fields)).toBe(false);
});

it('denies a change to a stored arrival time', async () => {
  await storeDocuments('stop_events', [buildStopEvent()]);

  expect(await canWriteEvent({ occurred_at: '2027-07-10T12:00:00.000Z' })).toBe(
    false
  );
});
