import { resolveTimeZone } from './resolveTimeZone';

it.each([
  ['us/eastern', 'America/New_York'],
  ['America/Indiana/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
])('resolves %s to %s', (name, expected) => {
  expect(resolveTimeZone(name)).toBe(expected);
});

it.each(['EST', 'Etc/GMT+5', 'America/Southport'])(
  'returns null for %s',
  (name) => {
    expect(resolveTimeZone(name)).toBeNull();
  }
);
