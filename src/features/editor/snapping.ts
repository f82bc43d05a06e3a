import type { SnapGuides } from '@/src/types/editor';
import type { Point, Rect } from '@/src/types/geometry';

type Span = { start: number; length: number };

type AxisSnap = { offset: number; guide: number | null };

export const NO_GUIDES: SnapGuides = { x: null, y: null };

/** Fractions of a span's length: its centre, its start and its end, in order of priority. */
const ANCHORS = [0.5, 0, 1];

/** Each anchor of `moving` snaps to the same anchor of a target, such as end to end. */
function snapSpan(moving: Span, targets: Span[], threshold: number): AxisSnap {
  'worklet';
  for (const target of targets) {
    for (const anchor of ANCHORS) {
      const guide = target.start + anchor * target.length;
      const offset = guide - (moving.start + anchor * moving.length);
      if (Math.abs(offset) < threshold) return { offset, guide };
    }
  }
  return { offset: 0, guide: null };
}

/**
 * Returns the offset that aligns `moving` with lines within `threshold`. The first of `targets`
 * wins rather than the nearest, so that a block does not flicker between almost equal lines.
 */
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
