import { extent } from 'd3-array';

import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { MAX_SERIES_POINT_COUNT } from '@/src/features/analysis/series';

import { buildRecording, changeItems, closeToEach } from './buildRecording';

const getRange = ({ points }) => extent(points, ({ y }) => y);

test.each(['paceSeries', 'heartRateSeries', 'elevationSeries'])(
  '%s is bounded on a long run',
  (key) => {
    const series = analyzeRun(buildRecording([[20_000, 60_000]]), 'km')[key];
    expect(series.points.length).toBeLessThanOrEqual(MAX_SERIES_POINT_COUNT);
  },
);

test('a peak and a trough of one second survive downsampling', () => {
  const recording = buildRecording([[20_000, 60_000]]);
  recording.heartRate[7777].bpm = 165;
  recording.heartRate[7790].bpm = 137;
  expect(getRange(analyzeRun(recording, 'km').heartRateSeries)).toEqual([137, 165]);
});

test('the pace shows a change of speed', () => {
  const { paceSeries } = analyzeRun(
    buildRecording([
      [360, 1000],
      [240, 1000],
    ]),
    'km',
  );
  expect(getRange(paceSeries)).toEqual(closeToEach([240, 360]));
});

test('a standstill does not show in the pace', () => {
  const { paceSeries } = analyzeRun(
    buildRecording([
      [300, 1000],
      [120, 0],
      [300, 1000],
    ]),
    'km',
  );
  expect(getRange(paceSeries)).toEqual(closeToEach([300, 300]));
});

test('jitter in the distance changes the pace by a few seconds at most', () => {
  const recording = buildRecording();
  recording.distanceSamples = changeItems(
    recording.distanceSamples,
    1,
    1499,
    ({ cumulativeM }, second) => ({ cumulativeM: cumulativeM + (second % 2) }),
  );
  const [fastest, slowest] = getRange(analyzeRun(recording, 'km').paceSeries);
  expect(slowest - fastest).toBeLessThan(8);
});

test('heart rate is charted against distance', () => {
  const { axis, points } = analyzeRun(buildRecording(), 'km').heartRateSeries;
  expect([axis, points.at(-1).x]).toEqual(['distance', expect.closeTo(5000)]);
});

test('heart rate is charted against time when the distance is not distributed', () => {
  const { axis, points } = analyzeRun(
    { ...buildRecording(), route: [], distanceSamples: [] },
    'km',
  ).heartRateSeries;
  expect([axis, points.at(-1).x]).toEqual(['time', 1500]);
});
