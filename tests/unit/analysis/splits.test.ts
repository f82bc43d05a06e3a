import { range, sum } from 'd3-array';

import { analyzeRun } from '@/src/features/analysis/analyzeRun';

import {
  buildDistanceSamples,
  buildRange,
  buildRecording,
  changeItems,
  closeToEach,
  getSplitDurations,
} from './buildRecording';

const UNEVEN_LEGS = [
  [300, 1000],
  [250, 1000],
  [400, 1000],
];
const PAUSED_LEGS = [
  [450, 1500],
  [300, 0, 'pause'],
  [450, 1500],
];

const getDurations = (recording) => getSplitDurations(analyzeRun(recording, 'km'));

describe('splits', () => {
  test('a 5.00 km run in 25:00 has five splits of 5:00', () => {
    expect(getDurations(buildRecording())).toEqual(closeToEach([300, 300, 300, 300, 300]));
  });

  test('in miles, splits are per mile with a partial last split', () => {
    const { splits } = analyzeRun(buildRecording(), 'mi');
    expect(splits.map(({ distanceM }) => distanceM)).toEqual(
      closeToEach([1609.34, 1609.34, 1609.34, 171.97]),
    );
  });

  test('the pace of a partial split is per whole kilometre', () => {
    const { splits } = analyzeRun(
      buildRecording([
        [300, 1000],
        [100, 400],
      ]),
      'km',
    );
    expect(splits[1]).toMatchObject({ index: 2, paceSecPerKm: expect.closeTo(250) });
  });

  test('a remainder of a few metres joins the last split', () => {
    const { splits } = analyzeRun(buildRecording([[600, 2004]]), 'km');
    expect(splits.map(({ distanceM }) => distanceM)).toEqual([1000, 1004]);
  });

  test('standing at the finish counts in the last split', () => {
    expect(
      getDurations(
        buildRecording([
          [600, 2000],
          [30, 0],
        ]),
      ),
    ).toEqual(closeToEach([300, 330]));
  });
});

describe('calibration', () => {
  test('the route distributes the total when there are no distance samples', () => {
    const recording = { ...buildRecording(UNEVEN_LEGS), distanceSamples: [] };
    expect(getDurations(recording)).toEqual(closeToEach([300, 250, 400]));
  });

  test('distance samples take precedence over the route', () => {
    const { distanceSamples } = buildRecording(UNEVEN_LEGS);
    expect(
      getDurations({ ...buildRecording([[950, 3200]], { distanceM: 3000 }), distanceSamples }),
    ).toEqual(closeToEach([300, 250, 400]));
  });

  test('the route distributes the distance between sparse samples', () => {
    const distanceSamples = buildDistanceSamples([
      [425, 1500],
      [950, 3000],
    ]);
    expect(getDurations({ ...buildRecording(UNEVEN_LEGS), distanceSamples })).toEqual(
      closeToEach([300, 250, 400]),
    );
  });

  test('time distributes the distance between samples when there is no route', () => {
    const distanceSamples = buildDistanceSamples([
      [450, 1500],
      [950, 3000],
    ]);
    expect(getDurations({ ...buildRecording(UNEVEN_LEGS), route: [], distanceSamples })).toEqual(
      closeToEach([300, 316.67, 333.33]),
    );
  });

  test('one sample and no route give no splits', () => {
    const distanceSamples = buildDistanceSamples([
      [0, 0],
      [1500, 5000],
    ]);
    expect(getDurations({ ...buildRecording(), route: [], distanceSamples })).toEqual([]);
  });

  test('a route that ends after five minutes is drawn but gives no splits', () => {
    const recording = buildRecording();
    const route = recording.route.slice(0, 300);
    expect(analyzeRun({ ...recording, route, distanceSamples: [] }, 'km')).toMatchObject({
      splits: [],
      route: { segments: [expect.any(Array)] },
    });
  });

  test.each([2700, 3300])('a treadmill total corrected to %d m scales every split', (distanceM) => {
    const { splits } = analyzeRun(
      { ...buildRecording([[900, 3000]], { distanceM }), route: [] },
      'km',
    );
    const expectedPaces = splits.map(() => 900_000 / distanceM);
    expect(splits.map(({ paceSecPerKm }) => paceSecPerKm)).toEqual(closeToEach(expectedPaces));
  });

  test('a missing total comes from the route', () => {
    const recording = { ...buildRecording(UNEVEN_LEGS, { distanceM: null }), distanceSamples: [] };
    expect(analyzeRun(recording, 'km').workout.distanceM).toBeCloseTo(3000, 0);
  });

  test('a distance counter that restarts continues from its last value', () => {
    const recording = { ...buildRecording(UNEVEN_LEGS), route: [] };
    recording.distanceSamples = changeItems(
      recording.distanceSamples,
      476,
      Infinity,
      ({ cumulativeM }) => ({ cumulativeM: cumulativeM - 1700 }),
    );
    expect(getDurations(recording)).toEqual(closeToEach([300, 250, 400]));
  });

  test('a distance counter that advances in steps of 100 m gives the same splits', () => {
    const recording = { ...buildRecording(UNEVEN_LEGS), route: [] };
    recording.distanceSamples = changeItems(
      recording.distanceSamples,
      0,
      Infinity,
      ({ cumulativeM }) => ({ cumulativeM: 100 * Math.floor(cumulativeM / 100) }),
    );
    expect(getDurations(recording)).toEqual(closeToEach([300, 250, 400]));
  });

  test('a corrupt total of a billion kilometres gives no splits', () => {
    expect(getDurations(buildRecording(UNEVEN_LEGS, { distanceM: 1e12 }))).toEqual([]);
  });
});

