import type { BlockPlacement } from '@/src/types/editor';
import type { Point, Rect } from '@/src/types/geometry';

/** In card points. A block at the smallest scale is narrower than a finger. */
const TOUCH_SLOP = 14;
/** In card points. A pinch this close to the selection scales it, even over another block. */
const PINCH_SLOP = 70;

function getDistanceToRect(point: Point, { x, y, width, height }: Rect): number {
  'worklet';
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

/**
 * Returns the nearest block within reach of `point`. Of overlapping blocks it returns the
 * smallest, so that a large block never makes another one unreachable.
 */
export function findBlockAt(placements: BlockPlacement[], point: Point): BlockPlacement | null {
  'worklet';
  const candidates = placements
    .map((placement) => ({
      placement,
      distance: getDistanceToRect(point, placement.frame),
      area: placement.frame.width * placement.frame.height,
    }))
    .filter(({ distance }) => distance <= TOUCH_SLOP)
    .sort((first, second) => first.distance - second.distance || first.area - second.area);
  return candidates.length > 0 ? candidates[0].placement : null;
}

/** A drag moves the block under the finger, with the rest of the selection if it is selected. */
export function findDragTargets(
  placements: BlockPlacement[],
  selectedIds: string[],
  point: Point,
): BlockPlacement[] {
  'worklet';
  const touched = findBlockAt(placements, point);
  if (!touched) return [];
  return selectedIds.includes(touched.id)
    ? placements.filter(({ id }) => selectedIds.includes(id))
    : [touched];
}

/** A pinch scales the selection, unless `focalPoint` is on another block far away from it. */
export function findPinchTargets(
  placements: BlockPlacement[],
  selectedIds: string[],
  focalPoint: Point,
): BlockPlacement[] {
  'worklet';
  const selected = placements.filter(({ id }) => selectedIds.includes(id));
  const isNearSelection = selected.some(
    ({ frame }) => getDistanceToRect(focalPoint, frame) <= PINCH_SLOP,
  );
  const touched = findBlockAt(placements, focalPoint);
  return isNearSelection || !touched ? selected : [touched];
}
