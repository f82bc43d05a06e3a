import { bisectLeft } from 'd3-array';

/**
 * A piecewise linear function with `xs` in ascending order. Parallel arrays keep long recordings
 * fast on Hermes, which has no JIT compiler.
 */
export type Curve = { xs: number[]; ys: number[] };

const STEP_SEC = 5;
const MAX_STEP_COUNT = 200_000;

/** `index` is the lower bound of `x` in `xs`. */
function interpolateAt({ xs, ys }: Curve, x: number, index: number): number {
  if (index === 0) return ys[0];
  if (index === xs.length) return ys[index - 1];
  const fraction = (x - xs[index - 1]) / (xs[index] - xs[index - 1]);
  return ys[index - 1] + fraction * (ys[index] - ys[index - 1]);
}

/** Returns y at `x`, constant beyond both ends. `curve` must not be empty. */
export function interpolate(curve: Curve, x: number): number {
  return interpolateAt(curve, x, bisectLeft(curve.xs, x));
}

/** Returns `interpolate` for calls with ascending `x`, in amortised constant time. */
export function createInterpolator(curve: Curve): (x: number) => number {
  const { xs } = curve;
  let index = 0;
  return (x) => {
    while (index < xs.length && xs[index] < x) index++;
    return interpolateAt(curve, x, index);
  };
}

/** Swaps the axes of a non-decreasing curve. The inverse returns the first x that reaches a y. */
export function invertCurve({ xs, ys }: Curve): Curve {
  return { xs: ys, ys: xs };
}

/** Returns `stepCount + 1` equally spaced values, which include `from` and `to` exactly. */
export function divideRange(from: number, to: number, stepCount: number): number[] {
  const step = (to - from) / stepCount;
  const values = [from];
  for (let index = 1; index < stepCount; index++) values.push(from + index * step);
  values.push(to);
  return values;
}

/** Divides the extent of a curve over time into equal steps of about five seconds. */
export function createStepTimes({ xs }: Curve): number[] {
  const stepCount = Math.min(Math.ceil((getLast(xs) - xs[0]) / STEP_SEC), MAX_STEP_COUNT);
  return divideRange(xs[0], getLast(xs), stepCount);
}

/** Samples a curve over time at `createStepTimes`, which evens out jitter. */
export function resampleCurve(curve: Curve): Curve {
  const xs = createStepTimes(curve);
  const ys = xs.map(createInterpolator(curve));
  ys[ys.length - 1] = getLast(curve.ys);
  return { xs, ys };
}

/** Removes the rounding noise of smoothing, so that a constant value stays constant. */
export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

export function getLast<Item>(items: Item[]): Item {
  return items[items.length - 1];
}
