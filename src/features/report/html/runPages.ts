import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { getRunCharts } from '@/src/features/charts/runCharts';
import { getPausedSec } from '@/src/features/workouts/runFacts';
import {
  formatRunType,
  getDynamicsMetrics,
  getHeadlineMetrics,
} from '@/src/features/workouts/runMetrics';
import type { FastestEffort, RunAnalysis } from '@/src/types/analysis';
import type { ReportContext } from '@/src/types/report';
import type { DistanceUnit } from '@/src/types/settings';
import type { Workout } from '@/src/types/workout';
import { formatClockTime, formatLongDate } from '@/src/utils/formatDates';
import { formatDuration, formatPace, joinQuantity } from '@/src/utils/formatMetrics';

import type { LoadMapBackground } from '../mapBackgrounds';
import { countPages } from '../pagination';
import type { ReportRun } from '../runReader';
import { html } from './markup';
import { createHeadlineSection, createTileSections, type Metric } from './metrics';
import { CONTENT_WIDTH, PAGE_BODY_HEIGHTS } from './pageGeometry';
import type { PageContent, PageHeading } from './pages';
import { createRouteMapSection } from './routeMap';
import { createSplitsSections, createSplitsTable, createStagesSections } from './runTables';
import { createBlockSection, createNoticeSection, type Section } from './section';
import { renderSeriesChart } from './seriesChart';
import { createSplitsBesideChartsSection } from './splitsBesideCharts';

export type RunPageOptions = Pick<ReportContext, 'settings' | 'locale'> & {
  /** Such as "Workout report" or "Run 3 of 12". */
  label: string;
  loadBackground: LoadMapBackground;
};

const CHART_HEIGHTS = { min: 120, max: 240 };
const MIN_MAP_HEIGHTS = { fullWidth: 320, twoColumns: 210 };
const MAX_SPLIT_COUNT_BESIDE_CHARTS = 32;

const UNREADABLE_NOTICE =
  'The details of this run could not be read. The totals above come from the list of runs.';
const MISSING_ROUTE_NOTICE =
  'The map is left out: the route of this run was not shared with Runprint or could not be read.';

function createHeading(workout: Workout, { label, locale }: RunPageOptions): PageHeading {
  const { start, end, sourceName } = workout;
  const [startTime, endTime] = [start, end].map((time) =>
    formatClockTime(time, locale.uses24HourClock),
  );
  const endDay = isSameDay(start, end) ? '' : ` on ${format(end, 'EEEE')}`;
  const pausedSec = getPausedSec(workout);
  const pause = pausedSec > 0 && ` · ${formatDuration(pausedSec)} paused`;
  return {
    label: `${label} · ${formatRunType(workout)}`,
    title: formatLongDate(start),
    // `bdi` keeps a right-to-left name from reordering the text around it.
    subtitle: html`${startTime} – ${endTime}${endDay}${pause} · Recorded by
      <bdi>${sourceName}</bdi>`,
  };
}

export function createEffortMetric(effort: FastestEffort, unit: DistanceUnit): Metric {
  return {
    label: effort.name,
    quantity: { value: formatDuration(effort.durationSec), unit: '' },
    note: joinQuantity(formatPace(effort.paceSecPerKm, unit)),
  };
}

function createMapSections(run: ReportRun, options: RunPageOptions, minHeight: number): Section[] {
  if (run.isRouteMissing) return [createNoticeSection(MISSING_ROUTE_NOTICE)];
  const route = run.analysis?.route;
  if (!route) return [];
  const { settings, loadBackground } = options;
  const { unit, hideRouteEndsOnReports: areEndsHidden } = settings;
  return [createRouteMapSection({ route, unit, areEndsHidden, loadBackground }, minHeight)];
}

function createFullWidthSections(analysis: RunAnalysis): Section[] {
  const { unit } = analysis;
  const chartSections = getRunCharts(analysis).map((chart) =>
    createBlockSection(CHART_HEIGHTS, (height) =>
      renderSeriesChart(chart, unit, { width: CONTENT_WIDTH, height }),
    ),
  );
  return [...chartSections, ...createSplitsSections(analysis)];
}

/** Returns null for a run with too few charts or too many splits to set them side by side. */
function createTwoColumnSection(analysis: RunAnalysis): Section | null {
  const { unit, splits } = analysis;
  const charts = getRunCharts(analysis);
  const canShareRow =
    charts.length > 1 && splits.length > 0 && splits.length <= MAX_SPLIT_COUNT_BESIDE_CHARTS;
  return canShareRow
    ? createSplitsBesideChartsSection(createSplitsTable(analysis), charts, unit)
    : null;
}

function createSections(run: ReportRun, options: RunPageOptions): Section[] {
  const { workout, analysis } = run;
  const { unit } = options.settings;
  const headline = createHeadlineSection(getHeadlineMetrics(workout, unit));
  if (!analysis) return [headline, createNoticeSection(UNREADABLE_NOTICE)];

  const { fastestEfforts, dynamics } = analysis;
  const efforts = fastestEfforts.map((effort) => createEffortMetric(effort, unit));
  const arrangeSections = (minMapHeight: number, splitsAndCharts: Section[]) => [
    headline,
    ...createMapSections(run, options, minMapHeight),
    ...createStagesSections(analysis),
    ...splitsAndCharts,
    ...createTileSections([
      { title: 'Fastest efforts', metrics: efforts },
      { title: 'Running dynamics', metrics: getDynamicsMetrics(dynamics, unit) },
    ]),
  ];
  const fitsOnePage = (sections: Section[]) => countPages(sections, PAGE_BODY_HEIGHTS) === 1;

  // Two columns are used only where they bring the run onto a single page.
  const fullWidth = arrangeSections(MIN_MAP_HEIGHTS.fullWidth, createFullWidthSections(analysis));
  const twoColumnSection = fitsOnePage(fullWidth) ? null : createTwoColumnSection(analysis);
  if (!twoColumnSection) return fullWidth;
  const twoColumns = arrangeSections(MIN_MAP_HEIGHTS.twoColumns, [twoColumnSection]);
  return fitsOnePage(twoColumns) ? twoColumns : fullWidth;
}

/** The page count does not depend on the result of `options.loadBackground`. */
export function createRunContent(run: ReportRun, options: RunPageOptions): PageContent {
  return { heading: createHeading(run.workout, options), sections: createSections(run, options) };
}
