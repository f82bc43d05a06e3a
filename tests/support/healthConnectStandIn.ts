/**
 * Stands in for the native side of react-native-health-connect 4.1.3. Results and rejections have
 * the shapes that its Kotlin code builds. Times are minutes after the start of the test run.
 */
import { mean, sum } from 'd3-array';

import { getDate } from './healthRunTimes';

export const ORIGIN = 'com.strava';
export const OTHER_ORIGIN = 'com.google.android.apps.fitness';

export const RECORD_TYPES = [
  'ExerciseSession',
  'Distance',
  'HeartRate',
  'ActiveCaloriesBurned',
  'TotalCaloriesBurned',
  'ElevationGained',
  'Steps',
  'StepsCadence',
  'Power',
];

export const store = {};

export const createNativeError = (code, message) => Object.assign(new Error(message), { code });

export const MALFORMED_ERROR = createNativeError(
  'ARGUMENT_VALIDATION_ERROR',
  'startTime must be before endTime.',
);

export const QUOTA_ERROR = createNativeError(
  'SERVICE_UNAVAILABLE',
  'android.health.connect.HealthConnectException: API call quota exceeded, availableQuota: 0.5',
);

/** Formats like `Instant.toString()`, which omits a zero fraction. */
const toInstant = (minutes) => getDate(minutes).toISOString().replace('.000Z', 'Z');
const toInterval = (from, to) => ({ startTime: toInstant(from), endTime: toInstant(to) });
const toLength = (inMeters) => ({
  inMeters,
  inKilometers: inMeters / 1000,
  inMiles: inMeters / 1609.34,
  inInches: inMeters / 0.0254,
  inFeet: inMeters / 0.3048,
});

export const buildSegment = (from, to, segmentType) => ({
  ...toInterval(from, to),
  segmentType,
  repetitions: 0,
});

export const buildLap = (from, to, meters) => ({
  ...toInterval(from, to),
  length: toLength(meters),
});

export const buildLocation = (minutes, altitudeM = 0) => ({
  time: toInstant(minutes),
  latitude: 51.5 + minutes / 1000,
  longitude: -0.1,
  altitude: toLength(altitudeM),
  horizontalAccuracy: toLength(0),
  verticalAccuracy: toLength(0),
});

function addRecord(type, from, to, fields, { id = type, origin = ORIGIN } = {}) {
  const record = {
    ...toInterval(from, to),
    startZoneOffset: null,
    endZoneOffset: null,
    ...fields,
    metadata: { id, dataOrigin: origin, lastModifiedTime: toInstant(to), device: null },
  };
  store.records[type].push(record);
  return record;
}

export function addSession({ id = 'run', origin, from = 0, to = from + 25, ...fields } = {}) {
  const defaults = {
    exerciseType: 56,
    title: null,
    notes: null,
    laps: [],
    segments: [],
    exerciseRoute: { type: 'NO_DATA', route: [] },
  };
  return addRecord('ExerciseSession', from, to, { ...defaults, ...fields }, { id, origin });
}

const toEnergy = (kcal) => ({ energy: { inKilocalories: kcal, inCalories: kcal * 1000 } });

const AMOUNT_FIELDS = {
  Distance: (meters) => ({ distance: toLength(meters) }),
  ElevationGained: (meters) => ({ elevation: toLength(meters) }),
  Steps: (count) => ({ count }),
  ActiveCaloriesBurned: toEnergy,
  TotalCaloriesBurned: toEnergy,
};

const SAMPLE_FIELDS = {
  HeartRate: (beatsPerMinute) => ({ beatsPerMinute }),
  StepsCadence: (rate) => ({ rate }),
  Power: (inWatts) => ({ power: { inWatts, inKilocaloriesPerDay: inWatts * 20.65 } }),
};

export function addAmount(type, from, to, amount, origin) {
  return addRecord(type, from, to, AMOUNT_FIELDS[type](amount), { origin });
}

/** `values` is a list of [minutes, value]. */
export function addSeries(type, values, origin) {
  const samples = values.map(([minutes, value]) => ({
    time: toInstant(minutes),
    ...SAMPLE_FIELDS[type](value),
  }));
  return addRecord(type, values[0][0], values.at(-1)[0], { samples }, { origin });
}