describe('gaps in a route without distance samples', () => {
  function getDurationsWithGap(legs, distanceM, fromSec, toSec) {
    const recording = buildRecording(legs, { distanceM });
    const route = recording.route.filter((_, second) => second <= fromSec || second >= toSec);
    return getDurations({ ...recording, route, distanceSamples: [] });
  }

  test('a standstill without positions adds no distance', () => {
    const legs = [
      [150, 495],
      [60, 10],
      [150, 495],
      [300, 1000],
    ];
    expect(getDurationsWithGap(legs, 2000, 150, 210)).toEqual(closeToEach([360, 300]));
  });

  test('a gap that hides a turn has the distance that the total lacks', () => {
    const legs = [
      [450, 1500],
      [150, -500],
    ];
    expect(getDurationsWithGap(legs, 2000, 360, 531)).toEqual(closeToEach([300, 300]));
  });
});

describe('pauses', () => {
  const expectedDurations = closeToEach([300, 300, 300]);

  test('no split includes paused time', () => {
    expect(getDurations(buildRecording(PAUSED_LEGS))).toEqual(expectedDurations);
  });

  test('movement during a pause adds no distance', () => {
    const recording = { ...buildRecording(PAUSED_LEGS), distanceSamples: [] };
    recording.route = changeItems(recording.route, 451, Infinity, () => ({ lon: -0.095 }));
    expect(getDurations(recording)).toEqual(expectedDurations);
  });

  test('overlapping and unsorted pauses count once', () => {
    const pauses = [buildRange(600, 750), buildRange(450, 700), buildRange(500, 510)];
    expect(getDurations({ ...buildRecording(PAUSED_LEGS), pauses })).toEqual(expectedDurations);
  });

  test('the rounding of many pauses does not turn a standstill into a pause', () => {
    const legs = range(10).flatMap(() => [
      [30, 0, 'pause'],
      [88, 300],
    ]);
    const recording = buildRecording([...legs, [20, 0]], { durationSec: 891 });
    expect(getDurations(recording)).toEqual(closeToEach([290.4, 290.4, 310.2]));
  });

  test('a run can end while paused', () => {
    const recording = buildRecording([
      [900, 3000],
      [600, 0, 'pause'],
    ]);
    expect(getDurations({ ...recording, pauses: [buildRange(900, Infinity)] })).toEqual(
      expectedDurations,
    );
  });

  test('a pause without its resume event ends when the runner moves again', () => {
    const pauses = [buildRange(450, Infinity)];
    expect(getDurations({ ...buildRecording(PAUSED_LEGS), pauses })).toEqual(expectedDurations);
  });

  test.each(['route', 'distanceSamples'])(
    'a pause that is not stored is found without %s',
    (key) => {
      expect(getDurations({ ...buildRecording(PAUSED_LEGS), pauses: [], [key]: [] })).toEqual(
        expectedDurations,
      );
    },
  );

  test.each([600, 880, 1000, 1200, 1500])(
    'splits add up to a stored duration of %d s',
    (durationSec) => {
      expect(sum(getDurations(buildRecording(PAUSED_LEGS, { durationSec })))).toBeCloseTo(
        durationSec,
      );
    },
  );

  test('a missing duration is the unpaused time', () => {
    expect(
      analyzeRun(buildRecording(PAUSED_LEGS, { durationSec: 0 }), 'km').workout.durationSec,
    ).toBe(900);
  });
});
