import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { isIntervalWorkout } from '@/src/features/analysis/stages';

import { buildRange, buildRecording, toTimestamp } from './buildRecording';

const WARMUP = [600, 1700];
const WORK = [180, 800];
const RECOVERY = [120, 250];
const COOLDOWN = [500, 1400];

/** Builds a run with one stage per leg. */
function buildStagedRecording(legs, kinds = []) {
  let endSec = 0;
  const stages = legs.map(([durationSec], index) => ({
    ...buildRange(endSec, (endSec += durationSec)),
    kind: kinds[index] ?? null,
  }));
  return { ...buildRecording(legs), stages };
}

const getStages = (legs, kinds) => analyzeRun(buildStagedRecording(legs, kinds), 'km').stages;
const getKinds = (legs, kinds) =>
  getStages(legs, kinds)
    .map(({ kind }) => kind)
    .join(' ');

describe('stage metrics', () => {
  test('a stage has its duration, distance, pace and heart rate', () => {
    expect(getStages([WARMUP, WORK, COOLDOWN])[1]).toEqual({
      index: 2,
      kind: 'work',
      start: new Date(toTimestamp(600)),
      durationSec: expect.closeTo(180),
      distanceM: expect.closeTo(800),
      paceSecPerKm: expect.closeTo(225),
      avgHeartRate: expect.closeTo(150),
    });
  });

  test('a standing rest has no pace', () => {
    expect(getStages([WARMUP, WORK, [60, 3], WORK, COOLDOWN])[2].paceSecPerKm).toBeNull();
  });

  test('an accidental lap press is listed without a pace', () => {
    expect(getStages([WARMUP, WORK, [1, 5], COOLDOWN])[2]).toMatchObject({
      durationSec: expect.closeTo(1),
      paceSecPerKm: null,
    });
  });

  test('a stage excludes paused time', () => {
    const recording = buildRecording([WARMUP, [90, 400], [60, 0, 'pause'], [90, 400], COOLDOWN]);
    recording.stages = [buildRange(0, 600), buildRange(600, 840), buildRange(840, 1340)].map(
      (range) => ({ ...range, kind: null }),
    );
    expect(analyzeRun(recording, 'km').stages[1].durationSec).toBeCloseTo(180);
  });

  test('unsorted and repeated stages give the same result', () => {
    const recording = buildStagedRecording([WARMUP, WORK, RECOVERY, WORK, COOLDOWN]);
    const stages = [...recording.stages, ...recording.stages].reverse();
    expect(analyzeRun({ ...recording, stages }, 'km').stages).toEqual(
      analyzeRun(recording, 'km').stages,
    );
  });
});

describe('stage kinds', () => {
  test('stored kinds take precedence over pace', () => {
    expect(getKinds([WARMUP, WORK, RECOVERY], ['work', 'recovery', 'work'])).toBe(
      'work recovery work',
    );
  });

  test('work and recovery follow from pace', () => {
    expect(getKinds([WARMUP, WORK, RECOVERY, WORK, RECOVERY, COOLDOWN])).toBe(
      'warmup work recovery work recovery cooldown',
    );
  });

  test('slow stages before the first work stage are warm-up', () => {
    expect(getKinds([WARMUP, [300, 900], [60, 10], WORK, RECOVERY, WORK, COOLDOWN])).toBe(
      'warmup warmup warmup work recovery work cooldown',
    );
  });

  test('a cool-down can have several laps', () => {
    expect(getKinds([WARMUP, WORK, RECOVERY, WORK, RECOVERY, COOLDOWN, [100, 270]])).toBe(
      'warmup work recovery work recovery cooldown cooldown',
    );
  });

  test('a repetition that an automatic lap divides is work in both parts', () => {
    expect(getKinds([WARMUP, [230, 1000], [120, 500], RECOVERY, WORK, COOLDOWN])).toBe(
      'warmup work work recovery work cooldown',
    );
  });

  test('a tempo stage is work although the sprints are much faster', () => {
    const sprint = [30, 180];
    expect(getKinds([WARMUP, sprint, RECOVERY, sprint, RECOVERY, [600, 2300], COOLDOWN])).toBe(
      'warmup work recovery work recovery work cooldown',
    );
  });

  test('an accidental lap press does not make a recovery work', () => {
    expect(getKinds([WARMUP, WORK, [2, 1], RECOVERY, [2, 1], WORK, COOLDOWN])).toBe(
      'warmup work recovery recovery recovery work cooldown',
    );
  });

  test('kinds alternate when there is no distance', () => {
    const recording = {
      ...buildStagedRecording([WARMUP, WORK, RECOVERY, WORK, COOLDOWN]),
      route: [],
      distanceSamples: [],
    };
    expect(
      analyzeRun(recording, 'km')
        .stages.map(({ kind }) => kind)
        .join(' '),
    ).toBe('warmup work recovery work cooldown');
  });
});

describe('runs that are not intervals', () => {
  test.each([
    ['one stage', [WARMUP]],
    [
      'automatic kilometres',
      [
        [300, 1000],
        [280, 1000],
        [310, 1000],
        [90, 300],
      ],
    ],
    [
      'one automatic mile',
      [
        [480, 1609],
        [200, 700],
      ],
    ],
    [
      'laps of a track',
      [
        [100, 400],
        [95, 402],
        [104, 397],
        [10, 40],
      ],
    ],
    [
      'automatic kilometres with one manual lap press',
      [
        [300, 1000],
        [300, 1000],
        [120, 400],
        [300, 1000],
        [300, 1000],
        [90, 300],
      ],
    ],
    ['run, pause, run', [WARMUP, [300, 0, 'pause'], COOLDOWN]],
  ])('%s', (_name, legs) => {
    expect(getStages(legs)).toEqual([]);
  });

  test('laps that all have the same stored kind and distance', () => {
    expect(
      getStages(
        [
          [300, 1000],
          [280, 1000],
          [90, 300],
        ],
        ['work', 'work', 'work'],
      ),
    ).toEqual([]);
  });

  test('overlapping kilometre and mile segments', () => {
    const segments = [
      buildRange(0, 451),
      buildRange(0, 765),
      buildRange(451, 960),
      buildRange(765, 1656),
    ];
    expect(isIntervalWorkout(segments.map((range) => ({ ...range, kind: null })))).toBe(false);
  });
});
