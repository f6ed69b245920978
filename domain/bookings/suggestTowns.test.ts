import { buildBooking } from '@/test/builders';

import { suggestTowns } from './suggestTowns';

const bookings = ['oak island', 'St. James', 'Oak Island'].map((town, index) =>
  buildBooking({ town, created_at: `2027-06-0${index + 1}T12:00:00.000Z` })
);

it.each([
  ['', ['Oak Island', 'St. James']],
  ['jam', ['St. James']],
  ['Oak Island', []],
])('completes %p with %j', (text, expected) => {
  expect(suggestTowns(bookings, text)).toEqual(expected);
});

it('keeps the capitalized spelling after a newer lowercase one', () => {
  const newest = buildBooking({
    town: 'st james',
    created_at: '2027-07-01T12:00:00.000Z',
  });

  expect(suggestTowns([...bookings, newest], 'jam')).toEqual(['St. James']);
});
