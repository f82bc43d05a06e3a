import fc from 'fast-check';

import { CARD_FORMATS, clampCrop } from '@/src/features/card/cardCrop';
import { planPhotoExport, planStickerExport } from '@/src/features/card/exportPlan';
import { getImportScale } from '@/src/features/card/photoSize';
import { containsRect, expandRect } from '@/src/features/card/rects';
import {
  buildCard,
  findBlock,
  getVisibleFrames,
  PROPERTY_OPTIONS,
} from '@/tests/support/buildCard';

test.each([
  ['a 12 MP photo', { width: 3024, height: 4032 }, [3024, 4032]],
  ['a small photo', { width: 640, height: 480 }, [640, 480]],
  ['a 24 MP photo', { width: 5712, height: 4284 }, [4096, 3072]],
  ['a panorama', { width: 12_000, height: 2000 }, [4096, 683]],
  ['a tiny photo', { width: 40, height: 30 }, [1440, 1080]],
  ['a 9:16 crop', { format: '9:16' }, [2268, 4032]],
  ['a 4:5 crop', { format: '4:5' }, [3024, 3780]],
  ['a square crop of a 24 MP photo', { width: 5712, height: 4284, format: '1:1' }, [4096, 4096]],
  ['a zoomed crop', { format: '1:1', crop: { x: 0.5, y: 0.5, zoom: 2 } }, [1512, 1512]],
])('exports %s at the expected size', (_name, options, [width, height]) => {
  expect(planPhotoExport(buildCard(options)).pixelSize).toEqual({ width, height });
});

test('crops the part of the photo that the runner framed', () => {
  const card = buildCard({ format: '1:1', crop: { x: 0.75, y: 0, zoom: 2 } });

  expect(planPhotoExport(card).cropRect).toEqual({ x: 1512, y: 0, width: 1512, height: 1512 });
});

test('the crop lies inside the photo for any size, format, pan and zoom', () => {
  const edge = fc.integer({ min: 1, max: 16_384 });
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const crop = fc.record({
    x: fraction,
    y: fraction,
    zoom: fraction.map((value) => 1 + 3 * value),
  });
  const format = fc.constantFrom(...CARD_FORMATS);

  fc.assert(
    fc.property(fc.record({ width: edge, height: edge, format, crop }), (options) => {
      const { cropRect } = planPhotoExport(buildCard(options));
      return containsRect({ x: 0, y: 0, ...options }, cropRect);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a pan past the edge and a zoom past the limit are clamped', () => {
  const crop = clampCrop({ width: 1000, height: 1000 }, '1:1', { x: 2, y: -1, zoom: 9 });

  expect(crop).toEqual({ x: 0.875, y: 0.125, zoom: 4 });
});

test('a sticker is trimmed to its blocks', () => {
  const card = buildCard();
  const blocks = [findBlock(card.layout.blocks, 'distance')];
  const { viewport } = planStickerExport({ ...card, layout: { ...card.layout, blocks } });
  const [frame] = getVisibleFrames(blocks, card.scene);

  expect(containsRect(viewport, frame) && containsRect(expandRect(frame, 8), viewport)).toBe(true);
});

test('a sticker is 2048 px long even over a tiny photo', () => {
  expect(planStickerExport(buildCard({ width: 30, height: 40 })).pixelSize.height).toBe(2048);
});

test('a 24 MP photo is imported at full size', () => {
  expect(getImportScale({ width: 5712, height: 4284 })).toBe(1);
});

test('a 50 MP photo keeps enough pixels for a square of 4096 px', () => {
  expect(6120 * getImportScale({ width: 8160, height: 6120 })).toBeGreaterThan(4096);
});
