import { buildPickupStop, buildStop } from '@/test/builders';

import { listCartEvidence } from './listCartEvidence';

it('pairs a reopened pickup with the same drop-off as the first one', () => {
  const pairs = listCartEvidence([
    buildStop({ status: 'done' }),
    buildPickupStop({ status: 'done' }),
    buildPickupStop({ id: 'pickup-2', date: '2027-07-18' }),
  ]);

  expect(pairs).toMatchObject([
    { dropoff: { id: 'stop-1' }, pickup: { id: 'pickup-1' } },
    { dropoff: { id: 'stop-1' }, pickup: { id: 'pickup-2' } },
  ]);
});
