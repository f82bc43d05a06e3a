import { getCadenceSpm, sumIncrements, toDistanceSamples } from '@/src/services/health/increments';
import { getRange } from '@/tests/support/healthRunTimes';

const RUN = { ...getRange(0, 25), pauses: [], durationSec: 1500 };

const buildIncrements = (rows) =>
  rows.map(([from, to, value]) => ({ ...getRange(from, to), value }));

test.each([
  [
    'a repeated record counts once',
    [
      [0, 25, 5000],
      [0, 25, 5000],
    ],
    5000,
  ],
  [
    'a total beside its laps counts once',
    [
      [0, 25, 5000],
      [0, 10, 2000],
      [10, 25, 3000],
    ],
    5000,
  ],
  [
    'a total wins over incomplete laps',
    [
      [0, 25, 5000],
      [0, 10, 2000],
      [10, 20, 2000],
    ],
    5000,
  ],
  [
    'a lap that fills most of the run is not its total',
    [
      [0, 24, 4800],
      [24, 25, 200],
    ],
    5000,
  ],
  ['a record that is seconds longer than the run counts in full', [[-0.1, 25.1, 5000]], 5000],
  [
    'a short record across the start is prorated',
    [
      [-1, 1, 100],
      [1, 25, 4950],
    ],
    5000,
  ],
  ['a daily total is ignored', [[-420, 1020, 9000]], null],
  [
    'invalid values are ignored',
    [
      [0, 5, NaN],
      [5, 10, -3],
      [10, 25, 3000],
    ],
    3000,
  ],
])('%s', (_, rows, expected) => {
  expect(sumIncrements(buildIncrements(rows), RUN)).toBe(expected);
});

test('distance samples follow the laps, not the total beside them', () => {
  const increments = buildIncrements([
    [10, 25, 3000],
    [0, 25, 5000],
    [0, 10, 2000],
  ]);
  expect(toDistanceSamples(increments, RUN).map(({ cumulativeM }) => cumulativeM)).toEqual([
    2000, 5000,
  ]);
});

test('steps during a pause do not raise the cadence', () => {
  const run = { ...RUN, pauses: [getRange(10, 15)], durationSec: 1200 };
  const steps = buildIncrements([
    [0, 10, 1700],
    [11, 14, 300],
    [15, 25, 1700],
  ]);
  expect(getCadenceSpm(steps, run)).toBe(170);
});

test('steps of a small part of the run give no cadence', () => {
  expect(getCadenceSpm(buildIncrements([[0, 2, 340]]), RUN)).toBeNull();
});
