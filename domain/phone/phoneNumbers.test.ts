import { formatE164, toE164 } from './phoneNumbers';

it.each([
  '(910) 555-0142',
  '910.555.0142',
  '+1 910 555 0142',
  '1-910-555-0142',
  '\u202d(910)\u00a0555\u20110142\u202c',
  '910\u202f555\t0142',
  'Cell: 910•555•0142',
])('reads %j as the same number', (text) => {
  expect(toE164(text)).toBe('+19105550142');
});

it.each([
  '',
  '555-01',
  'call me',
  '310-0142',
  '1 910 555 014',
  '+910 555 0142',
])('returns null for %j', (text) => {
  expect(toE164(text)).toBeNull();
});

it('reads an international number', () => {
  expect(toE164('+44 (0)20 7946 0958')).toBe('+442079460958');
});

it.each([
  ['+19105550142', '(910) 555-0142'],
  ['+442079460958', '+44 20 7946 0958'],
])('formats %s as %s', (e164, expected) => {
  expect(formatE164(e164)).toBe(expected);
});
