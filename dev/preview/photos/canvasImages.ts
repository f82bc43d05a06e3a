import { createSamplePicture, SAMPLE_PICTURE_SIZE } from '@/src/features/card/sample/samplePicture';
import type { Rect, Size } from '@/src/types/geometry';

/** Gives 3024 x 4032, the size of a 12 MP photo. */
const SAMPLE_PHOTO_SCALE = 8.4;

function drawJpeg(
  { width, height }: Size,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width} x ${height}`);
  context.imageSmoothingQuality = 'high';
  draw(context);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 });
}

export async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Applies the EXIF orientation. */
export async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await fetchBlob(uri));
}

export function resampleImage(image: ImageBitmap, source: Rect, size: Size): Promise<Blob> {
  const { x, y, width, height } = source;
  return drawJpeg(size, (context) =>
    context.drawImage(image, x, y, width, height, 0, 0, size.width, size.height),
  );
}

export function drawSamplePhoto(scale = SAMPLE_PHOTO_SCALE): Promise<Blob> {
  const { width, height } = SAMPLE_PICTURE_SIZE;
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  return drawJpeg(size, (context) => {
    context.scale(scale, scale);
    for (const { path, colors, top, bottom } of createSamplePicture()) {
      const gradient = context.createLinearGradient(0, top, 0, bottom);
      colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
      context.fillStyle = gradient;
      context.fill(new Path2D(path));
    }
  });
}
