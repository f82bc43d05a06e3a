import { max } from 'd3-array';

import type { RunAnalysis } from '@/src/types/analysis';
import type { DistanceUnit } from '@/src/types/settings';
import type { RunRecording } from '@/src/types/workout';

import { createDistanceCurve, getTotalDistanceM } from './distanceCurve';
import { cleanDistanceSamples } from './distanceSamples';
import { cleanAltitudes, smoothAltitudes, sumClimbsM } from './elevation';
import { findFastestEfforts } from './fastestEfforts';
import { cleanHeartRate, getMeanHeartRate } from './heartRate';
import { createPaceCurve, resampleDistance } from './pace';
import { createMarkedRoute } from './routeShape';
import { createDistanceSeries, createSeries } from './series';
import { createSplits } from './splits';
import { createStages } from './stages';
import { createTimeline } from './timeline';
import { cleanRoute } from './track';
import { measureTrack } from './trackDistance';

export function analyzeRun(recording: RunRecording, unit: DistanceUnit): RunAnalysis {
  const { workout } = recording;
  const { durationSec } = workout;
  const range = { start: workout.start.getTime(), end: workout.end.getTime() };
  const timeline = createTimeline(range, recording.pauses, durationSec);
  const track = cleanRoute(recording.route, timeline);
  const sources = {
    samples: cleanDistanceSamples(recording.distanceSamples, timeline),
    route: track.points.length > 1 ? measureTrack(track, durationSec) : null,
    storedTotalM: workout.distanceM,
    durationSec,
  };
  const distance = createDistanceCurve(sources);
  const heartRate = cleanHeartRate(recording.heartRate, timeline);
  const altitudes = cleanAltitudes(track);
  const altitude = altitudes.xs.length > 1 ? smoothAltitudes(altitudes) : null;
  const route = sources.route && distance && createMarkedRoute(track, distance, unit);
  const stages = createStages(recording.stages, { timeline, distance, heartRate });
  const steps = distance && resampleDistance(distance);
  return {
    workout: {
      ...workout,
      distanceM: getTotalDistanceM(sources) || workout.distanceM,
      avgHeartRate: workout.avgHeartRate ?? getMeanHeartRate(heartRate, 0, durationSec),
      elevationGainM: workout.elevationGainM ?? (altitude && sumClimbsM(altitude.ys)),
      hasIntervals: stages.length > 0,
    },
    unit,
    route,
    splits: distance ? createSplits({ distance, heartRate, altitude }, unit) : [],
    elevationLossM: altitude && sumClimbsM(altitude.ys.map((value) => -value)),
    maxHeartRate: max(heartRate.ys) ?? null,
    paceSeries: steps && createSeries('distance', createPaceCurve(steps)),
    heartRateSeries: createSeries('time', heartRate),
    elevationSeries: altitude && distance && createDistanceSeries(altitude, distance),
    stages,
    dynamics: recording.dynamics,
    fastestEfforts: steps ? findFastestEfforts(steps) : [],
  };
}
