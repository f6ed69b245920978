import {
  buildAssignedStop,
  buildBooking,
  buildCart,
  buildPickupStop,
  buildUser,
} from '@/test/builders';
import {
  INSPECTION_REFERENCES,
  buildBlockedAlert,
} from '@/test/builders/dispatch';

import { listAlertFixes } from './listAlertFixes';

const STOP_FIXES = ['reschedule', 'assign', 'call_guest', 'resolve'];

function listFixKinds(details, subjects = {}) {
  return listAlertFixes(details, {
    driver: buildUser({ phone: '+19105550100' }),
    cart: buildCart(),
    booking: buildBooking(),
    bookingStops: [buildAssignedStop(), buildPickupStop()],
    ...subjects,
  }).map((fix) => fix.kind);
}

it.each([
  ['guest_absent', []],
  ['wrong_address', ['edit_address']],
  ['cart_problem', ['replace_cart', 'set_maintenance']],
])(
  'starts with the fixes specific to a stop blocked by %s',
  (reason, expectedKinds) => {
    expect(listFixKinds(buildBlockedAlert({ reason }).details)).toEqual([
      ...expectedKinds,
      ...STOP_FIXES,
    ]);
  }
);

it('offers only resolve once a blocked stop is done', () => {
  const bookingStops = [buildAssignedStop({ status: 'done' })];

  expect(listFixKinds(buildBlockedAlert().details, { bookingStops })).toEqual([
    'resolve',
  ]);
});

it.each([
  ['cart_problem', ['set_maintenance', 'replace_cart']],
  ['cart_delivered_elsewhere', ['replace_cart']],
  ['cart_collected_elsewhere', ['replace_cart', 'close_pickup']],
  ['delivered_after_cancel', ['reschedule', 'assign']],
  ['truck_problem', ['call_driver']],
])('offers the fixes of %s', (kind, expectedKinds) => {
  expect(listFixKinds({ ...INSPECTION_REFERENCES, kind })).toEqual([
    ...expectedKinds,
    'watch_video',
    'resolve',
  ]);
});

it('omits the cart fixes for a returned cart that is in maintenance', () => {
  const subjects = {
    cart: buildCart({ status: 'maintenance' }),
    booking: buildBooking({ held_cart_ids: [] }),
  };

  expect(
    listFixKinds({ ...INSPECTION_REFERENCES, kind: 'cart_problem' }, subjects)
  ).toEqual(['watch_video', 'resolve']);
});

it('omits resolve while a cart is left behind', () => {
  const details = {
    ...INSPECTION_REFERENCES,
    kind: 'cart_left_behind',
    planned_cart_id: 'cart-42',
  };
  const booking = buildBooking({ uncollected_cart_ids: ['cart-42'] });

  expect(listFixKinds(details, { booking })).toEqual([
    'reopen_pickup',
    'recover_cart',
    'watch_video',
  ]);
});
