import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

import type { MapSnapshotRequest } from '@/src/types/mapServices';

type Palette = Record<'land' | 'building' | 'park' | 'water' | 'street' | 'road' | 'text', string>;

type Painter = {
  context: CanvasRenderingContext2D;
  palette: Palette;
  random: () => number;
};

export const DARK_PALETTE: Palette = {
  land: '#1B1E22',
  building: '#20242A',
  park: '#1A2A22',
  water: '#152638',
  street: '#2A2F36',
  road: '#3B424B',
  text: '#9C9C9C',
};

export const LIGHT_PALETTE: Palette = {
  land: '#EFEDE7',
  building: '#E4E1D8',
  park: '#D5E8C8',
  water: '#B9DBEE',
  street: '#FFFFFF',
  road: '#FBEFC9',
  text: '#666666',
};

/** The drawing is this many units wide at every resolution. */
const DRAWING_WIDTH = 600;
/** Half the side of a square that covers the image at any rotation. */
const DRAWING_RADIUS = 520;
const BLOCK_SIZE = 26;
/** Higher than on the phone, to make up for the labels and detail that add weight to a real map. */
const JPEG_QUALITY = 0.94;

function drawBlocks({ context, palette, random }: Painter): void {
  const offsets = range(-DRAWING_RADIUS, DRAWING_RADIUS, BLOCK_SIZE);
  context.strokeStyle = palette.street;
  context.fillStyle = palette.building;
  context.lineWidth = 1.6;
  for (const x of offsets) {
    for (const y of offsets) {
      context.beginPath();
      context.moveTo(x + (random() < 0.8 ? BLOCK_SIZE : 0), y);
      context.lineTo(x, y);
      context.lineTo(x, y + (random() < 0.7 ? BLOCK_SIZE : 0));
      context.stroke();
      if (random() < 0.5) context.fillRect(x + 4, y + 4, 6 + 12 * random(), 6 + 12 * random());
    }
  }
}

function drawPark({ context, palette, random }: Painter): void {
  const getOffset = () => Math.round(26 * (random() - 0.5)) * BLOCK_SIZE + 1;
  const getLength = () => Math.ceil(1 + 3 * random()) * BLOCK_SIZE - 2;
  context.fillStyle = palette.park;
  context.beginPath();
  context.roundRect(getOffset(), getOffset(), getLength(), getLength(), 6);
  context.fill();
}

function drawCurve({ context, random }: Painter, color: string, width: number): void {
  const offset = 440 * (random() - 0.5);
  const getY = () => offset + 320 * (random() - 0.5);
  context.save();
  context.rotate(Math.PI * random());
  context.strokeStyle = color;
  context.lineWidth = width;
  context.beginPath();
  context.moveTo(-DRAWING_RADIUS, getY());
  context.bezierCurveTo(-150, getY(), 150, getY(), DRAWING_RADIUS, getY());
  context.stroke();
  context.restore();
}

/** Draws an invented town, the same one for the same `bounds`. Returns a JPEG data URI. */
export function drawBasemap({ bounds, size }: MapSnapshotRequest, palette: Palette): string {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a ${size.width}x${size.height} canvas`);
  const random = randomLcg(Math.abs((bounds.north + bounds.west) * 1000) % 1);
  const painter = { context, palette, random };
  const scale = size.width / DRAWING_WIDTH;

  context.fillStyle = palette.land;
  context.fillRect(0, 0, size.width, size.height);
  context.save();
  context.translate(size.width / 2, size.height / 2);
  context.scale(scale, scale);
  context.rotate(random());
  drawBlocks(painter);
  range(14).forEach(() => drawPark(painter));
  drawCurve(painter, palette.water, 22);
  range(6).forEach(() => drawCurve(painter, palette.road, 3.5));
  context.restore();

  context.fillStyle = palette.text;
  context.font = `${13 * scale}px sans-serif`;
  context.fillText('Synthetic preview map', 16 * scale, size.height - 14 * scale);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
}
