import { execFileSync } from 'node:child_process';

// Jest's sandbox cannot change the process time zone, so a child process does.
const SCRIPT = `
  const { toCalendarDate, toLocalDate } = require('./calendarDates.ts');
  const { toLocalTime, toTimeOfDay } = require('./timeWindows.ts');
  const results = Intl.supportedValuesOf('timeZone').map((timeZone) => {
    process.env.TZ = timeZone;
    // The module creates its formatters when it loads.
    delete require.cache[require.resolve('./formatDates.ts')];
    const { formatCalendarDate } = require('./formatDates.ts');
    const pickedDate = new Date(2027, 6, 17, 23);
    return {
      offsetMinutes: pickedDate.getTimezoneOffset(),
      savedDate: toCalendarDate(pickedDate),
      displayedDay: toLocalDate('2027-07-17').getDate(),
      dateText: formatCalendarDate('2027-07-17', 'long'),
      savedTime: toTimeOfDay(toLocalTime('02:30')),
    };
  });
  console.log(JSON.stringify(results));
`;
const results = JSON.parse(
  execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
    cwd: __dirname,
    encoding: 'utf8',
  })
);

function listDistinctValues(field) {
  return [...new Set(results.map((result) => result[field]))];
}

it('saves a date picked at 11 PM as that date in every time zone', () => {
  expect(listDistinctValues('offsetMinutes').length).toBeGreaterThan(24);
  expect(listDistinctValues('savedDate')).toEqual(['2027-07-17']);
});

it('opens the picker on the stored date in every time zone', () => {
  expect(listDistinctValues('displayedDay')).toEqual([17]);
});

it('formats the stored date in every time zone', () => {
  expect(listDistinctValues('dateText')).toEqual(['Saturday, July 17']);
});

it('keeps a time of day in every time zone', () => {
  expect(listDistinctValues('savedTime')).toEqual(['02:30']);
});
