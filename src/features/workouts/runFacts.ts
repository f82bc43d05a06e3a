import { isSameDay } from 'date-fns/isSameDay';

import type { Workout } from '@/src/types/workout';
import { formatClockTime, formatLongDate, formatShortDate } from '@/src/utils/formatDates';
import { formatDuration } from '@/src/utils/formatMetrics';

export type RunFact = { label: string; value: string };

/** A smaller difference between elapsed and active time is rounding, not a pause. */
const MIN_PAUSE_SEC = 5;

/** When the run took place and which apps recorded it. */
export function getRunFacts(
  workout: Workout,
  duplicateSourceNames: string[],
  uses24HourClock: boolean,
): RunFact[] {
  const { start, end, durationSec, sourceName } = workout;
  const elapsedSec = (end.getTime() - start.getTime()) / 1000;
  const hasPauses = elapsedSec - durationSec >= MIN_PAUSE_SEC;
  const finishDay = isSameDay(start, end) ? '' : `${formatShortDate(end)}, `;
  return [
    { label: 'Date', value: formatLongDate(start) },
    { label: 'Start', value: formatClockTime(start, uses24HourClock) },
    { label: 'Finish', value: finishDay + formatClockTime(end, uses24HourClock) },
    { label: 'Time with pauses', value: hasPauses ? formatDuration(elapsedSec) : '' },
    { label: 'Source', value: sourceName },
    { label: 'Also recorded by', value: duplicateSourceNames.join(', ') },
  ].filter(({ value }) => value !== '');
}
