import { bisectRight, min, sum } from 'd3-array';

import { createSplitBars, getBarFraction, type SplitBar } from '@/src/features/charts/splitBars';
import { formatElevationChange, STAGE_NAMES } from '@/src/features/workouts/runMetrics';
import type { IntervalStage, RunAnalysis } from '@/src/types/analysis';
import type { DistanceUnit } from '@/src/types/settings';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatElevation,
  formatInteger,
  formatPace,
  joinQuantity,
} from '@/src/utils/formatMetrics';
import { getPaceSecPerKm } from '@/src/utils/units';

import { html } from './markup';
import { createNoticeSection, type Section } from './section';
import { createTableSection, formatOptional, renderBar, type Table } from './table';

/** From each of these row counts on, a table has one more track. */
const SPLIT_TRACK_THRESHOLDS = [8, 171];
const STAGE_TRACK_THRESHOLDS = [61];

/** With both tables at these limits, a run takes six pages. */
const MAX_SPLIT_COUNT = 450;
const MAX_STAGE_COUNT = 200;

/** By track count, starting with one track. */
const STAGE_COLUMN_WIDTHS = [
  { index: 28, name: 80, time: 60, distance: 90, pace: 90, heartRate: 44 },
  { index: 24, name: 56, time: 46, distance: 62, pace: 64, heartRate: 32 },
];

export function createSplitsTable({ splits, unit }: RunAnalysis): Table<SplitBar> {
  const bars = createSplitBars(splits, unit);
  const fastest = bars.find(({ isFastest }) => isFastest);
  return {
    title: 'Splits',
    note: fastest ? `fastest ${joinQuantity(formatPace(fastest.split.paceSecPerKm, unit))}` : '',
    rows: bars,
    isHighlighted: ({ isFastest }) => isFastest,
    columns: [
      { header: unit, width: 28, isLeftAligned: true, getCell: ({ label }) => label },
      {
        header: 'Pace',
        width: 42,
        getCell: ({ split }) => formatPace(split.paceSecPerKm, unit).value,
      },
      { header: '', getCell: ({ fraction }) => renderBar(fraction) },
      {
        header: 'bpm',
        width: 34,
        getCell: ({ split }) => formatOptional(split.avgHeartRate, formatInteger),
      },
      {
        header: `Elev ${formatElevation(0, unit).unit}`,
        width: 48,
        getCell: ({ split }) =>
          formatOptional(split.elevDeltaM, (deltaM) => formatElevationChange(deltaM, unit).value),
      },
    ],
  };
}

/** Formats "5 work stages · 5.00 km · 4:01 /km". */
function describeWorkStages(stages: IntervalStage[], unit: DistanceUnit): string {
  const workStages = stages.filter(({ kind }) => kind === 'work');
  if (workStages.length === 0) return '';
  const count = formatCount(workStages.length, 'work stage');
  const durationSec = sum(workStages, (stage) => stage.durationSec);
  const distanceM = sum(workStages, (stage) => stage.distanceM);
  const paceSecPerKm = getPaceSecPerKm(durationSec, distanceM);
  if (paceSecPerKm === null || workStages.some((stage) => stage.distanceM === null)) {
    return `${count} · ${formatDuration(durationSec)}`;
  }
  const totals = [formatDistance(distanceM, unit), formatPace(paceSecPerKm, unit)];
  return [count, ...totals.map(joinQuantity)].join(' · ');
}

function createStagesTable(
  { stages, unit }: RunAnalysis,
  trackCount: number,
): Table<IntervalStage> {
  const widths = STAGE_COLUMN_WIDTHS[trackCount - 1];
  const fastestPace = min(stages, ({ paceSecPerKm }) => paceSecPerKm);
  return {
    title: 'Interval stages',
    note: describeWorkStages(stages, unit),
    rows: stages,
    isHighlighted: ({ kind }) => kind === 'work',
    columns: [
      { header: '#', width: widths.index, isLeftAligned: true, getCell: ({ index }) => index },
      {
        header: 'Stage',
        width: widths.name,
        isLeftAligned: true,
        getCell: ({ kind }) =>
          html`<div class="${kind === 'work' ? 'strong' : 'text'}">${STAGE_NAMES[kind]}</div>`,
      },
      {
        header: 'Time',
        width: widths.time,
        getCell: ({ durationSec }) => formatDuration(durationSec),
      },
      {
        header: 'Distance',
        width: widths.distance,
        getCell: ({ distanceM }) =>
          formatOptional(distanceM, (value) => joinQuantity(formatDistance(value, unit))),
      },
      {
        header: 'Pace',
        width: widths.pace,
        getCell: ({ paceSecPerKm }) =>
          formatOptional(paceSecPerKm, (value) => joinQuantity(formatPace(value, unit))),
      },
      {
        header: '',
        getCell: ({ paceSecPerKm }) =>
          paceSecPerKm && fastestPace ? renderBar(getBarFraction(paceSecPerKm, fastestPace)) : '',
      },
      {
        header: 'bpm',
        width: widths.heartRate,
        getCell: ({ avgHeartRate }) => formatOptional(avgHeartRate, formatInteger),
      },
    ],
  };
}

function countTracks(thresholds: number[], rowCount: number): number {
  return 1 + bisectRight(thresholds, rowCount);
}

/** The table, cut to `maxRowCount` rows, and a notice if any row is left out. */
function createBoundedSections<Row>(
  table: Table<Row>,
  trackCount: number,
  maxRowCount: number,
): Section[] {
  const { rows, title } = table;
  if (rows.length === 0) return [];
  const section = createTableSection({ ...table, rows: rows.slice(0, maxRowCount) }, trackCount);
  if (rows.length <= maxRowCount) return [section];
  const notice =
    `There is room for the first ${formatInteger(maxRowCount)} of ${formatInteger(rows.length)} ` +
    `${title.toLowerCase()}. Open this run in Runprint to see them all.`;
  return [section, createNoticeSection(notice)];
}

export function createSplitsSections(analysis: RunAnalysis): Section[] {
  const trackCount = countTracks(SPLIT_TRACK_THRESHOLDS, analysis.splits.length);
  return createBoundedSections(createSplitsTable(analysis), trackCount, MAX_SPLIT_COUNT);
}

export function createStagesSections(analysis: RunAnalysis): Section[] {
  const trackCount = countTracks(STAGE_TRACK_THRESHOLDS, analysis.stages.length);
  const table = createStagesTable(analysis, trackCount);
  return createBoundedSections(table, trackCount, MAX_STAGE_COUNT);
}
