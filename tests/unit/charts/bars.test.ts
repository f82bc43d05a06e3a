import { createSplitBars } from '@/src/features/charts/splitBars';
import { getStageBarFractions } from '@/src/features/charts/stageBars';

const createBars = (unit, ...splits) =>
  createSplitBars(
    splits.map(([distanceM, paceSecPerKm], index) => ({
      index: index + 1,
      distanceM,
      paceSecPerKm,
    })),
    unit,
  );

it('gives the fastest split the full bar and a slower split a shorter one', () => {
  expect(createBars('km', [1000, 480], [1000, 240])).toMatchObject([
    { fraction: 0.25, isFastest: false },
    { fraction: 1, isFastest: true },
  ]);
});

it('does not count a final sprint as the fastest split', () => {
  expect(createBars('km', [1000, 300], [80, 180])).toMatchObject([
    { fraction: 1, isFastest: true },
    { fraction: 1, isFastest: false },
  ]);
});

it('labels a partial split with its distance', () => {
  const bars = createBars('mi', [1609.344, 300], [1000, 300]);

  expect(bars.map(({ label }) => label)).toEqual(['1', '0.62']);
});

it('draws a faster stage taller', () => {
  expect(getStageBarFractions([{ paceSecPerKm: 200 }, { paceSecPerKm: 400 }])).toEqual([1, 0.25]);
});

it('draws a stage without a pace lowest when other stages have one', () => {
  expect(getStageBarFractions([{ paceSecPerKm: 200 }, { paceSecPerKm: null }])).toEqual([1, 0.04]);
});

it('draws work above recovery when no stage has a pace', () => {
  const stages = ['work', 'recovery'].map((kind) => ({ kind, paceSecPerKm: null }));

  expect(getStageBarFractions(stages)).toEqual([1, 0.3]);
});
