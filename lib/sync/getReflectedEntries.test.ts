import { createDocumentMaps } from '@/domain/database/collections';
import { HOUR_MS } from '@/domain/time/durations';
import { NOW } from '@/test/builders';
import {
  CLOCK_IN_RECORD,
  CLOCK_OUT_RECORD,
} from '@/test/builders/outboxRecords';

import { getReflectedEntries } from './getReflectedEntries';

const SHIFT_ENTRIES = [CLOCK_IN_RECORD, CLOCK_OUT_RECORD].map((record) => ({
  record,
  status: 'delivered',
  status_changed_at: NOW,
}));

function getEntriesReflectedWithoutShift(delayMs) {
  const receivedAt = new Date(Date.parse(NOW) + delayMs);
  return getReflectedEntries(createDocumentMaps(), SHIFT_ENTRIES, receivedAt);
}

it('retains a clock-out while its clock-in is retained', () => {
  expect(getEntriesReflectedWithoutShift(HOUR_MS)).toEqual([]);
});

it('releases entries that data received 12 hours after delivery still lacks', () => {
  expect(getEntriesReflectedWithoutShift(13 * HOUR_MS)).toEqual(SHIFT_ENTRIES);
});
