import { getRunFacts } from '@/src/features/workouts/runFacts';
import {
  formatElevationChange,
  getDynamicsMetrics,
  getHeadlineMetrics,
} from '@/src/features/workouts/runMetrics';
import { joinQuantity } from '@/src/utils/formatMetrics';
import { buildWorkout } from '@/tests/support/buildWorkout';

const DYNAMICS = {
  avgCadenceSpm: 171.6,
  avgStrideLengthM: 1.19,
  avgPowerW: null,
  avgGroundContactMs: 242,
  avgVerticalOscillationCm: 8.6,
};

const formatMetrics = (metrics) => metrics.map(({ quantity }) => joinQuantity(quantity));

it.each([
  ['km', ['5.00 km', '25:00', '5:00 /km', '150 bpm', '100 m', '320 kcal']],
  ['mi', ['3.11 mi', '25:00', '8:03 /mi', '150 bpm', '328 ft', '320 kcal']],
])('formats the headline metrics in %s', (unit, expected) => {
  expect(formatMetrics(getHeadlineMetrics(buildWorkout({ elevationGainM: 100 }), unit))).toEqual(
    expected,
  );
});

it.each([null, 0])('omits distance, pace, heart rate and calories that are %s', (value) => {
  const workout = buildWorkout({ distanceM: value, avgHeartRate: value, energyKcal: value });

  expect(formatMetrics(getHeadlineMetrics(workout, 'km'))).toEqual(['25:00']);
});

it.each([
  ['km', ['172 spm', '1.19 m', '242 ms', '8.6 cm']],
  ['mi', ['172 spm', '3.90 ft', '242 ms', '3.4 in']],
])('formats the recorded dynamics in %s', (unit, expected) => {
  expect(formatMetrics(getDynamicsMetrics(DYNAMICS, unit))).toEqual(expected);
});

it.each([
  [12.4, '+12'],
  [-3, '−3'],
  [0.3, '0'],
  [-0.3, '0'],
])('formats an elevation change of %d m as %s', (deltaM, expected) => {
  expect(formatElevationChange(deltaM, 'km').value).toBe(expected);
});

it('lists the date, the clock times and the source of a plain run', () => {
  expect(getRunFacts(buildWorkout(), [], false).map(({ value }) => value)).toEqual([
    'Sunday 10 January 2027',
    '7:00 AM',
    '7:25 AM',
    'Watch',
  ]);
});

it('adds the elapsed time of a paused run', () => {
  const workout = buildWorkout({ end: new Date('2027-01-10T07:31:00+01:00') });

  expect(getRunFacts(workout, [], true)).toContainEqual({
    label: 'Time with pauses',
    value: '31:00',
  });
});

it('names the day of a finish after midnight', () => {
  const workout = buildWorkout({ start: new Date('2027-01-10T23:50:00+01:00') });

  expect(getRunFacts(workout, [], true)).toContainEqual({
    label: 'Finish',
    value: expect.stringMatching(/^Mon 11 Jan.*, 00:15$/),
  });
});
