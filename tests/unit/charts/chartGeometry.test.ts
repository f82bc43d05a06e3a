import fc from 'fast-check';

import { createChartGeometry } from '@/src/features/charts/chartGeometry';

const SIZE = { width: 300, height: 100 };

function createGeometry({
  kind = 'heartRate',
  unit = 'km',
  axis = 'distance',
  end = 17_310,
  values = [125, 175],
}) {
  const points = values.map((y, index) => ({ x: (end * index) / (values.length - 1), y }));
  return createChartGeometry({ series: { axis, points }, kind, unit, size: SIZE });
}

const getLabels = (ticks) => ticks.map(({ label }) => label);

it('draws the line across the plot and closes the area at the bottom', () => {
  const { linePath, areaPath } = createGeometry({ values: [120, 180] });

  expect(linePath).toBe('M0,100L300,0');
  expect(areaPath).toBe('M0,100L300,0L300,100L0,100Z');
});

it('draws a faster pace higher', () => {
  const [slow, fast] = createGeometry({ kind: 'pace', values: [360, 240] }).points;

  expect(fast.y).toBeLessThan(slow.y);
});

it('keeps one stop from flattening the pace line', () => {
  const values = [1800, ...Array(50).fill(280), ...Array(50).fill(320)];

  expect(getLabels(createGeometry({ kind: 'pace', values }).yTicks).at(-1)).toBe('7:00');
});

it('draws a constant value inside the plot', () => {
  expect(createGeometry({ values: [150, 150] }).linePath).toBe('M0,50L300,50');
});

it.each([
  [{ values: [125, 175] }, ['120', '140', '160', '180']],
  [{ kind: 'pace', values: [250, 350] }, ['4:00', '4:30', '5:00', '5:30', '6:00']],
  [{ kind: 'pace', unit: 'mi', values: [250, 350] }, ['6:00', '7:00', '8:00', '9:00', '10:00']],
  [{ kind: 'elevation', unit: 'mi', values: [100, 300] }, ['200', '400', '600', '800', '1,000']],
  [{ kind: 'elevation', values: [-18, 15] }, ['−20', '−10', '0', '10', '20']],
])('labels the value axis of %j in round numbers', (input, expected) => {
  expect(getLabels(createGeometry(input).yTicks)).toEqual(expected);
});

it.each([
  [{ end: 17_310 }, ['0 km', '5', '10', '15']],
  [{ end: 17_310, unit: 'mi' }, ['0 mi', '2', '4', '6', '8', '10']],
  [{ end: 800 }, ['0 km', '0.2', '0.4', '0.6']],
  [{ end: 100, axis: 'time' }, ['0:00', '0:30', '1:00', '1:30']],
  [{ end: 2400, axis: 'time' }, ['0 min', '10', '20', '30']],
  [{ end: 100_799, axis: 'time' }, ['0 h', '7', '14', '21']],
])('labels the horizontal axis of %j', (input, expected) => {
  expect(getLabels(createGeometry(input).xTicks)).toEqual(expected);
});

it('keeps every point inside the plot, with two to five value labels', () => {
  const input = fc.record({
    kind: fc.constantFrom('pace', 'heartRate', 'elevation'),
    unit: fc.constantFrom('km', 'mi'),
    end: fc.integer({ min: 0, max: 2_000_000 }),
    values: fc.array(fc.double({ min: 1, max: 9000, noNaN: true }), { minLength: 2 }),
  });

  fc.assert(
    fc.property(input, (chart) => {
      const { points, yTicks } = createGeometry(chart);
      expect(points.every(({ x, y }) => x >= 0 && x <= 300 && y >= 0 && y <= 100)).toBe(true);
      expect([2, 3, 4, 5]).toContain(yTicks.length);
    }),
    { seed: 1 },
  );
});
