import { sum } from 'd3-array';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { getDistanceBuckets } from '@/src/features/periods/distanceBuckets';
import { formatPeriodLabel } from '@/src/features/periods/periodLabel';
import { getLastDay, type PeriodRange } from '@/src/features/periods/periodRange';
import { getPeriodTotals } from '@/src/features/periods/periodTotals';
import type { ReportContext } from '@/src/types/report';
import type { DistanceUnit } from '@/src/types/settings';
import type { Workout } from '@/src/types/workout';
import { formatLongDate } from '@/src/utils/formatDates';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatElevation,
  formatInteger,
  formatPace,
  type Quantity,
} from '@/src/utils/formatMetrics';

import { countPages } from '../pagination';
import { findBestEfforts, findBestRuns, type PeriodBest, type PeriodEntry } from '../periodBests';
import { createDistanceChartSections } from './distanceChart';
import type { Markup } from './markup';
import { createHeadlineSection, createTileSections, type Metric, type TileGroup } from './metrics';
import { PAGE_BODY_HEIGHTS } from './pageGeometry';
import { renderPages } from './pages';
import { createRunListTable } from './runListTable';
import { createEffortMetric } from './runPages';
import { createNoticeSection, type Section } from './section';
import { createTableSection } from './table';

type PeriodSummary = Pick<ReportContext, 'settings' | 'locale'> & {
  range: PeriodRange;
  entries: PeriodEntry[];
};

const toQuantity = (value: string): Quantity => ({ value, unit: '' });

function getTotalMetrics(workouts: Workout[], unit: DistanceUnit): Metric[] {
  const { runCount, distanceM, durationSec, paceSecPerKm } = getPeriodTotals(workouts);
  const elevationGainM = sum(workouts, (workout) => workout.elevationGainM);
  const metrics = [
    { label: 'Runs', quantity: toQuantity(formatInteger(runCount)) },
    distanceM > 0 && { label: 'Distance', quantity: formatDistance(distanceM, unit) },
    { label: 'Time', quantity: toQuantity(formatDuration(durationSec)) },
    paceSecPerKm !== null && { label: 'Average pace', quantity: formatPace(paceSecPerKm, unit) },
    elevationGainM > 0 && { label: 'Elev. gain', quantity: formatElevation(elevationGainM, unit) },
  ];
  return metrics.filter((metric) => metric !== false);
}

function getBestGroups(
  { range, entries, settings: { unit } }: PeriodSummary,
  getPageNumber: (entry: PeriodEntry) => number,
): TileGroup[] {
  const datePattern = isSameYear(range.from, getLastDay(range)) ? 'd MMM' : 'd MMM yyyy';
  const describeEntry = (entry: PeriodEntry) =>
    `${format(entry.workout.start, datePattern)} · p. ${getPageNumber(entry)}`;
  const createMetric = (
    label: string,
    best: PeriodBest | undefined,
    formatValue: (value: number, unit: DistanceUnit) => Quantity,
  ) =>
    best
      ? [{ label, quantity: formatValue(best.value, unit), note: describeEntry(best.entry) }]
      : [];
  const { distance, duration, pace, elevationGain } = findBestRuns(entries);

  return [
    {
      title: 'Best runs',
      metrics: [
        ...createMetric('Longest distance', distance, formatDistance),
        ...createMetric('Longest time', duration, (sec) => toQuantity(formatDuration(sec))),
        ...createMetric('Fastest pace', pace, formatPace),
        ...createMetric('Most climbing', elevationGain, formatElevation),
      ],
    },
    {
      title: 'Fastest efforts',
      metrics: findBestEfforts(entries).map(({ entry, effort }) => ({
        ...createEffortMetric(effort, unit),
        note: describeEntry(entry),
      })),
    },
  ];
}

function createNoticeSections(entries: PeriodEntry[]): Section[] {
  const unreadableCount = entries.filter(({ isReadable }) => !isReadable).length;
  if (unreadableCount === 0) return [];
  return [
    createNoticeSection(
      `The details of ${formatCount(unreadableCount, 'run')} could not be read. ` +
        'Distance and time are complete, but elevation gain and fastest efforts may not be.',
    ),
  ];
}

function createSections(summary: PeriodSummary, summaryPageCount: number): Section[] {
  const { range, entries, settings, locale } = summary;
  const workouts = entries.map(({ workout }) => workout);
  const buckets = getDistanceBuckets(workouts, range, locale.weekStartsOn);
  const getPageNumber = ({ pageOffset }: PeriodEntry) => summaryPageCount + pageOffset + 1;
  return [
    createHeadlineSection(getTotalMetrics(workouts, settings.unit)),
    ...createNoticeSections(entries),
    ...createDistanceChartSections(buckets, settings.unit),
    ...createTileSections(getBestGroups(summary, getPageNumber)),
    createTableSection(createRunListTable({ ...summary, getPageNumber })),
  ];
}

/** The pages that precede the runs: totals, distance chart, bests and the list of runs. */
export function renderPeriodPages(summary: PeriodSummary): Promise<Markup[]> {
  const { range } = summary;
  // Page numbers depend on this count, but they do not affect the layout.
  const summaryPageCount = countPages(createSections(summary, 0), PAGE_BODY_HEIGHTS);
  const heading = {
    label: 'Period report',
    title: formatPeriodLabel(range),
    subtitle: [new Date(range.from), getLastDay(range)].map(formatLongDate).join(' – '),
  };
  return renderPages({ heading, sections: createSections(summary, summaryPageCount) });
}
