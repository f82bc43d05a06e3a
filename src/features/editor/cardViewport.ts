import type { Point, Size } from '@/src/types/geometry';

/** The card's top-left corner on the stage, and the screen points per card point. */
export type CardViewport = { origin: Point; pointSize: number };

/** Centres the card on the stage, as large as fits inside `padding` on each side. */
export function fitCardViewport(cardSize: Size, stageSize: Size, padding: Point): CardViewport {
  const pointSize = Math.min(
    Math.max(stageSize.width - 2 * padding.x, 1) / cardSize.width,
    Math.max(stageSize.height - 2 * padding.y, 1) / cardSize.height,
  );
  return {
    pointSize,
    origin: {
      x: (stageSize.width - cardSize.width * pointSize) / 2,
      y: (stageSize.height - cardSize.height * pointSize) / 2,
    },
  };
}

export function toCardPoint(stagePoint: Point, { origin, pointSize }: CardViewport): Point {
  'worklet';
  return { x: (stagePoint.x - origin.x) / pointSize, y: (stagePoint.y - origin.y) / pointSize };
}
