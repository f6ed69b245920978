import {
  ARRIVAL_RECORD,
  CLOCK_IN_RECORD,
  CLOCK_OUT_RECORD,
  INSPECTION_RECORD,
  POINTS_RECORD,
} from '@/test/builders/outboxRecords';

import { groupPendingEntries, groupRefusedEntries } from './groupUnsentEntries';

function buildEntries(status, records) {
  return records.map((record, index) => ({
    sequence: index + 1,
    status,
    record,
  }));
}

it('lists user actions in send order, then the automatic records as one group', () => {
  const entries = buildEntries('pending', [
    CLOCK_IN_RECORD,
    POINTS_RECORD,
    ARRIVAL_RECORD,
    INSPECTION_RECORD,
  ]);

  expect(groupPendingEntries(entries)).toMatchObject([
    { kind: 'clock_in', sequences: [1] },
    { kind: 'checkin', sequences: [4] },
    { kind: 'background', sequences: [2, 3] },
  ]);
});

it('omits delivered entries', () => {
  expect(
    groupPendingEntries(buildEntries('delivered', [INSPECTION_RECORD]))
  ).toEqual([]);
});

it('lists a refused clock-in without its dependents', () => {
  const entries = buildEntries('refused', [
    CLOCK_IN_RECORD,
    POINTS_RECORD,
    CLOCK_OUT_RECORD,
  ]);

  expect(groupRefusedEntries(entries)).toMatchObject([{ kind: 'clock_in' }]);
});

it('lists refused automatic records, so that the user can discard them', () => {
  const entries = buildEntries('refused', [POINTS_RECORD, ARRIVAL_RECORD]);

  expect(groupRefusedEntries(entries)).toMatchObject([
    { kind: 'background', sequences: [1, 2] },
  ]);
});
