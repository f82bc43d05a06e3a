import { formatPeriodLabel } from '@/src/features/periods/periodLabel';
import { getLastDay, type PeriodRange } from '@/src/features/periods/periodRange';
import type { DistanceUnit } from '@/src/types/settings';
import type { Workout } from '@/src/types/workout';
import { formatIsoDate, formatLongDate, formatShortDate } from '@/src/utils/formatDates';
import {
  formatCount,
  formatDistance,
  formatDuration,
  joinQuantity,
} from '@/src/utils/formatMetrics';
import { convertDistance } from '@/src/utils/units';

/** `fileName` has ASCII letters, digits and hyphens only: Android's viewer decodes no escapes. */
type ReportNames = { title: string; fileName: string; summary: string };

export function getRunReportNames(workout: Workout, unit: DistanceUnit): ReportNames {
  const { start, distanceM, durationSec } = workout;
  const extent = distanceM
    ? joinQuantity(formatDistance(distanceM, unit))
    : formatDuration(durationSec);
  const wholeDistance = Math.round(convertDistance(distanceM ?? 0, unit));
  const suffix = wholeDistance > 0 ? `-${wholeDistance}${unit}` : '';
  return {
    title: `Workout report: ${formatLongDate(start)}, ${extent}`,
    fileName: `runprint-${formatIsoDate(start)}${suffix}.pdf`,
    summary: `${formatShortDate(start)} · ${extent}`,
  };
}

export function getPeriodReportNames(range: PeriodRange, runCount: number): ReportNames {
  const label = formatPeriodLabel(range);
  const days = [new Date(range.from), getLastDay(range)].map(formatIsoDate);
  return {
    title: `Period report: ${label}`,
    fileName: `runprint-${days.join('-to-')}.pdf`,
    summary: `${label} · ${formatCount(runCount, 'run')}`,
  };
}
