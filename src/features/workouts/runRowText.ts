import type { DistanceUnit } from '@/src/types/settings';
import type { Workout } from '@/src/types/workout';
import { formatClockTime, formatLongDate, formatShortDate } from '@/src/utils/formatDates';
import {
  formatDistance,
  formatDuration,
  formatPace,
  joinQuantity,
  type Quantity,
} from '@/src/utils/formatMetrics';
import { getPaceSecPerKm } from '@/src/utils/units';

export type RunRowText = {
  caption: string;
  /** The distance, or the duration of a run without one. */
  headline: Quantity;
  /** Null when it is the headline. */
  duration: string | null;
  pace: Quantity | null;
  accessibilityLabel: string;
};

export function formatRunRow(
  workout: Workout,
  unit: DistanceUnit,
  uses24HourClock: boolean,
): RunRowText {
  const time = formatClockTime(workout.start, uses24HourClock);
  const duration = formatDuration(workout.durationSec);
  const distance = workout.distanceM ? formatDistance(workout.distanceM, unit) : null;
  const paceSecPerKm = getPaceSecPerKm(workout.durationSec, workout.distanceM);
  const pace = paceSecPerKm === null ? null : formatPace(paceSecPerKm, unit);

  const captionParts = [formatShortDate(workout.start), time, workout.isIndoor && 'Indoor'];
  const labelParts = [
    `${formatLongDate(workout.start)} at ${time}`,
    workout.isIndoor && 'indoor',
    distance && joinQuantity(distance),
    `time ${duration}`,
    pace && `pace ${joinQuantity(pace)}`,
    workout.hasRoute && 'route',
    workout.avgHeartRate && 'heart rate',
    workout.hasIntervals && 'intervals',
  ];
  return {
    caption: captionParts.filter(Boolean).join(' · '),
    headline: distance ?? { value: duration, unit: '' },
    duration: distance ? duration : null,
    pace,
    accessibilityLabel: labelParts.filter(Boolean).join(', '),
  };
}
