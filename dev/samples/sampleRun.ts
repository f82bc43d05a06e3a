import { cumsum, mean, range } from 'd3-array';
import { randomLcg } from 'd3-random';

import type { FakeRun } from '@/dev/healthFake';
import type { RecordedStage, RunRecording, StageKind, Workout } from '@/src/types/workout';

import { createCourse, createPeriodicNoise, type Terrain } from './sampleCourse';

export type SampleRunPlan = {
  id: string;
  start: Date;
  distanceM: number;
  durationSec: number;
  seed?: number;
  terrain?: Terrain | 'treadmill';
  avgHeartRate?: number | null;
  /** The number of work stages. Zero gives a plain run. */
  repetitionCount?: number;
  sourceName?: string;
};

const KCAL_PER_METER = 0.064;
const WARMUP_FRACTION = 0.2;
const COOLDOWN_FRACTION = 0.15;
const STAGE_SPEED_FACTORS: Record<StageKind, number> = {
  warmup: 0.92,
  work: 1.25,
  recovery: 0.75,
  cooldown: 0.86,
};

function createStages({ start, durationSec }: Workout, repetitionCount: number): RecordedStage[] {
  if (repetitionCount === 0) return [];
  const cycleFraction = (1 - WARMUP_FRACTION - COOLDOWN_FRACTION) / repetitionCount;
  const createStage = (kind: StageKind, fromFraction: number, toFraction: number) => ({
    kind,
    start: start.getTime() + Math.round(fromFraction * durationSec) * 1000,
    end: start.getTime() + Math.round(toFraction * durationSec) * 1000,
  });
  const cycles = range(repetitionCount).flatMap((index) => {
    const cycleStart = WARMUP_FRACTION + index * cycleFraction;
    const workEnd = cycleStart + 0.65 * cycleFraction;
    return [
      createStage('work', cycleStart, workEnd),
      createStage('recovery', workEnd, cycleStart + cycleFraction),
    ];
  });
  return [
    createStage('warmup', 0, WARMUP_FRACTION),
    ...cycles,
    createStage('cooldown', 1 - COOLDOWN_FRACTION, 1),
  ];
}

/** Heart rate follows the relative speed with a lag, and averages `avgHeartRate`. */
function createHeartRates(speedFactors: number[], avgHeartRate: number): number[] {
  let effort = 0.6;
  const efforts = speedFactors.map((factor) => (effort += (factor - effort) / 35));
  const meanEffort = mean(efforts) ?? 0;
  return efforts.map((value) => Math.round(avgHeartRate + 85 * (value - meanEffort)));
}

function createRecording(workout: Workout, plan: Required<SampleRunPlan>): RunRecording {
  const { distanceM, durationSec, terrain, avgHeartRate } = plan;
  const random = randomLcg(plan.seed);
  const stages = createStages(workout, plan.repetitionCount);
  const timestamps = range(durationSec + 1).map(
    (second) => workout.start.getTime() + second * 1000,
  );

  const getPaceNoise = createPeriodicNoise(random, [3, 5, 11, 23, 47]);
  const speedFactors = timestamps.map((timestamp, second) => {
    const kind = stages.find(({ end }) => timestamp <= end)?.kind;
    const variation = (terrain === 'trail' ? 0.12 : 0.06) * getPaceNoise(second / durationSec);
    return (kind ? STAGE_SPEED_FACTORS[kind] : 1) * (1 + variation);
  });
  const progress = [0, ...cumsum(speedFactors.slice(1))];
  const distances = progress.map((value) => (value / progress[durationSec]) * distanceM);

  const getPosition = terrain === 'treadmill' ? null : createCourse(random, terrain, distanceM);
  const getAltitudeNoise = createPeriodicNoise(random, [1, 2, 3, 7, 15]);
  const reliefM = terrain === 'trail' ? distanceM / 120 : 18;
  const heartRates = avgHeartRate ? createHeartRates(speedFactors, avgHeartRate) : [];
  const speedMps = distanceM / durationSec;
  const cadenceSpm = 140 + 9 * speedMps;

  return {
    workout,
    stages,
    pauses: [],
    route: getPosition
      ? timestamps.map((timestamp, second) => ({
          ...getPosition(distances[second]),
          timestamp,
          altitudeM: 410 + reliefM * (1.5 + getAltitudeNoise(distances[second] / distanceM)),
          speedMps: null,
        }))
      : [],
    heartRate: heartRates.map((bpm, second) => ({ timestamp: timestamps[second], bpm })),
    distanceSamples: distances.map((cumulativeM, second) => ({
      timestamp: timestamps[second],
      cumulativeM,
    })),
    dynamics: avgHeartRate
      ? {
          avgCadenceSpm: cadenceSpm,
          avgStrideLengthM: (speedMps * 60) / cadenceSpm,
          avgVerticalOscillationCm: 8 + random(),
          avgGroundContactMs: 330 - 25 * speedMps,
          avgPowerW: 78 * speedMps,
        }
      : null,
  };
}

/** Generates a run with one sample per second. Equal plans give equal runs. */
export function createSampleRun(partialPlan: SampleRunPlan): FakeRun {
  const plan: Required<SampleRunPlan> = {
    seed: partialPlan.distanceM,
    terrain: 'streets',
    avgHeartRate: 150,
    repetitionCount: 0,
    sourceName: 'Apple Watch',
    ...partialPlan,
  };
  const workout: Workout = {
    id: plan.id,
    start: plan.start,
    end: new Date(plan.start.getTime() + plan.durationSec * 1000),
    durationSec: plan.durationSec,
    distanceM: plan.distanceM,
    energyKcal: Math.round(plan.distanceM * KCAL_PER_METER),
    avgHeartRate: plan.avgHeartRate,
    sourceName: plan.sourceName,
    hasRoute: plan.terrain !== 'treadmill',
    hasIntervals: plan.repetitionCount > 0,
    isIndoor: plan.terrain === 'treadmill',
    elevationGainM: null,
  };
  return { workout, getRecording: () => createRecording(workout, plan) };
}
