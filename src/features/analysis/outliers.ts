import { median, range } from 'd3-array';

import { getLast } from './curve';

/** A measurement can change by `tolerance` plus `maxRate` per second. */
export type ChangeLimit = { maxRate: number; tolerance: number };

/** Returns the change between two samples, given by index. A negative change is impossible. */
type MeasureChange = (fromIndex: number, toIndex: number) => number;

/** Consecutive samples from `first` to `last`, inclusive, with no impossible change. */
type Span = { first: number; last: number };

type InlierSpan = Span & {
  /** The change from the previous span is impossible, but both are too long to be outliers. */
  isAfterJump: boolean;
};

/** The best sequence of spans that ends with `span`. */
type Chain = { span: Span; score: number; previous: Chain | null };

/** After a longer interval almost any value is possible, so the next sample is judged separately. */
const MAX_SPAN_INTERVAL_SEC = 10;
/** A change above this fraction of the limit is possible, but its samples are judged separately. */
const SUSPECT_RATIO = 0.6;
/** The cost, in samples, of a change at the limit. It falls with the fourth power of the change. */
const LIMIT_COST = 3;
const MAX_JUMP_COST_SEC = 900;
/** Across dropped samples, a change beyond this multiple of the usual rate counts as a jump. */
const SKIP_RATE_FACTOR = 1.5;
const RATE_SAMPLE_COUNT = 50;
/** Bounds the search, which keeps it linear on a recording that is mostly noise. */
const MAX_LOOKBACK_COUNT = 30;

export function getMaxChange({ maxRate, tolerance }: ChangeLimit, intervalSec: number): number {
  return tolerance + maxRate * intervalSec;
}

/** Either sample of a suspect change can be the outlier, so each becomes a span of its own. */
function splitIntoSpans(
  timesSec: number[],
  measureChange: MeasureChange,
  limit: ChangeLimit,
): Span[] {
  const maxRate = SUSPECT_RATIO * limit.maxRate;
  const tolerance = SUSPECT_RATIO * limit.tolerance;
  const spans: Span[] = [];
  let first = 0;
  for (let index = 1; index < timesSec.length; index++) {
    const intervalSec = timesSec[index] - timesSec[index - 1];
    const change = measureChange(index - 1, index);
    const isOrdinary = change >= 0 && change <= tolerance + maxRate * intervalSec;
    if (isOrdinary && intervalSec <= MAX_SPAN_INTERVAL_SEC) continue;
    if (first < index - 1) spans.push({ first, last: index - 2 });
    if (first < index) spans.push({ first: index - 1, last: index - 1 });
    spans.push({ first: index, last: index });
    first = index + 1;
  }
  if (first < timesSec.length) spans.push({ first, last: timesSec.length - 1 });
  return spans;
}

/** Returns the median change per second at evenly spread samples. */
function estimateUsualRate(timesSec: number[], measureChange: MeasureChange): number {
  const indices = range(1, timesSec.length, Math.ceil(timesSec.length / RATE_SAMPLE_COUNT));
  const getRate = (index: number) =>
    Math.abs(measureChange(index - 1, index)) / Math.max(1, timesSec[index] - timesSec[index - 1]);
  return median(indices, getRate) ?? 0;
}

/** Maximises the number of samples minus the cost of the links, by dynamic programming. */
function findBestChain(spans: Span[], getLinkCost: (from: Span, to: Span) => number): Chain | null {
  const chains: Chain[] = [];
  let best: Chain | null = null;
  for (const span of spans) {
    const sampleCount = span.last - span.first + 1;
    const chain: Chain = { span, score: sampleCount, previous: null };
    const candidates = best ? [best, ...chains.slice(-MAX_LOOKBACK_COUNT).reverse()] : [];
    for (const candidate of candidates) {
      if (candidate.score + sampleCount <= chain.score) continue;
      const score = candidate.score + sampleCount - getLinkCost(candidate.span, span);
      if (score <= chain.score) continue;
      chain.score = score;
      chain.previous = candidate;
    }
    chains.push(chain);
    if (!best || chain.score > best.score) best = chain;
  }
  return best;
}

/** A few samples amid more dropped ones on both sides are plausible only by chance. */
function isIsolated(spans: Span[], index: number): boolean {
  if (index === 0 || index === spans.length - 1) return false;
  const { first, last } = spans[index];
  const droppedCount = Math.min(first - spans[index - 1].last, spans[index + 1].first - last) - 1;
  return last - first + 1 < droppedCount;
}

/**
 * Returns the spans that form the longest plausible sequence. An impossible jump costs one second
 * of samples per unit of its size, so a lasting shift is kept and a burst is dropped. No sample is
 * assumed to be correct, not even the first.
 */
export function findInlierSpans(
  timesSec: number[],
  measureChange: MeasureChange,
  limit: ChangeLimit,
): InlierSpan[] {
  const samplesPerSec = timesSec.length / Math.max(1, getLast(timesSec) - timesSec[0]);
  const usualRate = estimateUsualRate(timesSec, measureChange);
  const skipLimit = { ...limit, maxRate: SKIP_RATE_FACTOR * usualRate };

  /** Above 1 for an impossible change. */
  function getLimitRatio(from: Span, to: Span): number {
    const change = measureChange(from.last, to.first);
    const maxChange = getMaxChange(limit, timesSec[to.first] - timesSec[from.last]);
    return change < 0 ? Infinity : change / maxChange;
  }

  const getJumpCost = (size: number) => Math.min(size, MAX_JUMP_COST_SEC) * samplesPerSec;

  function getLinkCost(from: Span, to: Span): number {
    const ratio = getLimitRatio(from, to);
    const size = Math.abs(measureChange(from.last, to.first));
    if (ratio > 1) return LIMIT_COST + getJumpCost(size);
    // Without this, dropping a few correct samples would make the jump into a burst look possible.
    const intervalSec = timesSec[to.first] - timesSec[from.last];
    const excess = to.first > from.last + 1 ? size - getMaxChange(skipLimit, intervalSec) : 0;
    return LIMIT_COST * ratio ** 4 + getJumpCost(Math.max(0, excess));
  }

  const inliers: InlierSpan[] = [];
  const spans = splitIntoSpans(timesSec, measureChange, limit);
  for (let chain = findBestChain(spans, getLinkCost); chain; chain = chain.previous) {
    const { span, previous } = chain;
    const isAfterJump = previous !== null && getLimitRatio(previous.span, span) > 1;
    const next = getLast(inliers);
    if (next?.first === span.last + 1 && !next.isAfterJump) {
      next.first = span.first;
      next.isAfterJump = isAfterJump;
    } else {
      inliers.push({ ...span, isAfterJump });
    }
  }
  return inliers.reverse().filter((_, index) => !isIsolated(inliers, index));
}

/** `findInlierSpans` for a value that can rise and fall. */
export function findValueSpans(
  timesSec: number[],
  values: number[],
  limit: ChangeLimit,
): InlierSpan[] {
  const { abs } = Math;
  return findInlierSpans(timesSec, (from, to) => abs(values[to] - values[from]), limit);
}

/** Concatenates the `items` that `spans` cover. */
export function selectSpans<Item>(items: Item[], spans: Span[]): Item[] {
  if (spans.length === 1) return items.slice(spans[0].first, spans[0].last + 1);
  const selected: Item[] = [];
  for (const { first, last } of spans) {
    for (let index = first; index <= last; index++) selected.push(items[index]);
  }
  return selected;
}
