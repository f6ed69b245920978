import { groupByTown } from './groupByTown';

it('names a group by its capitalized spelling', () => {
  const towns = ['st james', 'St. James'];

  expect(groupByTown(towns, String)).toEqual([
    { town: 'St. James', items: towns },
  ]);
});

it('sorts the groups alphabetically, ignoring case', () => {
  const groups = groupByTown(['Southport', 'oak island'], String);

  expect(groups.map(({ town }) => town)).toEqual(['oak island', 'Southport']);
});
