import { getCompanyDateTime, toInstant } from './companyTime';

const CASES = [
  ['America/New_York', '2027-07-10', '23:30', '2027-07-11T03:30:00.000Z'],
  ['America/New_York', '2027-07-10', '00:00', '2027-07-10T04:00:00.000Z'],
  ['America/New_York', '2027-03-14', '01:30', '2027-03-14T06:30:00.000Z'],
  ['America/New_York', '2027-03-14', '03:30', '2027-03-14T07:30:00.000Z'],
  ['Asia/Kolkata', '2027-01-01', '00:15', '2026-12-31T18:45:00.000Z'],
];

it.each(CASES)('reads %s as %s %s', (timeZone, date, time, instant) => {
  expect(getCompanyDateTime(instant, timeZone)).toEqual({ date, time });
});

it.each(CASES)(
  'converts %s %s %s to its instant',
  (timeZone, date, time, instant) => {
    expect(toInstant(date, time, timeZone)).toBe(instant);
  }
);

describe('with an engine that formats midnight as hour 24', () => {
  // Formatters are cached by time zone, so this one is absent from CASES.
  const timeZone = 'America/Chicago';
  const { DateTimeFormat } = Intl;

  beforeEach(() => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) =>
          new DateTimeFormat(locale, { ...options, hourCycle: 'h24' })
      );
  });

  afterEach(() => jest.restoreAllMocks());

  it('reads the first hour of a day as 00', () => {
    expect(getCompanyDateTime('2027-07-10T05:30:00.000Z', timeZone)).toEqual({
      date: '2027-07-10',
      time: '00:30',
    });
  });

  it('converts the start of a day to its instant', () => {
    expect(toInstant('2027-07-10', '00:00', timeZone)).toBe(
      '2027-07-10T05:00:00.000Z'
    );
  });
});
