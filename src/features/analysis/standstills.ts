import { cumsum } from 'd3-array';

import type { RunRecording, TimeRange } from '@/src/types/workout';

import { getLast, type Curve } from './curve';
import { cleanDistanceSamples } from './distanceSamples';
import { getDistanceM } from './geodesy';
import { STANDSTILL_SPEED_FRACTION } from './pace';
import { createTimeline } from './timeline';
import { cleanRoute } from './track';

/** Returns metres by second since the start, from the route or the samples, whichever is denser. */
function measureProgress(recording: RunRecording, range: TimeRange): Curve {
  const timeline = createTimeline(range, []);
  const samples = cleanDistanceSamples(recording.distanceSamples, timeline);
  const { points, timesSec } = cleanRoute(recording.route, timeline);
  // The samples are free of GPS jitter, so the route must be much denser to be the better source.
  if (points.length <= 2 * samples.xs.length) return samples;
  const stepsM = points.map((point, index) => getDistanceM(points[index - 1] ?? point, point));
  return { xs: timesSec, ys: Array.from(cumsum(stepsM)) };
}

/** Returns the times at which the runner did not move, in order. They can overlap stored pauses. */
export function findStandstills(recording: RunRecording, range: TimeRange): TimeRange[] {
  const { xs, ys } = measureProgress(recording, range);
  if (xs.length < 2) return [];
  const meanSpeedMps = getLast(ys) / recording.workout.durationSec;
  const toTimestamp = (timeSec: number) => range.start + timeSec * 1000;

  const standstills: TimeRange[] = [];
  for (let index = 1; index < xs.length; index++) {
    const movingSec = (ys[index] - ys[index - 1]) / meanSpeedMps;
    if (!(movingSec < STANDSTILL_SPEED_FRACTION * (xs[index] - xs[index - 1]))) continue;
    const previous = getLast(standstills);
    const end = toTimestamp(xs[index]);
    if (previous?.end === toTimestamp(xs[index - 1])) previous.end = end;
    else standstills.push({ start: toTimestamp(xs[index - 1] + movingSec), end });
  }
  return [...standstills, { start: toTimestamp(getLast(xs)), end: range.end }];
}
