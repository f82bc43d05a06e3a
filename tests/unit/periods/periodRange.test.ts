import {
  countDays,
  getCalendarRange,
  getDayRange,
  isInRange,
} from '@/src/features/periods/periodRange';

const HOUR_MS = 3_600_000;

const buildRange = (from, to) => ({ from: Date.parse(from), to: Date.parse(to) });

test.each([
  ['week', '2027-01-04T00:00', '2027-01-11T00:00'],
  ['month', '2027-01-01T00:00', '2027-02-01T00:00'],
  ['year', '2027-01-01T00:00', '2028-01-01T00:00'],
])('a %s runs from local midnight to local midnight', (kind, from, to) => {
  expect(getCalendarRange(kind, new Date('2027-01-10T23:59'), 1)).toEqual(buildRange(from, to));
});

test('a week starts on the weekday of the locale', () => {
  expect(getCalendarRange('week', new Date('2027-01-10T12:00'), 0)).toEqual(
    buildRange('2027-01-10T00:00', '2027-01-17T00:00'),
  );
});

test.each([
  ['starts', '2027-03-28T12:00', 167],
  ['ends', '2027-10-31T12:00', 169],
])('the week in which daylight saving time %s has 7 days', (_change, date, hourCount) => {
  const range = getCalendarRange('week', new Date(date), 1);

  expect(range.to - range.from).toBe(hourCount * HOUR_MS);
  expect(countDays(range)).toBe(7);
});

test('a day range includes its last day', () => {
  expect(countDays(getDayRange(new Date('2028-01-01T09:00'), new Date('2028-12-31T08:00')))).toBe(
    366,
  );
});

test('a range includes its start and excludes its end', () => {
  const range = buildRange('2027-01-01T00:00', '2027-02-01T00:00');

  expect(isInRange(range.from, range)).toBe(true);
  expect(isInRange(range.to, range)).toBe(false);
});
