import { describeChart, findNearestIndex, getReadout } from '@/src/features/charts/chartReadout';
import { getRunCharts } from '@/src/features/charts/runCharts';
import { buildWorkout } from '@/tests/support/buildWorkout';

const buildSeries = (axis, step, values) => ({
  axis,
  points: values.map((y, index) => ({ x: index * step, y })),
});

const ANALYSIS = {
  workout: buildWorkout({ elevationGainM: 30.48 }),
  unit: 'km',
  maxHeartRate: 171,
  elevationLossM: null,
  paceSeries: buildSeries('distance', 2500, [310, 280, 305]),
  heartRateSeries: buildSeries('time', 750, [120, 171, 160]),
  elevationSeries: buildSeries('distance', 2500, [10, 40, 35]),
};

const [PACE_CHART, HEART_RATE_CHART] = getRunCharts(ANALYSIS);

it('summarises each chart with the totals that exist, in the unit of the analysis', () => {
  expect(getRunCharts({ ...ANALYSIS, unit: 'mi' }).map(({ summary }) => summary)).toEqual([
    'avg 8:03 · best 7:31 /mi',
    'avg 150 · max 171 bpm',
    'gain 100 ft',
  ]);
});

it('omits a chart that has no line to draw', () => {
  const analysis = { ...ANALYSIS, paceSeries: null, heartRateSeries: buildSeries('time', 1, [99]) };

  expect(getRunCharts(analysis).map(({ kind }) => kind)).toEqual(['elevation']);
});

it.each([
  [-50, 0],
  [1300, 1],
  [9999, 2],
])('finds the point nearest to x=%d', (x, expectedIndex) => {
  expect(findNearestIndex(ANALYSIS.paceSeries.points, x)).toBe(expectedIndex);
});

it('reads out the time on a chart over time', () => {
  expect(getReadout(HEART_RATE_CHART, 1, 'km')).toEqual({
    quantity: { value: '171', unit: 'bpm' },
    progress: '12:30',
  });
});

it('describes a chart for a screen reader', () => {
  expect(describeChart(PACE_CHART, 'km')).toBe(
    'Pace chart over 5.00 km. Starts at 5:10 /km and ends at 5:05 /km. Ranges from 4:40 /km to 5:10 /km.',
  );
});
