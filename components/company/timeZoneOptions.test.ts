import { resolveTimeZone } from '@/domain/time/resolveTimeZone';

import { listTimeZoneOptions } from './timeZoneOptions';

function listTimeZones(searchText, selectedTimeZone = 'America/New_York') {
  return listTimeZoneOptions(selectedTimeZone, searchText).map(
    (option) => option.timeZone
  );
}

it('lists only canonical IANA names', () => {
  const timeZones = listTimeZones('');

  expect(timeZones.map(resolveTimeZone)).toEqual(timeZones);
});

it('includes a selected zone that is not in the list', () => {
  expect(listTimeZones('', 'Europe/Lisbon')).toContain('Europe/Lisbon');
});

it.each([
  ['florida', ['America/New_York', 'America/Chicago']],
  ['Carolina', ['America/New_York']],
  ['los angeles', ['America/Los_Angeles']],
  [' CANCUN ', ['America/Cancun']],
  ['australia/sydney', ['Australia/Sydney']],
  ['America/Costa Rica ', ['America/Costa_Rica']],
  ['Eastern Standard Time', ['America/New_York']],
  ['PST', ['America/Los_Angeles']],
  ['Mars/Olympus', []],
])('finds the zones for %j', (searchText, expectedTimeZones) => {
  expect(listTimeZones(searchText)).toEqual(expectedTimeZones);
});
