import { sum } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';

import { getDistanceBuckets } from '@/src/features/periods/distanceBuckets';
import { getDayRange } from '@/src/features/periods/periodRange';
import { buildWorkout } from '@/tests/support/buildWorkout';

const buildRange = (firstDay, lastDay) => getDayRange(parseISO(firstDay), parseISO(lastDay));

test.each([
  ['2027-01-04', '2027-01-10', 'day', 7, 'Mon'],
  ['2027-01-01', '2027-01-31', 'day', 31, '1'],
  ['2027-01-01', '2027-02-28', 'week', 9, '1 Jan'],
  ['2027-01-01', '2027-12-31', 'month', 12, 'Jan'],
  ['2020-06-01', '2027-01-10', 'year', 8, '2020'],
])('splits %s to %s by %s', (firstDay, lastDay, interval, bucketCount, firstLabel) => {
  const result = getDistanceBuckets([], buildRange(firstDay, lastDay), 1);

  expect(result.interval).toBe(interval);
  expect(result.buckets).toHaveLength(bucketCount);
  expect(result.buckets[0].label).toBe(firstLabel);
});

test('a run at 23:30 on the 25-hour day counts for that day', () => {
  const workout = buildWorkout({ start: new Date('2026-10-25T23:30') });

  const { buckets } = getDistanceBuckets([workout], buildRange('2026-10-25', '2026-10-26'), 1);

  expect(buckets.map(({ distanceM }) => distanceM)).toEqual([5000, 0]);
});

test('ignores a run outside the range', () => {
  const workout = buildWorkout({ start: new Date('2027-01-11T00:00') });

  const { buckets } = getDistanceBuckets([workout], buildRange('2027-01-10', '2027-01-10'), 1);

  expect(buckets[0].distanceM).toBe(0);
});

test('the buckets of any range add up to its total distance', () => {
  const dayOffsets = fc.nat(365);
  const fractions = fc.array(fc.double({ min: 0, max: 1, noNaN: true }));
  const property = fc.property(dayOffsets, dayOffsets, fractions, (offset, length, positions) => {
    const firstDay = addDays(parseISO('2027-01-01'), offset);
    const range = getDayRange(firstDay, addDays(firstDay, length));
    const workouts = positions.map((position) =>
      buildWorkout({ start: new Date(range.from + position * (range.to - 1 - range.from)) }),
    );

    const { buckets } = getDistanceBuckets(workouts, range, 1);

    expect(sum(buckets, ({ distanceM }) => distanceM)).toBe(5000 * workouts.length);
  });

  fc.assert(property, { seed: 1 });
});
