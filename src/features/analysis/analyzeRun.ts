import { max } from 'd3-array';

import type { RunAnalysis } from '@/src/types/analysis';
import type { DistanceUnit } from '@/src/types/settings';
import type { RunRecording } from '@/src/types/workout';

import { cleanAltitudes } from './altitudes';
import { resampleCurve } from './curve';
import { createDistanceCurve, getTotalDistanceM } from './distanceCurve';
import { cleanDistanceSamples } from './distanceSamples';
import { createElevationProfile, getElevationGainM, getElevationLossM } from './elevation';
import { findFastestEfforts } from './fastestEfforts';
import { cleanHeartRate } from './heartRate';
import { createPaceCurve } from './pace';
import { createMarkedRoute } from './routeShape';
import { createRunTimeline } from './runTimeline';
import { createPaceSeries, createSampleSeries } from './series';
import { createSplits } from './splits';
import { createStages } from './stages';
import { cleanDynamics, cleanWorkout } from './storedValues';
import { getTimeWeightedMean } from './timeWeightedMean';
import { cleanRoute } from './track';
import { measureTrack, spansMostOfRun } from './trackDistance';

/** Derives everything that the app shows for one run. See docs/calculations.md. */
export function analyzeRun(recording: RunRecording, unit: DistanceUnit): RunAnalysis {
  const stored = cleanWorkout(recording.workout);
  const timeline = createRunTimeline(recording);
  const { durationSec } = timeline;
  const track = cleanRoute(recording.route, timeline);
  const trackDistance = measureTrack(track, durationSec, stored.distanceM);
  const distanceSources = {
    samples: cleanDistanceSamples(recording.distanceSamples, timeline),
    route: spansMostOfRun(track, durationSec) ? trackDistance : null,
    storedTotalM: stored.distanceM,
    durationSec,
  };
  const distance = createDistanceCurve(distanceSources);
  const steps = distance && resampleCurve(distance);
  const heartRate = cleanHeartRate(recording.heartRate, timeline);
  const elevation = createElevationProfile(cleanAltitudes(track));
  const elevationGainM = stored.elevationGainM ?? (elevation && getElevationGainM(elevation));
  const stages = createStages(recording.stages, { timeline, distance, heartRate });

  return {
    workout: {
      ...stored,
      durationSec,
      distanceM: getTotalDistanceM(distanceSources) || stored.distanceM,
      avgHeartRate: stored.avgHeartRate ?? getTimeWeightedMean(heartRate, 0, durationSec),
      elevationGainM,
      hasIntervals: stages.length > 0,
    },
    unit,
    route: trackDistance && createMarkedRoute(track, distance ?? trackDistance, unit),
    splits: distance ? createSplits({ distance, heartRate, elevation }, unit) : [],
    elevationLossM: elevation && getElevationLossM(elevation, elevationGainM ?? 0),
    maxHeartRate: max(heartRate.ys) ?? null,
    paceSeries: steps && createPaceSeries(createPaceCurve(steps)),
    // A distance axis would hide the rests of an interval workout.
    heartRateSeries: createSampleSeries(heartRate, stages.length > 0 ? null : distance),
    elevationSeries: elevation && createSampleSeries(elevation, distance),
    stages,
    dynamics: cleanDynamics(recording.dynamics),
    fastestEfforts: distance && steps ? findFastestEfforts(distance, steps) : [],
  };
}
