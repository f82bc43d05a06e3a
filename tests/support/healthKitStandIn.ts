/**
 * Stands in for the native side of @kingstinct/react-native-healthkit 16.2. Results and rejections
 * have the shapes that its Swift code builds. Times are minutes after the start of the test run.
 */
import { groups, mean, sum } from 'd3-array';

import { getDate } from './healthRunTimes';

export const WATCH = { name: 'Apple Watch', bundleIdentifier: 'com.apple.health.81A2' };
export const PHONE = { name: 'iPhone', bundleIdentifier: 'com.apple.health.5C07' };
export const OTHER_APP = { name: 'Example Run', bundleIdentifier: 'com.example.run' };

const ROUTE_TYPE = 'HKWorkoutRouteTypeIdentifier';

/** The unit in which tests give the values of each type. */
const UNITS = {
  DistanceWalkingRunning: 'm',
  ActiveEnergyBurned: 'kcal',
  StepCount: 'count',
  HeartRate: 'count/min',
  RunningStrideLength: 'm',
  RunningVerticalOscillation: 'cm',
  RunningGroundContactTime: 'ms',
  RunningPower: 'W',
};
const CUMULATIVE_TYPES = ['DistanceWalkingRunning', 'ActiveEnergyBurned', 'StepCount'];

export const store = {};

export const createNativeError = (code) =>
  new Error(`Error Domain=com.apple.healthkit Code=${code} "Query failed" UserInfo={}`);

const toDates = (from, to) => ({ startDate: getDate(from), endDate: getDate(to) });

export const buildEvent = (type, from, to = from) => ({ type, ...toDates(from, to), metadata: {} });

export const buildActivity = (from, to) => ({
  ...toDates(from, to),
  uuid: `activity-${from}`,
  duration: (to - from) * 60,
  activityType: 37,
});

export const buildLocation = (minutes, overrides = {}) => ({
  date: getDate(minutes),
  latitude: 51.5 + minutes / 1000,
  longitude: -0.1,
  altitude: 20,
  speed: 3.3,
  course: 0,
  horizontalAccuracy: 4,
  verticalAccuracy: 3,
  speedAccuracy: 0.5,
  ...overrides,
});

/** Returns the short type name, after the checks that every quantity query passes. */
function beginQuery(identifier, unit) {
  const type = identifier.replace('HKQuantityTypeIdentifier', '');
  if (store.errors[type]) throw store.errors[type];
  if (unit !== UNITS[type]) throw new Error(`Unexpected unit ${unit} for ${identifier}`);
  return type;
}

function toStatistics(type, values) {
  const unit = UNITS[type];
  return CUMULATIVE_TYPES.includes(type)
    ? { sumQuantity: { unit, quantity: sum(values) } }
    : { averageQuantity: { unit, quantity: mean(values) } };
}

export function addWorkout(options = {}) {
  const { from = 0, to = from + 25, durationSec = (to - from) * 60, ...rest } = options;
  const { source = WATCH, statistics = {}, routes = [], ...fields } = rest;
  const sample = {
    uuid: 'run',
    workoutActivityType: 37,
    ...toDates(from, to),
    duration: { unit: 's', quantity: durationSec },
    totalDistance: { unit: 'meters', quantity: 5000 },
    metadata: {},
    activities: [],
    sourceRevision: { source },
    ...fields,
  };
  const proxy = {
    toJSON: () => sample,
    getWorkoutRoutes: jest.fn(async () => routes.map((locations) => ({ locations }))),
    getStatistic: async (identifier, unit) => {
      const type = beginQuery(identifier, unit);
      return type in statistics ? toStatistics(type, [statistics[type]]) : undefined;
    },
  };
  store.workouts.push(proxy);
  if (routes.length > 0) addSample(ROUTE_TYPE, from, to, 0, { source, workout: proxy });
  return proxy;
}

/** `workout` is the proxy that the sample is associated with. */
export function addSample(type, from, to, quantity, { source = WATCH, workout } = {}) {
  const sample = { ...toDates(from, to), quantity, unit: UNITS[type], sourceRevision: { source } };
  store.samples.push({ type, workout, source, sample });
}

/** Sets what the one-minute statistics of `type` return, from the run's start. */
export function setMinuteValues(type, values) {
  store.minutes[type] = values.map((value, minute) => ({
    ...toDates(minute, minute + 1),
    ...toStatistics(type, [value]),
  }));
}

function findSamples(type, { workout, date }) {
  return store.samples.filter(
    (entry) =>
      entry.type === type &&
      (!workout || entry.workout === workout) &&
      (!date || (entry.sample.endDate >= date.startDate && entry.sample.startDate < date.endDate)),
  );
}

const IMPLEMENTATIONS = {
  isHealthDataAvailable: () => true,
  getRequestStatusForAuthorization: async () => 2,
  requestAuthorization: async () => true,
  // Ignores the date filter, so that tests see the adapter's own.
  queryWorkoutSamples: async ({ limit, filter: { uuids, workoutActivityType } = {} }) => {
    if (store.errors.Workout) throw store.errors.Workout;
    return store.workouts
      .filter((proxy) => !uuids || uuids.includes(proxy.toJSON().uuid))
      .filter((proxy) =>
        [undefined, proxy.toJSON().workoutActivityType].includes(workoutActivityType),
      )
      .slice(0, limit > 0 ? limit : undefined);
  },
  queryQuantitySamples: async (identifier, { unit, filter }) =>
    findSamples(beginQuery(identifier, unit), filter).map(({ sample }) => sample),
  querySources: async (identifier, filter) => {
    const entries = findSamples(identifier.replace('HKQuantityTypeIdentifier', ''), filter);
    return [...new Set(entries.map(({ source }) => source))];
  },
  queryStatisticsForQuantitySeparateBySource: async (identifier, _statistics, { unit, filter }) => {
    const type = beginQuery(identifier, unit);
    return groups(findSamples(type, filter), ({ source }) => source).map(([source, entries]) => ({
      source,
      ...toStatistics(
        type,
        entries.map(({ sample }) => sample.quantity),
      ),
    }));
  },
  queryStatisticsCollectionForQuantity: async (
    identifier,
    _statistics,
    _anchor,
    _interval,
    { unit },
  ) => store.minutes[beginQuery(identifier, unit)] ?? [],
};

export const native = Object.fromEntries(
  Object.keys(IMPLEMENTATIONS).map((name) => [name, jest.fn()]),
);

export function resetHealthKit() {
  for (const [name, implementation] of Object.entries(IMPLEMENTATIONS)) {
    native[name].mockReset().mockImplementation(implementation);
  }
  Object.assign(store, { workouts: [], samples: [], minutes: {}, errors: {} });
}
