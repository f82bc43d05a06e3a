import type { CardScene } from '@/src/types/card';
import type { BlockPlacement, SnapGuides } from '@/src/types/editor';
import type { Point, Rect, Size } from '@/src/types/geometry';

import { getGroupBounds, getPlacementIds, scaleGroup, translateGroup } from './placements';
import { NO_GUIDES, snapRect } from './snapping';

/** The total movement of the fingers since a gesture began. `offset` is in card points. */
export type GestureTransform = { offset: Point; factor: number };

export const IDENTITY_TRANSFORM: GestureTransform = { offset: { x: 0, y: 0 }, factor: 1 };

/** What stays constant during one gesture. Lengths are in card points. */
export type BlockGesture = {
  targets: BlockPlacement[];
  snapRects: Rect[];
  snapThreshold: number;
  cardSize: Size;
};

/** In screen points. */
const SNAP_DISTANCE = 6;

/** `targets` snap to the margins, the card's edges and centre, and the other `placements`. */
export function createBlockGesture(
  targets: BlockPlacement[],
  placements: BlockPlacement[],
  { size, contentArea }: Pick<CardScene, 'size' | 'contentArea'>,
  pointSize: number,
): BlockGesture {
  'worklet';
  const targetIds = getPlacementIds(targets);
  const otherFrames = placements
    .filter(({ id }) => !targetIds.includes(id))
    .map(({ frame }) => frame);
  return {
    targets,
    cardSize: size,
    snapRects: [contentArea, { x: 0, y: 0, ...size }, ...otherFrames],
    snapThreshold: SNAP_DISTANCE / pointSize,
  };
}

/** Returns where `transform` puts the targets. A drag snaps; a pinch does not. */
export function resolveBlockGesture(
  { targets, snapRects, snapThreshold, cardSize }: BlockGesture,
  { offset, factor }: GestureTransform,
): { placements: BlockPlacement[]; guides: SnapGuides } {
  'worklet';
  const moved = translateGroup(targets, offset, cardSize);
  if (factor !== 1) return { placements: scaleGroup(moved, factor, cardSize), guides: NO_GUIDES };

  const snap = snapRect(getGroupBounds(moved), snapRects, snapThreshold);
  return { placements: translateGroup(moved, snap.offset, cardSize), guides: snap.guides };
}
