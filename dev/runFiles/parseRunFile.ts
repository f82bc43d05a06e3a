import * as z from 'zod/mini';

import type { RunRecording } from '@/src/types/workout';

const optionalNumber = z.nullable(z.number());

const runFileSchema = z.object({
  start: z.iso.datetime({ offset: true }),
  end: z.iso.datetime({ offset: true }),
  durationSec: z.number(),
  distanceM: optionalNumber,
  energyKcal: optionalNumber,
  avgHeartRate: optionalNumber,
  isIndoor: z.boolean(),
  pauses: z.array(z.tuple([z.number(), z.number()])),
  route: z.array(z.tuple([z.number(), z.number(), z.number(), optionalNumber, optionalNumber])),
  heartRate: z.array(z.tuple([z.number(), z.number()])),
  distance: z.array(z.tuple([z.number(), z.number()])),
  stages: z.array(
    z.tuple([
      z.number(),
      z.number(),
      z.nullable(z.enum(['warmup', 'work', 'recovery', 'cooldown'])),
    ]),
  ),
  dynamics: z.object({
    avgStrideLengthM: optionalNumber,
    avgVerticalOscillationCm: optionalNumber,
    avgGroundContactMs: optionalNumber,
    avgPowerW: optionalNumber,
    avgCadenceSpm: optionalNumber,
  }),
});

/** Converts the JSON value of a run file. `start` moves the run to another time. */
export function parseRunFile(json: unknown, id: string, start?: Date): RunRecording {
  const file = runFileSchema.parse(json);
  const startTimestamp = start?.getTime() ?? Date.parse(file.start);
  const toTimestamp = (offsetSec: number) => startTimestamp + offsetSec * 1000;
  return {
    workout: {
      id,
      start: new Date(startTimestamp),
      end: new Date(startTimestamp + Date.parse(file.end) - Date.parse(file.start)),
      durationSec: file.durationSec,
      distanceM: file.distanceM,
      energyKcal: file.energyKcal,
      avgHeartRate: file.avgHeartRate,
      sourceName: 'Run file',
      hasRoute: file.route.length > 0,
      hasIntervals: file.stages.length > 1,
      isIndoor: file.isIndoor,
      elevationGainM: null,
    },
    route: file.route.map(([offsetSec, lat, lon, altitudeM, speedMps]) => ({
      lat,
      lon,
      altitudeM,
      speedMps,
      timestamp: toTimestamp(offsetSec),
    })),
    heartRate: file.heartRate.map(([offsetSec, bpm]) => ({
      timestamp: toTimestamp(offsetSec),
      bpm,
    })),
    pauses: file.pauses.map(([from, to]) => ({ start: toTimestamp(from), end: toTimestamp(to) })),
    distanceSamples: file.distance.map(([offsetSec, cumulativeM]) => ({
      timestamp: toTimestamp(offsetSec),
      cumulativeM,
    })),
    stages: file.stages.map(([from, to, kind]) => ({
      start: toTimestamp(from),
      end: toTimestamp(to),
      kind,
    })),
    dynamics: file.dynamics,
  };
}
