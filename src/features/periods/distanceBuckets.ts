import { bisectRight } from 'd3-array';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';

import type { Workout } from '@/src/types/workout';

import {
  countDays,
  isInRange,
  MAX_PERIOD_DAY_COUNT,
  type PeriodRange,
  type WeekStart,
} from './periodRange';

export type DistanceBucket = PeriodRange & {
  distanceM: number;
  /** An axis label: "Mon", "14", "14 Jan", "Jan" or "2027". */
  label: string;
};

type BucketInterval = 'day' | 'week' | 'month' | 'year';

export type DistanceBuckets = { interval: BucketInterval; buckets: DistanceBucket[] };

function selectBucketRule(dayCount: number) {
  if (dayCount <= 7) return { interval: 'day', labelPattern: 'EEE' } as const;
  if (dayCount <= 31) return { interval: 'day', labelPattern: 'd' } as const;
  if (dayCount <= 184) return { interval: 'week', labelPattern: 'd MMM' } as const;
  if (dayCount <= MAX_PERIOD_DAY_COUNT) return { interval: 'month', labelPattern: 'MMM' } as const;
  return { interval: 'year', labelPattern: 'yyyy' } as const;
}

function listIntervalStarts(interval: BucketInterval, range: PeriodRange, weekStartsOn: WeekStart) {
  const bounds = { start: range.from, end: range.to - 1 };
  if (interval === 'day') return eachDayOfInterval(bounds);
  if (interval === 'week') return eachWeekOfInterval(bounds, { weekStartsOn });
  return interval === 'month' ? eachMonthOfInterval(bounds) : eachYearOfInterval(bounds);
}

/** Sums distance per day, week, month or year, in buckets that cover `range` exactly. */
export function getDistanceBuckets(
  workouts: readonly Workout[],
  range: PeriodRange,
  weekStartsOn: WeekStart,
): DistanceBuckets {
  const { interval, labelPattern } = selectBucketRule(countDays(range));
  const starts = listIntervalStarts(interval, range, weekStartsOn).map((start) =>
    Math.max(start.getTime(), range.from),
  );

  const buckets = starts.map((from, index) => ({
    from,
    to: starts[index + 1] ?? range.to,
    distanceM: 0,
    label: format(from, labelPattern),
  }));
  for (const { start, distanceM } of workouts) {
    if (!isInRange(start, range)) continue;
    buckets[bisectRight(starts, start.getTime()) - 1].distanceM += distanceM ?? 0;
  }
  return { interval, buckets };
}
