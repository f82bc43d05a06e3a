import { min } from 'd3-array';

import type { IntervalStage } from '@/src/types/analysis';
import type { StageKind } from '@/src/types/workout';

import { getBarFraction } from './splitBars';

/** Heights for a run in which no stage has a pace. */
const FRACTIONS_BY_KIND: Record<StageKind, number> = {
  warmup: 0.5,
  work: 1,
  recovery: 0.3,
  cooldown: 0.5,
};

/** One bar height from 0 to 1 per stage. A faster stage has a taller bar. */
export function getStageBarFractions(stages: IntervalStage[]): number[] {
  const fastestPace = min(stages, ({ paceSecPerKm }) => paceSecPerKm);
  return stages.map(({ kind, paceSecPerKm }) =>
    fastestPace === undefined
      ? FRACTIONS_BY_KIND[kind]
      : getBarFraction(paceSecPerKm ?? Infinity, fastestPace),
  );
}
