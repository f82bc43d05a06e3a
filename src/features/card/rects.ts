import type { Rect } from '@/src/types/geometry';

/** Absorbs rounding errors, in card points. */
export const TOLERANCE = 1e-6;

/** `rects` must not be empty. */
export function getBoundingRect(rects: Rect[]): Rect {
  'worklet';
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Rectangles that only touch do not overlap. */
export function doRectsOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x + first.width > second.x + TOLERANCE &&
    second.x + second.width > first.x + TOLERANCE &&
    first.y + first.height > second.y + TOLERANCE &&
    second.y + second.height > first.y + TOLERANCE
  );
}

export function hasOverlap(rects: Rect[]): boolean {
  return rects.some((rect, index) =>
    rects.slice(index + 1).some((other) => doRectsOverlap(rect, other)),
  );
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}

export function areRectsEqual(first: Rect, second: Rect): boolean {
  return containsRect(first, second) && containsRect(second, first);
}

export function expandRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}
