import { getLast, type Curve } from './curve';

/** A measurement can change by `tolerance` plus `maxRate` per second. */
export type ChangeLimit = { maxRate: number; tolerance: number };

/** Returns the size of the change between two samples, given by their indices. */
type MeasureChange = (fromIndex: number, toIndex: number) => number;

/** Consecutive samples from `first` to `last`, inclusive, with no impossible change. */
type Span = { first: number; last: number };

export type InlierSpan = Span & {
  /** The change from the previous span is impossible, but both are too long to be outliers. */
  isAfterJump: boolean;
};

/** After a longer interval almost any value is possible, so the next sample is judged separately. */
const MAX_SPAN_INTERVAL_SEC = 10;
const MAX_JUMP_COST_SEC = 900;
/** Bounds the search, which keeps it linear on a recording that is mostly noise. */
const MAX_LOOKBACK_COUNT = 30;

function splitIntoSpans(
  timesSec: number[],
  measureChange: MeasureChange,
  { maxRate, tolerance }: ChangeLimit,
): Span[] {
  const spans: Span[] = [];
  let first = 0;
  for (let index = 1; index < timesSec.length; index++) {
    const intervalSec = timesSec[index] - timesSec[index - 1];
    if (
      intervalSec > MAX_SPAN_INTERVAL_SEC ||
      measureChange(index - 1, index) > tolerance + maxRate * intervalSec
    ) {
      spans.push({ first, last: index - 1 });
      first = index;
    }
  }
  spans.push({ first, last: timesSec.length - 1 });
  return spans;
}

/**
 * Finds the chain of spans with the highest score, by dynamic programming. Each sample scores 1,
 * and an impossible jump costs one second of samples per unit of its size. No sample is assumed to
 * be correct, so a burst of outliers is dropped at the start as well as anywhere else.
 */
export function findInlierSpans(
  timesSec: number[],
  measureChange: MeasureChange,
  limit: ChangeLimit,
): InlierSpan[] {
  if (timesSec.length === 0) return [];
  const spans = splitIntoSpans(timesSec, measureChange, limit);
  const samplesPerSec = timesSec.length / Math.max(1, getLast(timesSec) - timesSec[0]);

  function getLimitRatio(from: Span, to: Span): number {
    const intervalSec = timesSec[to.first] - timesSec[from.last];
    return measureChange(from.last, to.first) / (limit.tolerance + limit.maxRate * intervalSec);
  }

  function getLinkCost(from: Span, to: Span): number {
    const ratio = getLimitRatio(from, to);
    // A possible change costs less than one sample: it only breaks ties, for the smoother chain.
    if (ratio <= 1) return (ratio * ratio) / 2;
    return 1 + Math.min(measureChange(from.last, to.first), MAX_JUMP_COST_SEC) * samplesPerSec;
  }

  type Chain = { span: Span; score: number; previous: Chain | null };
  const chains: Chain[] = [];
  let best: Chain | null = null;
  for (const span of spans) {
    let previous: Chain | null = null;
    let previousScore = 0;
    const candidates: Chain[] = best ? [best, ...chains.slice(-MAX_LOOKBACK_COUNT)] : [];
    for (const candidate of candidates) {
      if (candidate.score <= previousScore) continue;
      const score = candidate.score - getLinkCost(candidate.span, span);
      if (score > previousScore) [previous, previousScore] = [candidate, score];
    }
    const chain: Chain = { span, previous, score: previousScore + span.last - span.first + 1 };
    chains.push(chain);
    if (!best || chain.score > best.score) best = chain;
  }

  const inliers: InlierSpan[] = [];
  for (let chain = best; chain; chain = chain.previous) {
    const { span, previous } = chain;
    inliers.push({ ...span, isAfterJump: !!previous && getLimitRatio(previous.span, span) > 1 });
  }
  return inliers.reverse();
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

/** Drops the outliers of a measurement over time. */
export function removeOutliers({ xs, ys }: Curve, limit: ChangeLimit): Curve {
  const spans = findInlierSpans(xs, (from, to) => Math.abs(ys[to] - ys[from]), limit);
  return { xs: selectSpans(xs, spans), ys: selectSpans(ys, spans) };
}