function beginRead(type) {
  store.readCount += 1;
  if (!store.isInitialized) throw createNativeError('CLIENT_NOT_INITIALIZED', 'not initialized');
  if (!store.grantedTypes.includes(type)) throw createNativeError('PERMISSION_ERROR', 'denied');
  if (store.errors[type]) throw store.errors[type];
}

function createFilter({ timeRangeFilter, dataOriginFilter = [] }) {
  const start = Date.parse(timeRangeFilter.startTime);
  const end = Date.parse(timeRangeFilter.endTime);
  if (!(start < end)) throw createNativeError('ARGUMENT_VALIDATION_ERROR', 'end before start');
  return ({ metadata }, time) =>
    (dataOriginFilter.length === 0 || dataOriginFilter.includes(metadata.dataOrigin)) &&
    start <= Date.parse(time) &&
    Date.parse(time) < end;
}

async function readRecords(type, options) {
  beginRead(type);
  const { ascendingOrder = true, pageSize = 1000, pageToken = '0' } = options;
  const matches = createFilter(options);
  const all = store.records[type]
    .filter((record) => matches(record, record.startTime))
    .sort((first, second) => Date.parse(first.startTime) - Date.parse(second.startTime));
  if (!ascendingOrder) all.reverse();
  const endIndex = Number(pageToken) + pageSize;
  const records = all.slice(Number(pageToken), endIndex);
  if (records.some((record) => store.malformedRecords.includes(record))) throw MALFORMED_ERROR;
  return { records, pageToken: endIndex < all.length ? String(endIndex) : store.lastPageToken };
}

async function readRecord(type, id) {
  beginRead(type);
  const record = store.records[type].find(({ metadata }) => metadata.id === id);
  if (!record) throw createNativeError('UNDERLYING_ERROR', 'No records');
  return record;
}

/** Adds up every origin that the filter lets through, and reports missing data as 0. */
async function aggregateRecord(request) {
  beginRead(request.recordType);
  const matches = createFilter(request);
  const entries = (store.hasEmptyAggregates ? [] : store.records[request.recordType])
    .flatMap((record) =>
      (record.samples ?? [{ time: record.startTime }]).map((sample) => ({ record, sample })),
    )
    .filter(({ record, sample }) => matches(record, sample.time));
  const dataOrigins = [...new Set(entries.map(({ record }) => record.metadata.dataOrigin))];
  if (request.recordType === 'Distance') {
    const meters = sum(entries, ({ record }) => record.distance.inMeters);
    return { DISTANCE: toLength(meters), dataOrigins };
  }
  const bpm = mean(entries, ({ sample }) => sample.beatsPerMinute) ?? 0;
  return { BPM_AVG: Math.round(bpm), MEASUREMENTS_COUNT: entries.length, dataOrigins };
}

const getGrantedPermissions = async () =>
  store.grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));

const IMPLEMENTATIONS = {
  getSdkStatus: async () => store.sdkStatus,
  initialize: async () => (store.isInitialized = true),
  openHealthConnectSettings: () => undefined,
  getGrantedPermissions,
  requestPermission: getGrantedPermissions,
  requestExerciseRoute: async () => {
    throw createNativeError('UNKNOWN_ERROR', 'Request to access exercise route denied');
  },
  readRecords,
  readRecord,
  aggregateRecord,
};

export const native = Object.fromEntries(
  Object.keys(IMPLEMENTATIONS).map((name) => [name, jest.fn()]),
);

export function resetHealthConnect() {
  for (const [name, implementation] of Object.entries(IMPLEMENTATIONS)) {
    native[name].mockReset().mockImplementation(implementation);
  }
  Object.assign(store, {
    sdkStatus: 3,
    isInitialized: false,
    grantedTypes: RECORD_TYPES,
    records: Object.fromEntries(RECORD_TYPES.map((type) => [type, []])),
    malformedRecords: [],
    errors: {},
    hasEmptyAggregates: false,
    lastPageToken: null,
    readCount: 0,
  });
}
