import { range } from 'd3-array';
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { getDuplicateSourceNames, removeDuplicates } from '@/src/features/workouts/duplicates';
import { buildWorkout } from '@/tests/support/buildWorkout';

const BASE_TIME = new Date('2027-01-10T07:00');

/** The source is named after `id`. */
const buildRun = (id, startMinute, minuteCount, overrides = {}) =>
  buildWorkout({
    id,
    sourceName: id,
    start: addMinutes(BASE_TIME, startMinute),
    durationSec: minuteCount * 60,
    ...overrides,
  });

const getKeptIds = (...workouts) => removeDuplicates(workouts).map(({ id }) => id);

test('an overlap of 80 % of the longer run is one run', () => {
  expect(getKeptIds(buildRun('a', 0, 100), buildRun('b', 20, 80))).toEqual(['a']);
});

test('an overlap of 79 % is two runs, newest first', () => {
  expect(getKeptIds(buildRun('a', 0, 100), buildRun('b', 21, 79))).toEqual(['b', 'a']);
});

test('a short run inside a long one is a run of its own', () => {
  expect(getKeptIds(buildRun('a', 0, 100), buildRun('b', 5, 10))).toHaveLength(2);
});

test('runs from the same source are never merged', () => {
  const second = buildRun('b', 0, 30, { sourceName: 'a' });

  expect(getKeptIds(buildRun('a', 0, 30), second)).toHaveLength(2);
});

test('a route outranks heart rate', () => {
  const withRoute = buildRun('b', 0, 30, { hasRoute: true, avgHeartRate: null });

  expect(getKeptIds(buildRun('a', 0, 30), withRoute)).toEqual(['b']);
});

test('heart rate decides between copies without a route', () => {
  const withoutHeartRate = buildRun('a', 0, 30, { avgHeartRate: null });

  expect(getKeptIds(withoutHeartRate, buildRun('b', 0, 30))).toEqual(['b']);
});

test('three copies are one run', () => {
  const copies = [buildRun('c', 0, 30), buildRun('a', 1, 30), buildRun('b', 2, 30)];

  expect(getKeptIds(...copies)).toEqual(['a']);
});

test('no kept run has a kept duplicate, whatever the input order', () => {
  const plans = fc.array(fc.tuple(fc.nat(60), fc.integer({ min: 20, max: 60 })), { maxLength: 12 });
  const property = fc.property(plans, (runPlans) => {
    const workouts = runPlans.map((plan, index) => buildRun(`run-${index}`, ...plan));
    const kept = removeDuplicates(workouts);

    expect(kept.flatMap((workout) => getDuplicateSourceNames(workout, kept))).toEqual([]);
    expect(new Set(removeDuplicates([...workouts].reverse()))).toEqual(new Set(kept));
  });

  fc.assert(property, { seed: 1 });
});

test('the work for 4,000 runs is linear in their count', () => {
  const workouts = range(4000).map((index) => buildRun(`run-${index}`, index * 120, 60));
  let endReadCount = 0;
  for (const workout of workouts) {
    const { end } = workout;
    Object.defineProperty(workout, 'end', {
      get() {
        endReadCount += 1;
        return end;
      },
    });
  }

  removeDuplicates(workouts);

  expect(endReadCount).toBeLessThan(10 * workouts.length);
});

test('names each other source of a run once', () => {
  const run = buildRun('Watch', 0, 30);
  const candidates = [
    run,
    buildRun('Strava', 0, 30),
    buildRun('Strava', 1, 30),
    buildRun('Gym', 90, 30),
  ];

  expect(getDuplicateSourceNames(run, candidates)).toEqual(['Strava']);
});
