import { formatClockTime, formatIsoDate, formatShortDate } from '@/src/utils/formatDates';

afterEach(() => jest.useRealTimers());

test.each([
  ['2027-06-01T12:00', 'Sun 10 Jan'],
  ['2028-01-01T00:00', 'Sun 10 Jan 2027'],
])('on %s, a short date reads "%s"', (now, expected) => {
  jest.useFakeTimers({ now: new Date(now) });

  expect(formatShortDate(new Date('2027-01-10T07:00'))).toBe(expected);
});

test('an ISO date is the local day, not the UTC day', () => {
  expect(formatIsoDate(new Date('2027-01-09T23:30Z'))).toBe('2027-01-10');
});

test.each([
  [true, '00:05'],
  [false, '12:05 AM'],
])('with uses24HourClock=%s, five past midnight is %s', (uses24HourClock, expected) => {
  expect(formatClockTime(new Date('2027-01-10T00:05'), uses24HourClock)).toBe(expected);
});
