import type { DistanceSample } from '@/src/types/workout';

import { createInterpolator, type Curve } from './curve';
import { findInlierSpans } from './outliers';
import { sortSamples, type Timeline } from './timeline';
import { MOVEMENT_LIMIT, removeStaleSamples } from './track';

/** Returns metres by active second: non-decreasing, without the start and without outliers. */
export function cleanDistanceSamples(samples: DistanceSample[], timeline: Timeline): Curve {
  const { start, end } = timeline;
  const sorted = sortSamples(
    samples.filter(
      ({ timestamp, cumulativeM }) =>
        timestamp > start && timestamp <= end && cumulativeM > 0 && cumulativeM < Infinity,
    ),
  );
  const updates = removeStaleSamples(
    sorted,
    (previous, sample) => sample.cumulativeM === previous.cumulativeM,
    (previous, sample) => sample.cumulativeM - previous.cumulativeM,
  );
  const getActiveSec = createInterpolator(timeline.clock);
  const timesSec = updates.map(({ timestamp }) => getActiveSec(timestamp));
  const distancesM = updates.map(({ cumulativeM }) => cumulativeM);
  const measureChange = (from: number, to: number) => {
    const changeM = distancesM[to] - distancesM[from];
    // A decrease to almost zero is a small jump: the counter has restarted.
    return changeM >= 0 ? changeM : Math.max(changeM, -distancesM[to]);
  };
  const spans = findInlierSpans(timesSec, measureChange, MOVEMENT_LIMIT);

  const xs: number[] = [];
  const ys: number[] = [];
  let previousSec = 0;
  let previousM = 0;
  let offsetM = 0;
  for (const { first, last, isAfterJump } of spans) {
    const isCounterReset = isAfterJump && distancesM[first] < (previousM - offsetM) / 2;
    if (isCounterReset) offsetM = previousM;
    for (let index = first; index <= last; index++) {
      const distanceM = offsetM + distancesM[index];
      if (timesSec[index] <= previousSec || distanceM < previousM) continue;
      previousSec = timesSec[index];
      previousM = distanceM;
      xs.push(previousSec);
      ys.push(previousM);
    }
  }
  return { xs, ys };
}
