import { deviation, range } from 'd3-array';

import { sortSamples } from '@/src/features/analysis/timeline';
import type {
  DistanceSample,
  DynamicsSummary,
  HeartRateSample,
  TimeRange,
} from '@/src/types/workout';

import { getCadenceSpm, toDistanceSamples } from '../increments';
import { emptyToNull, toDynamicsOrNull } from '../runMeasurements';
import type { HealthKitRun } from './healthKitRun';
import {
  QUANTITIES,
  type QuantitySample,
  readMinuteStatistics,
  readSamples,
  readStatistic,
} from './quantities';

const MINUTE_MS = 60_000;
/** Minutes that differ by less than this, in metres or bpm, were interpolated from a single value. */
const MIN_RECORDED_DEVIATION = 0.1;

/** HealthKit condenses the samples of older workouts into series, which arrive as long samples. */
function isLongSample({ start, end }: TimeRange): boolean {
  return end - start > MINUTE_MS;
}

/** Tells a series from one plain sample, which HealthKit spreads evenly over its minutes. */
function hasRecordedDetail(sample: TimeRange, minutes: QuantitySample[]): boolean {
  const wholeMinutes = minutes.filter(
    ({ start, end }) => sample.start <= start && end <= sample.end,
  );
  return (deviation(wholeMinutes, ({ value }) => value) ?? 0) > MIN_RECORDED_DEVIATION;
}

/** Repeats the value of a long sample for each minute that it covers. */
function toHeartRateSamples({ start, end, value }: QuantitySample): HeartRateSample[] {
  const timestamps = start < end ? range(start, end, MINUTE_MS) : [start];
  return timestamps.map((timestamp) => ({ timestamp, bpm: value }));
}

export async function readHeartRate(run: HealthKitRun): Promise<HeartRateSample[] | null> {
  const selection = await readSamples(run, QUANTITIES.heartRate);
  if (!selection) return null;
  const minutes = selection.samples.some(isLongSample)
    ? await readMinuteStatistics(run, QUANTITIES.heartRate, selection)
    : [];
  const [first, ...others] = selection.samples;
  const isOnlyAnAverage = others.length === 0 && isLongSample(first);
  if (isOnlyAnAverage && !hasRecordedDetail(first, minutes)) return null;

  const samples = (emptyToNull(minutes) ?? selection.samples)
    .flatMap(toHeartRateSamples)
    .filter(({ timestamp, bpm }) => run.start <= timestamp && timestamp <= run.end && bpm > 0);
  return emptyToNull(sortSamples(samples));
}

export async function readDistanceSamples(run: HealthKitRun): Promise<DistanceSample[]> {
  const selection = await readSamples(run, QUANTITIES.distance);
  if (!selection) return [];
  // Another source's measurement, such as the phone's pedometer, does not add up to the total.
  const isUnrelated = !selection.filter.workout && selection.sourceId !== run.sourceId;
  if (isUnrelated && run.sample.totalDistance) return [];

  const longSamples = selection.samples.filter(isLongSample);
  const minutes =
    longSamples.length > 0 ? await readMinuteStatistics(run, QUANTITIES.distance, selection) : [];
  const isCondensed = longSamples.some((sample) => hasRecordedDetail(sample, minutes));
  if (!isCondensed) return toDistanceSamples(selection.samples, run);

  // The last minute can end after the run, but all of its distance belongs to the run.
  const clippedMinutes = minutes.map((minute) => ({
    ...minute,
    end: Math.min(minute.end, run.end),
  }));
  return toDistanceSamples(clippedMinutes, run);
}

export async function readDynamics(run: HealthKitRun): Promise<DynamicsSummary | null> {
  const [avgStrideLengthM, avgVerticalOscillationCm, avgGroundContactMs, avgPowerW, steps] =
    await Promise.all([
      readStatistic(run, QUANTITIES.strideLength),
      readStatistic(run, QUANTITIES.verticalOscillation),
      readStatistic(run, QUANTITIES.groundContactTime),
      readStatistic(run, QUANTITIES.power),
      readSamples(run, QUANTITIES.steps),
    ]);
  return toDynamicsOrNull({
    avgStrideLengthM,
    avgVerticalOscillationCm,
    avgGroundContactMs,
    avgPowerW,
    avgCadenceSpm: getCadenceSpm(steps?.samples ?? [], run),
  });
}
