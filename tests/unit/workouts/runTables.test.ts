import { createSplitsTable, createStagesTable } from '@/src/features/workouts/runTables';

const buildSplit = (overrides) => ({
  index: 1,
  distanceM: 1000,
  durationSec: 299.6,
  paceSecPerKm: 299.6,
  avgHeartRate: 150,
  elevDeltaM: 4,
  ...overrides,
});

it('omits a column without any value', () => {
  expect(createSplitsTable([buildSplit({ avgHeartRate: null })], 'km').headers).toEqual([
    'km',
    'Pace',
    'Elev',
  ]);
});

it('shows a dash for a value that only one split lacks', () => {
  const { rows } = createSplitsTable(
    [buildSplit(), buildSplit({ index: 2, avgHeartRate: null })],
    'km',
  );

  expect(rows[1].cells).toEqual(['2', '5:00', '–', '+4']);
});

it('describes each split with its units', () => {
  const splits = [buildSplit({ distanceM: 1609.344 }), buildSplit({ index: 2, elevDeltaM: null })];

  expect(createSplitsTable(splits, 'mi').rows.map(({ description }) => description)).toEqual([
    'Mile 1, fastest, pace 8:02 /mi, heart rate 150 bpm, elevation +13 ft',
    'Last 0.62 mi, pace 8:02 /mi, heart rate 150 bpm',
  ]);
});

it('numbers the work stages', () => {
  const stages = ['warmup', 'work', 'recovery', 'work', 'cooldown'].map((kind) =>
    buildSplit({ kind }),
  );

  expect(createStagesTable(stages, 'km').rows.map(({ cells }) => cells[0])).toEqual([
    'Warm-up',
    'Work 1',
    'Recovery',
    'Work 2',
    'Cool-down',
  ]);
});
