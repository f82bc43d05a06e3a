import { analyzeRun } from '@/src/features/analysis/analyzeRun';

import { buildRecording } from './buildRecording';

const getEfforts = (legs) => analyzeRun(buildRecording(legs), 'km').fastestEfforts;

test('only the distances that the run covers are listed', () => {
  expect(getEfforts([[1500, 5000]]).map(({ name }) => name)).toEqual(['1 km', '1 mile', '5 km']);
});

test('a marathon has all six efforts', () => {
  expect(getEfforts([[12_600, 42_195]]).map(({ durationSec }) => Math.round(durationSec))).toEqual([
    299, 481, 1493, 2986, 6300, 12_600,
  ]);
});

test('the fastest kilometre can lie across two splits', () => {
  expect(
    getEfforts([
      [133, 400],
      [241, 1000],
      [200, 600],
    ])[0].durationSec,
  ).toBeCloseTo(241, 0);
});

test('a rest before an effort is not part of it', () => {
  expect(
    getEfforts([
      [100, 250],
      [62, 0],
      [241, 1000],
      [60, 0],
    ])[0].durationSec,
  ).toBeCloseTo(241, 0);
});

test.each([
  [1, 300],
  [30, 270],
])('a glitch of %d s and %d m does not win', (durationSec, distanceM) => {
  const efforts = getEfforts([
    [600, 2000],
    [durationSec, distanceM],
    [600, 2000],
    [270, 1000],
  ]);
  expect(efforts[0].durationSec).toBeCloseTo(270, 0);
});

test('a lagging position that catches up does not slow the effort', () => {
  const efforts = getEfforts([
    [400, 1000],
    [120, 480],
    [10, 5],
    [5, 45],
    [120, 470],
    [400, 1000],
  ]);
  expect(efforts[0].durationSec).toBeCloseTo(255, 0);
});
