import { TEST_LOGINS } from '@/dev/logins';
import { SAMPLE_USER_IDS } from '@/lib/demo/sample/sampleIds';

import { buildSeedCompany } from './buildSeedCompany';

const { users, stops, bookings } = buildSeedCompany(
  new Date('2027-07-10T13:41:00Z')
);

it('has a user for each test login', () => {
  expect(users.map(({ email }) => email).sort()).toEqual(
    TEST_LOGINS.map(({ email }) => email).sort()
  );
});

it('does not reuse the id of the demo driver', () => {
  expect(users.map(({ id }) => id)).not.toContain(SAMPLE_USER_IDS.driver);
});

it('keeps the references from stops to bookings', () => {
  expect(bookings.map(({ id }) => id)).toEqual(
    expect.arrayContaining(stops.map(({ booking_id }) => booking_id))
  );
});
