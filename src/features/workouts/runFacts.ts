import { isSameDay } from 'date-fns/isSameDay';

import type { Workout } from '@/src/types/workout';
import { formatClockTime, formatLongDate, formatShortDate } from '@/src/utils/formatDates';
import { formatDuration } from '@/src/utils/formatMetrics';

export type RunFact = { label: string; value: string };

/** A smaller difference between elapsed and active time is rounding, not a pause. */
const MIN_PAUSE_SEC = 5;

/** Elapsed time less active time. It is 0 for a run without a pause. */
export function getPausedSec({ start, end, durationSec }: Workout): number {
  const pausedSec = (end.getTime() - start.getTime()) / 1000 - durationSec;
  return pausedSec >= MIN_PAUSE_SEC ? pausedSec : 0;
}

/** When the run took place and which apps recorded it. */
export function getRunFacts(
  workout: Workout,
  duplicateSourceNames: string[],
  uses24HourClock: boolean,
): RunFact[] {
  const { start, end, durationSec, sourceName } = workout;
  const pausedSec = getPausedSec(workout);
  const finishDay = isSameDay(start, end) ? '' : `${formatShortDate(end)}, `;
  return [
    { label: 'Date', value: formatLongDate(start) },
    { label: 'Start', value: formatClockTime(start, uses24HourClock) },
    { label: 'Finish', value: finishDay + formatClockTime(end, uses24HourClock) },
    {
      label: 'Time with pauses',
      value: pausedSec > 0 ? formatDuration(durationSec + pausedSec) : '',
    },
    { label: 'Source', value: sourceName },
    { label: 'Also recorded by', value: duplicateSourceNames.join(', ') },
  ].filter(({ value }) => value !== '');
}
