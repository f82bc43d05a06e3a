import {
  formatCount,
  formatDistance,
  formatDuration,
  formatElevation,
  formatEnergy,
  formatPace,
  joinQuantity,
} from '@/src/utils/formatMetrics';
import { getPaceSecPerKm } from '@/src/utils/units';

test.each([
  [299.6, 'km', '5:00 /km'],
  [299.4, 'km', '4:59 /km'],
  [300, 'mi', '8:03 /mi'],
  [3900, 'km', '65:00 /km'],
])('formats a pace of %d s/km in %s as %s', (paceSecPerKm, unit, expected) => {
  expect(joinQuantity(formatPace(paceSecPerKm, unit))).toBe(expected);
});

test.each([
  [0, '0:00'],
  [59.6, '1:00'],
  [3599.6, '1:00:00'],
  [3665, '1:01:05'],
  [100_799, '27:59:59'],
])('formats a duration of %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [5000, 'km', '5.00 km'],
  [160_934, 'mi', '100.00 mi'],
  [1_234_567, 'km', '1,234.57 km'],
])('formats %d m in %s as %s', (distanceM, unit, expected) => {
  expect(joinQuantity(formatDistance(distanceM, unit))).toBe(expected);
});

test('miles bring feet', () => {
  expect(joinQuantity(formatElevation(1000, 'mi'))).toBe('3,281 ft');
});

test('an elevation that rounds to zero has no sign', () => {
  expect(formatElevation(-0.2, 'km').value).toBe('0');
});

test('energy is a whole number with a thousands separator', () => {
  expect(joinQuantity(formatEnergy(1107.6))).toBe('1,108 kcal');
});

test.each([
  [0, '0 runs'],
  [1, '1 run'],
  [4000, '4,000 runs'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'run')).toBe(expected);
});

test.each([
  [1500, null],
  [1500, 0],
  [0, 5000],
])('durationSec=%d with distanceM=%s has no pace', (durationSec, distanceM) => {
  expect(getPaceSecPerKm(durationSec, distanceM)).toBeNull();
});
