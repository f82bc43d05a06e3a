import type { CardScene } from '@/src/types/card';
import type { SnapGuides } from '@/src/types/editor';
import type { Point, Rect } from '@/src/types/geometry';

type Span = { start: number; length: number };

type AxisSnap = { offset: number; guide: number | null };

export const NO_GUIDES: SnapGuides = { x: null, y: null };

/** Fractions of a span's length: its centre, its start and its end, in order of priority. */
const ANCHORS = [0.5, 0, 1];
/** Equally distant lines keep their priority, so rounding errors cannot switch between them. */
const TIE_TOLERANCE = 0.01;

/** What a block snaps to besides the other blocks: the margins and the card itself. */
export function getCardSnapRects({ size, contentArea }: CardScene): Rect[] {
  return [contentArea, { x: 0, y: 0, ...size }];
}

/** Each anchor of `moving` snaps to the same anchor of a target, such as end to end. */
function snapSpan(moving: Span, targets: Span[], threshold: number): AxisSnap {
  'worklet';
  let snap: AxisSnap = { offset: 0, guide: null };
  let maxDistance = threshold;
  for (const target of targets) {
    for (const anchor of ANCHORS) {
      const guide = target.start + anchor * target.length;
      const offset = guide - (moving.start + anchor * moving.length);
      if (Math.abs(offset) < maxDistance) {
        snap = { offset, guide };
        maxDistance = Math.abs(offset) - TIE_TOLERANCE;
      }
    }
  }
  return snap;
}

/** Returns the offset that aligns `moving` with the nearest lines within `threshold`. */
export function snapRect(
  moving: Rect,
  targets: Rect[],
  threshold: number,
): { offset: Point; guides: SnapGuides } {
  'worklet';
  const toHorizontalSpan = ({ x, width }: Rect) => ({ start: x, length: width });
  const toVerticalSpan = ({ y, height }: Rect) => ({ start: y, length: height });
  const horizontal = snapSpan(toHorizontalSpan(moving), targets.map(toHorizontalSpan), threshold);
  const vertical = snapSpan(toVerticalSpan(moving), targets.map(toVerticalSpan), threshold);
  return {
    offset: { x: horizontal.offset, y: vertical.offset },
    guides: { x: horizontal.guide, y: vertical.guide },
  };
}

export function hasNewGuide(previous: SnapGuides, current: SnapGuides): boolean {
  'worklet';
  return (
    (current.x !== null && current.x !== previous.x) ||
    (current.y !== null && current.y !== previous.y)
  );
}
