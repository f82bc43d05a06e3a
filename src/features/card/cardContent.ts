import { range, sum } from 'd3-array';
import { format } from 'date-fns/format';

import { trimRouteEnds } from '@/src/features/analysis/routeShape';
import { createSplitBars, getBarFraction } from '@/src/features/charts/splitBars';
import { getDynamicsMetrics, getHeadlineMetrics } from '@/src/features/workouts/runMetrics';
import type { RunAnalysis, Split } from '@/src/types/analysis';
import type { CardContent, CardSplit } from '@/src/types/card';
import type { DistanceUnit } from '@/src/types/settings';
import { formatIsoDate } from '@/src/utils/formatDates';
import { formatDistance, formatPace } from '@/src/utils/formatMetrics';

export const MAX_SPLIT_COUNT = 14;

const SPLIT_GROUP_SIZES = [1, 2, 5, 10, 20, 50];

/** Merges consecutive splits of a long run. Each label is the distance at the end of its group. */
function createCardSplits(splits: Split[], unit: DistanceUnit): CardSplit[] {
  const minGroupSize = Math.ceil(splits.length / MAX_SPLIT_COUNT);
  const groupSize = SPLIT_GROUP_SIZES.find((size) => size >= minGroupSize) ?? minGroupSize;
  const bars = createSplitBars(splits, unit);
  const totalDistanceM = sum(splits, ({ distanceM }) => distanceM);

  const groups = range(0, bars.length, groupSize).map((startIndex) => {
    const group = bars.slice(startIndex, startIndex + groupSize);
    const { isPartial, label } = group[group.length - 1];
    const distanceKm = sum(group, ({ split }) => split.distanceM) / 1000;
    return {
      label: isPartial ? formatDistance(totalDistanceM, unit, 2).value : label,
      paceSecPerKm: sum(group, ({ split }) => split.durationSec) / distanceKm,
      isPartial: isPartial && group.length === 1,
    };
  });
  // A sprint over the last few metres would shorten every other bar.
  const fastestPace = Math.min(
    ...groups.filter(({ isPartial }) => !isPartial).map(({ paceSecPerKm }) => paceSecPerKm),
  );
  return groups.map(({ label, paceSecPerKm }) => ({
    label,
    pace: formatPace(paceSecPerKm, unit).value,
    fraction: getBarFraction(paceSecPerKm, fastestPace),
  }));
}

export function createCardContent(
  { workout, unit, route, splits, elevationSeries, dynamics }: RunAnalysis,
  { hideRouteEnds }: { hideRouteEnds: boolean },
): CardContent {
  const quantities = getHeadlineMetrics(workout, unit).map(({ key, quantity }) => [key, quantity]);
  const hasProfile = elevationSeries !== null && elevationSeries.points.length > 1;
  return {
    ...Object.fromEntries(quantities),
    cadence: getDynamicsMetrics(dynamics, unit).find(({ key }) => key === 'cadence')?.quantity,
    date: format(workout.start, 'EEE d MMM yyyy'),
    isoDate: formatIsoDate(workout.start),
    route: (route && hideRouteEnds ? trimRouteEnds(route) : route) ?? undefined,
    splits: splits.length > 1 ? createCardSplits(splits, unit) : undefined,
    elevationProfile: hasProfile ? elevationSeries : undefined,
  };
}
