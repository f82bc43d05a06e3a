import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod/mini';

import { MAX_DISTANCE_M } from '@/src/features/analysis/distanceCurve';
import { isIntervalWorkout } from '@/src/features/analysis/stages';
import type { RunRecording } from '@/src/types/workout';

const nullableNumber = z.nullable(z.number());
const total = z.nullable(z.number().check(z.gte(0)));
const DATE_TIME_ERROR = 'Expected an ISO 8601 time with a zone, such as 2027-01-10T07:00:00Z';
const dateTime = z.pipe(
  z.string().check(z.regex(/:[\d.]+(Z|[+-][\d:]+)$/, DATE_TIME_ERROR)),
  z.pipe(
    z.transform((text: string) => parseISO(text).getTime()),
    z.number(DATE_TIME_ERROR),
  ),
);

const runFileSchema = z
  .object({
    start: dateTime,
    end: dateTime,
    durationSec: z.number().check(z.gte(0)),
    distanceM: z.nullable(z.number().check(z.gte(0), z.lte(MAX_DISTANCE_M))),
    energyKcal: total,
    avgHeartRate: total,
    isIndoor: z.boolean(),
    pauses: z.array(z.tuple([z.number(), nullableNumber])),
    route: z.array(z.tuple([z.number(), z.number(), z.number(), nullableNumber, nullableNumber])),
    heartRate: z.array(z.tuple([z.number(), z.number()])),
    distance: z.array(z.tuple([z.number(), z.number()])),
    stages: z.array(
      z.tuple([
        z.number(),
        z.number(),
        z.nullable(z.enum(['warmup', 'work', 'recovery', 'cooldown'])),
      ]),
    ),
    dynamics: z.nullable(
      z.object({
        avgStrideLengthM: nullableNumber,
        avgVerticalOscillationCm: nullableNumber,
        avgGroundContactMs: nullableNumber,
        avgPowerW: nullableNumber,
        avgCadenceSpm: nullableNumber,
      }),
    ),
  })
  .check(
    z.refine(({ start, end }) => start <= end, {
      path: ['end'],
      error: 'Must not be before start',
    }),
  );

/** Throws an error that names the first invalid field. */
function validateRunFile(json: unknown) {
  const result = runFileSchema.safeParse(json, { error: z.locales.en().localeError });
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Error(`${z.core.toDotPath(path) || 'top level'}: ${message}`);
}

/** Converts the JSON value of a run file. `start` moves the run to another time. */
export function parseRunFile(json: unknown, id: string, start?: Date): RunRecording {
  const file = validateRunFile(json);
  const startTimestamp = start?.getTime() ?? file.start;
  const toTimestamp = (offsetSec: number) => startTimestamp + offsetSec * 1000;
  const endTimestamp = startTimestamp + file.end - file.start;
  const stages = file.stages.map(([from, to, kind]) => ({
    start: toTimestamp(from),
    end: toTimestamp(to),
    kind,
  }));
  return {
    workout: {
      id,
      start: new Date(startTimestamp),
      end: new Date(endTimestamp),
      durationSec: file.durationSec,
      distanceM: file.distanceM,
      energyKcal: file.energyKcal,
      avgHeartRate: file.avgHeartRate,
      sourceName: 'Run file',
      hasRoute: file.route.length > 0,
      hasIntervals: isIntervalWorkout(stages),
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
    pauses: file.pauses.map(([from, to]) => ({
      start: toTimestamp(from),
      end: to === null ? endTimestamp : toTimestamp(to),
    })),
    distanceSamples: file.distance.map(([offsetSec, cumulativeM]) => ({
      timestamp: toTimestamp(offsetSec),
      cumulativeM,
    })),
    stages,
    dynamics: file.dynamics,
  };
}
