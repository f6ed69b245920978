import {
  CART_CHECKLIST_ITEMS,
  CART_PROBLEMS,
  TRUCK_CHECKLIST_ITEMS,
} from '@/domain/inspections/types';
import { MAX_NOTE_LENGTH } from '@/domain/validation/limits';
import { buildAssignedStop, buildInspection } from '@/test/builders';

import { setUpRules } from './setUpRules';

const { getClient, storeDocuments } = setUpRules();

function buildChecklist(items, failedItem) {
  return Object.fromEntries(items.map((item) => [item, item !== failedItem]));
}

const TRUCK_CHECK = {
  kind: 'truck_morning',
  stop_id: null,
  booking_id: null,
  cart_id: null,
  truck_id: 'truck-1',
  checklist: buildChecklist(TRUCK_CHECKLIST_ITEMS),
};

function canWriteInspection(fields) {
  return getClient().canWrite('inspections', buildInspection(fields));
}

it.each([
  [
    'a Check Out with every problem',
    { kind: 'checkout', problems: [...CART_PROBLEMS] },
  ],
  ['a position', { lat: 33.9166, lng: -78 }],
  [
    'the longest note in accented letters',
    { note: 'é'.repeat(MAX_NOTE_LENGTH) },
  ],
  ['the longest note in emoji', { note: '🛞'.repeat(MAX_NOTE_LENGTH / 2) }],
  ['a morning truck check', TRUCK_CHECK],
  [
    'a truck check with a failed item',
    {
      ...TRUCK_CHECK,
      kind: 'truck_eod',
      checklist: buildChecklist(TRUCK_CHECKLIST_ITEMS, 'ramp'),
      note: 'Bent',
    },
  ],
  [
    'a completed_at decades in the past',
    { completed_at: '1970-01-01T00:00:00.000Z' },
  ],
  [
    'a completed_at decades in the future',
    { completed_at: '2099-12-31T23:59:59.999Z' },
  ],
])('allows %s', async (_description, fields) => {
  expect(await canWriteInspection(fields)).toBe(true);
});

it.each(['assigned', 'done', 'canceled'])(
  "allows a late inspection of another driver's %s stop",
  async (status) => {
    await storeDocuments('stops', [
      buildAssignedStop({ status, driver_id: 'driver-2' }),
    ]);

    expect(await canWriteInspection()).toBe(true);
  }
);

it.each([
  [
    'an unchecked cart item',
    { checklist: buildChecklist(CART_CHECKLIST_ITEMS, 'cleaned') },
  ],
  ['no video', { video_id: null }],
  ['a Check In without a stop', { stop_id: null }],
  ['a truck check without a truck', { ...TRUCK_CHECK, truck_id: null }],
  ['a truck check with a stop', { ...TRUCK_CHECK, stop_id: 'stop-1' }],
  ['a slash in an id', { cart_id: 'carts/cart-42' }],
  ['an unknown kind', { kind: 'repair' }],
  ['an unknown problem', { problems: ['flat_tire'] }],
  ['a note over the limit', { note: 'a'.repeat(MAX_NOTE_LENGTH + 1) }],
  ['a latitude without a longitude', { lat: 33.9 }],
  ['a completed_at that is no instant', { completed_at: '2027-07-10' }],
])('denies %s', async (_description, fields) => {
  expect(await canWriteInspection(fields)).toBe(false);
});

it('denies a change to a submitted inspection', async () => {
  await storeDocuments('inspections', [
    buildInspection({ problems: ['damage'] }),
  ]);

  expect(await canWriteInspection({ problems: [] })).toBe(false);
});
