import { extent, max, shuffler, sum } from 'd3-array';
import { randomLcg } from 'd3-random';
import fc from 'fast-check';

import { createSampleRun } from '@/dev/samples/sampleRun';
import { analyzeRun } from '@/src/features/analysis/analyzeRun';

import { changeItems, getSplitDurations, METERS_PER_DEGREE } from './buildRecording';

const PARAMETERS = { seed: 20270110, numRuns: 30 };

const recording = createSampleRun({
  id: 'run',
  start: new Date('2027-01-10T07:00:00Z'),
  distanceM: 4300,
  durationSec: 1400,
  terrain: 'trail',
}).getRecording();
// Without distance samples, every error in the route would reach the splits.
const routeOnly = { ...recording, distanceSamples: [] };
const samplesOnly = { ...recording, route: [] };

const anyIndex = fc.integer({ min: 0, max: 1400 });
const anySeed = fc.integer({ min: 1 });
const anyBursts = fc.array(fc.record({ first: anyIndex, count: fc.integer({ min: 1, max: 15 }) }), {
  minLength: 1,
  maxLength: 5,
});

const changeBursts = (items, bursts, getChanges) =>
  items.map((item, index) =>
    bursts.some(({ first, count }) => index >= first && index < first + count)
      ? { ...item, ...getChanges(item) }
      : item,
  );

function getBoundsM({ route }) {
  const vertices = route.segments.flat();
  return [...extent(vertices, ({ lat }) => lat), ...extent(vertices, ({ lon }) => lon)].map(
    (degrees) => degrees * METERS_PER_DEGREE,
  );
}

const getGainM = ({ workout }) => [workout.elevationGainM];

/** Returns the largest difference between the values that `select` takes from both analyses. */
function getError(select, clean, changes) {
  const expected = select(analyzeRun(clean, 'km'));
  const actual = select(analyzeRun({ ...clean, ...changes }, 'km'));
  return actual.length === expected.length
    ? max(actual, (value, index) => Math.abs(value - expected[index]))
    : Infinity;
}

function expectBelow(limit, arbitrary, getValue) {
  fc.assert(
    fc.property(arbitrary, (value) => {
      expect(getValue(value)).toBeLessThan(limit);
    }),
    PARAMETERS,
  );
}

describe.each([
  ['shifted together', () => 1],
  ['scattered', (random) => (1 + random()) * (random() < 0.5 ? -1 : 1)],
])('bursts of outliers, %s', (_name, getFactor) => {
  const anyRoute = fc
    .tuple(anyBursts, fc.constantFrom(300, 2000, 30_000, 1_000_000), anySeed)
    .map(([bursts, offsetM, seed]) => {
      const random = randomLcg(seed);
      return changeBursts(recording.route, bursts, ({ lat }) => ({
        lat: lat + (getFactor(random) * offsetM) / METERS_PER_DEGREE,
        altitudeM: 3600,
      }));
    });

  test('change no split by 3 s', () => {
    expectBelow(3, anyRoute, (route) => getError(getSplitDurations, routeOnly, { route }));
  });

  test('change the gain by less than 2 m', () => {
    expectBelow(2, anyRoute, (route) => getError(getGainM, routeOnly, { route }));
  });

  test('change the map bounds by less than 50 m', () => {
    expectBelow(50, anyRoute, (route) => getError(getBoundsM, routeOnly, { route }));
  });
});

test('unsorted and repeated samples give an identical analysis', () => {
  const expected = analyzeRun(recording, 'km');
  fc.assert(
    fc.property(anySeed, anyIndex, (seed, repeatCount) => {
      const shuffle = (items) =>
        shuffler(randomLcg(seed))([...items, ...items.slice(0, repeatCount)]);
      const { route, heartRate, distanceSamples } = recording;
      const shuffled = {
        ...recording,
        route: shuffle(route),
        heartRate: shuffle(heartRate),
        distanceSamples: shuffle(distanceSamples),
      };
      expect(analyzeRun(shuffled, 'km')).toEqual(expected);
    }),
    { ...PARAMETERS, numRuns: 10 },
  );
});

describe('two minutes without a signal', () => {
  const anyRoute = fc
    .oneof(fc.constant(0), anyIndex)
    .map((first) => recording.route.filter((_, index) => index < first || index >= first + 120));

  test('change no split when there are distance samples', () => {
    expectBelow(0.01, anyRoute, (route) => getError(getSplitDurations, recording, { route }));
  });

  test('change no split by 15 s when there is only the route', () => {
    expectBelow(15, anyRoute, (route) => getError(getSplitDurations, routeOnly, { route }));
  });
});

test('missing altitudes change the gain by less than 1 m', () => {
  // A climb before the first altitude or after the last is not in the data.
  const anyInnerBursts = anyBursts.filter((bursts) =>
    bursts.every(({ first, count }) => first > 0 && first + count <= 1400),
  );
  expectBelow(1, anyInnerBursts, (bursts) =>
    getError(getGainM, recording, {
      route: changeBursts(recording.route, bursts, () => ({ altitudeM: null })),
    }),
  );
});

test('wrong distance samples change no split by 1 s', () => {
  const anyValue = fc.constantFrom(
    () => 0,
    () => NaN,
    () => 1e6,
    (value) => value - 200,
    (value) => value + 500,
  );
  expectBelow(1, fc.tuple(anyBursts, anyValue), ([bursts, getValue]) => {
    const distanceSamples = changeBursts(recording.distanceSamples, bursts, ({ cumulativeM }) => ({
      cumulativeM: getValue(cumulativeM),
    }));
    return getError(getSplitDurations, samplesOnly, { distanceSamples });
  });
});

describe('a route across the 180th meridian', () => {
  const anyRoute = anyIndex.map((index) =>
    changeItems(recording.route, 0, Infinity, ({ lon }) => ({
      lon: ((lon - recording.route[index].lon + 360) % 360) - 180,
    })),
  );
  const getWidthM = (analysis) => [getBoundsM(analysis)[3] - getBoundsM(analysis)[2]];

  test('has the same splits', () => {
    expectBelow(0.01, anyRoute, (route) => getError(getSplitDurations, routeOnly, { route }));
  });

  test('has the same width', () => {
    expectBelow(1, anyRoute, (route) => getError(getWidthM, routeOnly, { route }));
  });
});

test('splits add up to the totals for any stored distance', () => {
  expectBelow(1e-6, fc.integer({ min: 11, max: 20_000 }), (distanceM) => {
    const { splits } = analyzeRun(
      { ...recording, workout: { ...recording.workout, distanceM } },
      'mi',
    );
    return (
      Math.abs(sum(splits, (split) => split.distanceM) - distanceM) +
      Math.abs(sum(splits, (split) => split.durationSec) - 1400)
    );
  });
});
