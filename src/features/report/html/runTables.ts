import { min, sum } from 'd3-array';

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
import { formatOptional, renderBar, type Table } from './table';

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

export function createStagesTable({ stages, unit }: RunAnalysis): Table<IntervalStage> {
  const fastestPace = min(stages, ({ paceSecPerKm }) => paceSecPerKm);
  return {
    title: 'Interval stages',
    note: describeWorkStages(stages, unit),
    rows: stages,
    isHighlighted: ({ kind }) => kind === 'work',
    columns: [
      { header: '#', width: 28, isLeftAligned: true, getCell: ({ index }) => index },
      {
        header: 'Stage',
        width: 80,
        isLeftAligned: true,
        getCell: ({ kind }) =>
          html`<div class="${kind === 'work' ? 'strong' : 'text'}">${STAGE_NAMES[kind]}</div>`,
      },
      { header: 'Time', width: 60, getCell: ({ durationSec }) => formatDuration(durationSec) },
      {
        header: 'Distance',
        width: 90,
        getCell: ({ distanceM }) =>
          formatOptional(distanceM, (value) => joinQuantity(formatDistance(value, unit))),
      },
      {
        header: 'Pace',
        width: 90,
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
        width: 44,
        getCell: ({ avgHeartRate }) => formatOptional(avgHeartRate, formatInteger),
      },
    ],
  };
}
