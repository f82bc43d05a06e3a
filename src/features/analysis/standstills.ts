import { cumsum, sort } from 'd3-array';

import type { RunRecording, TimeRange } from '@/src/types/workout';

import { getLast, type Curve } from './curve';
import { cleanDistanceSamples } from './distanceSamples';
import { measureStepsM } from './geodesy';
import { STANDSTILL_SPEED_FRACTION } from './pace';
import { createTimeline, sortLongestFirst } from './timeline';
import { cleanRoute } from './track';
import { findGapIndices } from './trackDistance';

/** Returns metres by second since the start, from the route or the samples, whichever is denser. */
function measureProgress(recording: RunRecording, range: TimeRange): Curve {
  const timeline = createTimeline(range, []);
  const samples = cleanDistanceSamples(recording.distanceSamples, timeline);
  // The samples are free of GPS jitter, so the route must be much denser to be the better source.
  if (recording.route.length <= 2 * samples.xs.length) return samples;
  const { points, timesSec } = cleanRoute(recording.route, timeline);
  return { xs: timesSec, ys: Array.from(cumsum(measureStepsM(points))) };
}

/**
 * Returns the times at which the runner did not move, the likeliest pauses first. Watches record
 * nothing while paused, so gaps in the recording come before recorded standstills.
 */
export function findStandstills(recording: RunRecording, range: TimeRange): TimeRange[] {
  const { xs, ys } = measureProgress(recording, range);
  if (xs.length < 2) return [];
  const meanSpeedMps = getLast(ys) / recording.workout.durationSec;
  const toRange = (fromSec: number, toSec: number) => ({
    start: range.start + fromSec * 1000,
    end: range.start + toSec * 1000,
  });
  const getStep = (index: number) => toRange(xs[index - 1], xs[index]);
  const getMovingSec = (index: number) => (ys[index] - ys[index - 1]) / meanSpeedMps;
  const getIdleSec = (index: number) => xs[index] - xs[index - 1] - getMovingSec(index);

  const gapIndices = new Set(findGapIndices(xs).filter((index) => getIdleSec(index) > 0));
  const recorded: TimeRange[] = [];
  for (let index = 1; index < xs.length; index++) {
    const isStanding =
      getMovingSec(index) < STANDSTILL_SPEED_FRACTION * (xs[index] - xs[index - 1]);
    if (!isStanding || gapIndices.has(index)) continue;
    const step = getStep(index);
    if (getLast(recorded)?.end === step.start) getLast(recorded).end = step.end;
    else recorded.push(step);
  }
  return [
    ...sort(gapIndices, (index) => -getIdleSec(index)).map(getStep),
    toRange(getLast(xs), (range.end - range.start) / 1000),
    ...sortLongestFirst(recorded),
  ];
}
