import type { RunRecording, TimeRange } from '@/src/types/workout';

import { findStandstills } from './standstills';
import {
  createTimeline,
  sortLongestFirst,
  subtractRanges,
  sumDurationsSec,
  type Timeline,
} from './timeline';

/** Rounded times explain a difference up to this size, and a further second per pause. */
const DURATION_TOLERANCE_SEC = 5;

function mergePauses(range: TimeRange, pauses: TimeRange[]): TimeRange[] {
  return subtractRanges(range, subtractRanges(range, pauses));
}

/** Takes `candidates` in order until they last `totalSec`, shortening the last one. */
function takeDuration(candidates: TimeRange[], totalSec: number): TimeRange[] {
  let remainingMs = totalSec * 1000;
  return candidates.flatMap(({ start, end }) => {
    const takenMs = Math.min(end - start, remainingMs);
    remainingMs -= takenMs;
    return takenMs > 0 ? { start, end: start + takenMs } : [];
  });
}

/** Returns the stored pauses if they agree with the stored duration, or else the likeliest ones. */
function reconcilePauses(recording: RunRecording, range: TimeRange): TimeRange[] {
  const pausedSec = sumDurationsSec([range]) - recording.workout.durationSec;
  const stored = mergePauses(range, recording.pauses);
  const surplusSec = sumDurationsSec(stored) - pausedSec;
  if (Math.abs(surplusSec) <= DURATION_TOLERANCE_SEC + stored.length) return stored;

  // With too much paused time, a pause that lasts to the end has lost its resume event.
  const closed = recording.pauses.filter(({ end }) => end < range.end);
  const trusted = surplusSec > 0 ? mergePauses(range, closed) : stored;
  const standstills = findStandstills(recording, range).flatMap((standstill) =>
    subtractRanges(standstill, trusted),
  );
  return takeDuration([...sortLongestFirst(trusted), ...standstills], pausedSec);
}

/** The timeline lasts exactly the stored duration, or the unpaused time if none is stored. */
export function createRunTimeline(recording: RunRecording): Timeline {
  const { start, end, durationSec } = recording.workout;
  const range = { start: start.getTime(), end: end.getTime() };
  if (!(durationSec > 0 && durationSec < Infinity)) return createTimeline(range, recording.pauses);
  range.end = Math.max(range.end, range.start + durationSec * 1000);
  return createTimeline(range, reconcilePauses(recording, range), durationSec);
}
