import { groupByKeys } from './groupByKeys';

it('lists an item under each of its keys, in input order', () => {
  const groups = groupByKeys(['ab', '', 'b'], (text) => [...text]);

  expect(Object.fromEntries(groups)).toEqual({ a: ['ab'], b: ['ab', 'b'] });
});
