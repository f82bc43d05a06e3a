import { mean, pairs, sum } from 'd3-array';

import {
  createTimeline,
  selectActiveSamples,
  sortSamples,
  sumDurationsSec,
} from '@/src/features/analysis/timeline';
import type { DistanceSample, DynamicsSummary, HeartRateSample } from '@/src/types/workout';

import {
  findRunTotal,
  getCadenceSpm,
  type Increment,
  selectIncrements,
  sumIncrements,
  toDistanceSamples,
} from '../increments';
import {
  emptyToNull,
  selectOneSource,
  toDynamicsOrNull,
  toPositiveOrNull,
} from '../runMeasurements';
import type { AggregateReader } from './aggregateReader';
import { toTimeRange } from './nativeReads';
import type { NativeRecord, NativeRecords } from './nativeTypes';
import type { RecordReader } from './recordReader';
import type { Session } from './session';

export type Readers = { records: RecordReader; aggregates: AggregateReader };

/** In order of preference. */
const ENERGY_TYPES = ['ActiveCaloriesBurned', 'TotalCaloriesBurned'] as const;
/** Energy records that cover less of the active time are not the run's energy. */
const MIN_ENERGY_COVERAGE = 0.8;
/** A sample before a longer gap counts for this time only. */
const MAX_SAMPLE_WEIGHT_SEC = 60;

function toIncrements<Item extends NativeRecord>(
  records: Item[],
  getValue: (record: Item) => number,
): Increment[] {
  return records.map((record) => ({ ...toTimeRange(record), value: getValue(record) }));
}

function toDistanceIncrements(records: NativeRecords['Distance'][]): Increment[] {
  return toIncrements(records, ({ distance }) => distance.inMeters);
}

/** Returns the time-weighted mean of the positive values outside pauses. */
function averageSeries(series: { time: string; value: number }[], session: Session): number | null {
  const timeline = createTimeline(session, session.pauses);
  const { samples, timesSec } = selectActiveSamples(
    series
      .filter(({ value }) => value > 0)
      .map(({ time, value }) => ({ timestamp: Date.parse(time), value })),
    timeline,
  );
  const weights = pairs([...timesSec, timeline.durationSec], (fromSec, toSec) =>
    Math.min(toSec - fromSec, MAX_SAMPLE_WEIGHT_SEC),
  );
  const weightedSum = sum(samples, ({ value }, index) => value * weights[index]);
  // The weights are all 0 when an app writes one summary sample at the run's end.
  return toPositiveOrNull(weightedSum / sum(weights) || mean(samples, ({ value }) => value));
}

async function readOwnDistanceM({ records, aggregates }: Readers, session: Session) {
  const batched = await records.readBatched('Distance', session);
  if (batched) return sumIncrements(toDistanceIncrements(batched), session);
  // An aggregate can be empty although records exist.
  return (
    (await aggregates.readOwn('Distance', session)) ??
    sumIncrements(toDistanceIncrements(await records.readOwn('Distance', session)), session)
  );
}

export async function readDistanceM(readers: Readers, session: Session): Promise<number | null> {
  const ownDistanceM = await readOwnDistanceM(readers, session);
  return ownDistanceM ?? readers.aggregates.readAnyOrigin('Distance', session);
}

export async function readDistanceSamples(
  { records }: Readers,
  session: Session,
): Promise<DistanceSample[]> {
  const increments = toDistanceIncrements(await records.readOwn('Distance', session));
  return toDistanceSamples(increments, session);
}

export async function readHeartRate(
  { records }: Readers,
  session: Session,
): Promise<HeartRateSample[] | null> {
  const allSamples = (await records.readHeartRate(session))
    .flatMap(({ samples, metadata }) =>
      samples.map(({ time, beatsPerMinute }) => ({
        timestamp: Date.parse(time),
        bpm: beatsPerMinute,
        sourceId: metadata.dataOrigin,
      })),
    )
    .filter(({ timestamp }) => session.start <= timestamp && timestamp <= session.end);
  const samples = sortSamples(selectOneSource(allSamples, session.origin));
  return emptyToNull(samples.map(({ timestamp, bpm }) => ({ timestamp, bpm })));
}

/** A record written for this run wins, because active energy can be an all-day estimate. */
export async function readEnergyKcal({ records }: Readers, session: Session) {
  let summedKcal: number | null = null;
  for (const type of ENERGY_TYPES) {
    const energyRecords = await records.readOwn(type, session);
    const increments = toIncrements(energyRecords, ({ energy }) => energy.inKilocalories);
    const runTotalKcal = findRunTotal(increments, session);
    if (runTotalKcal !== null) return runTotalKcal;
    const coverage = sumDurationsSec(selectIncrements(increments, session)) / session.durationSec;
    if (coverage >= MIN_ENERGY_COVERAGE) summedKcal ??= sumIncrements(increments, session);
  }
  return summedKcal;
}

export async function readElevationGainM({ records }: Readers, session: Session) {
  const elevationRecords = await records.readOwn('ElevationGained', session);
  const increments = toIncrements(elevationRecords, ({ elevation }) => elevation.inMeters);
  return sumIncrements(increments, session);
}

async function readCadenceSpm({ records }: Readers, session: Session) {
  const series = (await records.readOwn('StepsCadence', session)).flatMap(({ samples }) =>
    samples.map(({ time, rate }) => ({ time, value: rate })),
  );
  const recordedSpm = averageSeries(series, session);
  if (recordedSpm !== null) return recordedSpm;
  const steps = toIncrements(await records.readOwn('Steps', session), ({ count }) => count);
  return getCadenceSpm(steps, session);
}

async function readPowerW({ records }: Readers, session: Session) {
  const series = (await records.readOwn('Power', session)).flatMap(({ samples }) =>
    samples.map(({ time, power }) => ({ time, value: power.inWatts })),
  );
  return averageSeries(series, session);
}

/** Health Connect has no stride length, vertical oscillation or ground contact time. */
export async function readDynamics(
  readers: Readers,
  session: Session,
): Promise<DynamicsSummary | null> {
  const [avgCadenceSpm, avgPowerW, distanceM] = await Promise.all([
    readCadenceSpm(readers, session),
    readPowerW(readers, session),
    readDistanceM(readers, session),
  ]);
  const stepCount = (avgCadenceSpm ?? 0) * (session.durationSec / 60);
  return toDynamicsOrNull({
    avgStrideLengthM: toPositiveOrNull((distanceM ?? 0) / stepCount),
    avgVerticalOscillationCm: null,
    avgGroundContactMs: null,
    avgPowerW,
    avgCadenceSpm,
  });
}
