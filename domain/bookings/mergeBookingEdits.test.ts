import { buildEditInput } from '@/test/builders/bookings';

import { mergeBookingEdits } from './mergeBookingEdits';

const base = buildEditInput({ cart_ids: ['a', 'b'] });

function mergeChanges(local, remote) {
  return mergeBookingEdits(base, { ...base, ...local }, { ...base, ...remote });
}

it('prefers the local value of a field that both edits changed', () => {
  expect(mergeChanges({ notes: 'Local' }, { notes: 'Remote' }).notes).toBe(
    'Local'
  );
});

it('takes both ends of a window from the same edit', () => {
  expect(
    mergeChanges(
      { dropoff_window_end: '12:00' },
      { dropoff_window_start: '14:00', dropoff_window_end: '16:00' }
    )
  ).toMatchObject({
    dropoff_window_start: '10:00',
    dropoff_window_end: '12:00',
  });
});

it("applies both edits' added and removed carts", () => {
  expect(
    mergeChanges({ cart_ids: ['a', 'c'] }, { cart_ids: ['b', 'd'] }).cart_ids
  ).toEqual(['d', 'c']);
});
