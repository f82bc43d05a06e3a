import type { DistanceSample } from '@/src/types/workout';

import { createInterpolator, getLast, type Curve } from './curve';
import { findInlierSpans } from './outliers';
import { sortSamples, type Timeline } from './timeline';
import { MOVEMENT_LIMIT } from './track';

/** Makes a decrease an impossible change even between samples that are minutes apart. */
const DECREASE_WEIGHT = 100;

/** Returns metres by active second: non-decreasing, without the start and without outliers. */
export function cleanDistanceSamples(samples: DistanceSample[], timeline: Timeline): Curve {
  const { start, end } = timeline;
  const sorted = sortSamples(
    samples.filter(
      ({ timestamp, cumulativeM }) =>
        timestamp > start && timestamp <= end && cumulativeM >= 0 && cumulativeM < Infinity,
    ),
  );
  const getActiveSec = createInterpolator(timeline.clock);
  const timesSec = sorted.map(({ timestamp }) => getActiveSec(timestamp));
  const measureChange = (from: number, to: number) => {
    const changeM = sorted[to].cumulativeM - sorted[from].cumulativeM;
    return changeM >= 0 ? changeM : -changeM * DECREASE_WEIGHT;
  };

  const xs: number[] = [];
  const ys: number[] = [];
  let previousSec = 0;
  let previousM = 0;
  let offsetM = 0;
  for (const span of findInlierSpans(timesSec, measureChange, MOVEMENT_LIMIT)) {
    const isCounterReset =
      span.isAfterJump && sorted[span.first].cumulativeM < (previousM - offsetM) / 2;
    if (isCounterReset) offsetM = previousM;
    for (let index = span.first; index <= span.last; index++) {
      const distanceM = offsetM + sorted[index].cumulativeM;
      if (timesSec[index] <= previousSec || distanceM < previousM) continue;
      previousSec = timesSec[index];
      previousM = distanceM;
      xs.push(previousSec);
      ys.push(previousM);
    }
  }
  return getLast(ys) > 0 ? { xs, ys } : { xs: [], ys: [] };
}
