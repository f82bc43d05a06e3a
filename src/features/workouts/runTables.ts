import { createSplitBars } from '@/src/features/charts/splitBars';
import type { FastestEffort, IntervalStage, Split } from '@/src/types/analysis';
import type { DistanceUnit } from '@/src/types/settings';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatHeartRate,
  formatPace,
  joinQuantity,
  type Quantity,
} from '@/src/utils/formatMetrics';

import { formatElevationChange, STAGE_NAMES } from './runMetrics';

type TableRow = {
  /** The first cell names the row. */
  cells: string[];
  /** The row as one phrase with units, for a screen reader. */
  description: string;
  isHighlighted: boolean;
  /** Length of the pace bar from 0 to 1, in a table that has bars. */
  barFraction?: number;
};

export type Table = { summary: string; headers: string[]; rows: TableRow[] };

type Column = { header: string; name: string; quantities: (Quantity | null)[] };

const MISSING_VALUE = '–';

function createColumn(
  header: string,
  name: string,
  values: (number | null)[],
  format: (value: number) => Quantity,
): Column {
  return {
    header,
    name,
    quantities: values.map((value) => (value === null ? null : format(value))),
  };
}

const createTimeColumn = (items: { durationSec: number }[]) =>
  createColumn(
    'Time',
    'time',
    items.map(({ durationSec }) => durationSec),
    (durationSec) => ({ value: formatDuration(durationSec), unit: '' }),
  );

const createPaceColumn = (items: { paceSecPerKm: number | null }[], unit: DistanceUnit) =>
  createColumn(
    'Pace',
    'pace',
    items.map(({ paceSecPerKm }) => paceSecPerKm),
    (paceSecPerKm) => formatPace(paceSecPerKm, unit),
  );

const createHeartRateColumn = (items: { avgHeartRate: number | null }[]) =>
  createColumn(
    'HR',
    'heart rate',
    items.map(({ avgHeartRate }) => avgHeartRate),
    formatHeartRate,
  );

/** Appends `columns` to rows that hold their first cell. A column without any value is left out. */
function createTable(
  summary: string,
  firstHeader: string,
  rows: TableRow[],
  columns: Column[],
): Table {
  const recordedColumns = columns.filter(({ quantities }) => quantities.some(Boolean));
  return {
    summary,
    headers: [firstHeader, ...recordedColumns.map(({ header }) => header)],
    rows: rows.map((row, index) => {
      const cells = recordedColumns.map(
        ({ quantities }) => quantities[index]?.value ?? MISSING_VALUE,
      );
      const phrases = recordedColumns.flatMap(({ name, quantities }) => {
        const quantity = quantities[index];
        return quantity ? `${name} ${joinQuantity(quantity)}` : [];
      });
      return {
        ...row,
        cells: [...row.cells, ...cells],
        description: [row.description, ...phrases].join(', '),
      };
    }),
  };
}

export function createSplitsTable(splits: Split[], unit: DistanceUnit): Table {
  const unitName = unit === 'mi' ? 'Mile' : 'Kilometre';
  const bars = createSplitBars(splits, unit);
  const fastest = bars.find(({ isFastest }) => isFastest)?.split;
  const summary = fastest ? `fastest ${joinQuantity(formatPace(fastest.paceSecPerKm, unit))}` : '';
  const rows = bars.map(({ label, fraction, isFastest, isPartial }) => {
    const name = isPartial ? `Last ${label} ${unit}` : `${unitName} ${label}`;
    return {
      cells: [label],
      description: isFastest ? `${name}, fastest` : name,
      isHighlighted: isFastest,
      barFraction: fraction,
    };
  });
  return createTable(summary, unit, rows, [
    createPaceColumn(splits, unit),
    createHeartRateColumn(splits),
    createColumn(
      'Elev',
      'elevation',
      splits.map(({ elevDeltaM }) => elevDeltaM),
      (deltaM) => formatElevationChange(deltaM, unit),
    ),
  ]);
}

export function createStagesTable(stages: IntervalStage[], unit: DistanceUnit): Table {
  const workStages = stages.filter(({ kind }) => kind === 'work');
  const rows = stages.map((stage) => {
    const isWork = stage.kind === 'work';
    const name = isWork
      ? `${STAGE_NAMES.work} ${workStages.indexOf(stage) + 1}`
      : STAGE_NAMES[stage.kind];
    return { cells: [name], description: name, isHighlighted: isWork };
  });
  return createTable(formatCount(workStages.length, 'work stage'), 'Stage', rows, [
    createTimeColumn(stages),
    createColumn(
      unit,
      'distance',
      stages.map(({ distanceM }) => distanceM),
      (distanceM) => formatDistance(distanceM, unit),
    ),
    createPaceColumn(stages, unit),
    createHeartRateColumn(stages),
  ]);
}

export function createEffortsTable(efforts: FastestEffort[], unit: DistanceUnit): Table {
  const rows = efforts.map(({ name }) => ({
    cells: [name],
    description: `Fastest ${name}`,
    isHighlighted: false,
  }));
  return createTable(`pace per ${unit}`, 'Distance', rows, [
    createTimeColumn(efforts),
    createPaceColumn(efforts, unit),
  ]);
}
