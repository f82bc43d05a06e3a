import { least } from 'd3-array';

import type { Split } from '@/src/types/analysis';
import type { DistanceUnit } from '@/src/types/settings';
import { clamp } from '@/src/utils/clamp';
import { formatDistance } from '@/src/utils/formatMetrics';
import { METERS_PER_UNIT } from '@/src/utils/units';

export type SplitBar = {
  split: Split;
  /** The split's number, or the distance of a partial last split, such as "0.31". */
  label: string;
  /** Bar length from 0 to 1. A faster split has a longer bar. */
  fraction: number;
  isFastest: boolean;
  isPartial: boolean;
};

/** A shorter split would be labelled "0.99" or less. */
const FULL_SPLIT_FRACTION = 0.995;
const MIN_BAR_FRACTION = 0.04;

/** Lengths follow the square of the speed, which shows small differences without inflating noise. */
export function getBarFraction(paceSecPerKm: number, fastestPaceSecPerKm: number): number {
  return clamp((fastestPaceSecPerKm / paceSecPerKm) ** 2, MIN_BAR_FRACTION, 1);
}

/** A partial split counts as the fastest only when the run has no full split. */
export function createSplitBars(splits: Split[], unit: DistanceUnit): SplitBar[] {
  const isFull = ({ distanceM }: Split) => distanceM >= FULL_SPLIT_FRACTION * METERS_PER_UNIT[unit];
  const fastest = least(splits.filter(isFull), ({ paceSecPerKm }) => paceSecPerKm) ?? splits[0];

  return splits.map((split) => ({
    split,
    label: isFull(split) ? String(split.index) : formatDistance(split.distanceM, unit).value,
    fraction: getBarFraction(split.paceSecPerKm, fastest.paceSecPerKm),
    isFastest: split === fastest,
    isPartial: !isFull(split),
  }));
}
