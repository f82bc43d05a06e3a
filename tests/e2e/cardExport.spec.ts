import { expect, test } from '@playwright/test';
import sharp from 'sharp';

import { downloadImage, getCardCanvas, openEditor, saveCard } from '@/dev/browser/card';
import { getBlock, openPanel, waitForCardAtRest } from '@/dev/browser/editor';
import { getButton, openPreview } from '@/dev/browser/preview';
import { dragBy, getBounds } from '@/dev/browser/touch';

const BLUE = { r: 40, g: 120, b: 200 };
const FIGURE_METRICS = ['distance', 'duration', 'pace', 'heartRate', 'calories'];

const isWhite = ([red, green, blue]) => Math.min(red, green, blue) > 170;
const isShaded = ([, , blue]) => blue < 145;
const isLime = ([, green, blue]) => green > 170 && blue < 110;

const createImage = (width, height, background = BLUE) =>
  sharp({ create: { width, height, channels: 3, background } });

const toPhotoFile = async (image) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await image.jpeg().toBuffer(),
});

async function openCard(page, { workoutId = 'five-km', image, scenarios = [] } = {}) {
  await openPreview(page, 'fixed', ...scenarios);
  await openEditor(page, workoutId, image && (await toPhotoFile(image)));
  await waitForCardAtRest(page);
}

async function readImage(source) {
  const { data, info } = await sharp(source)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const getPixel = (x, y) => {
    const offset = 4 * (Math.floor(y) * info.width + Math.floor(x));
    return [data[offset], data[offset + 1], data[offset + 2], data[offset + 3]];
  };
  return { width: info.width, height: info.height, getPixel };
}

/** Edges are [left, top, right, bottom], as fractions of the image's width. Null for no match. */
function findEdges({ width, height, getPixel }, isMatch, region = [0, 0, 1, height / width]) {
  const [left, top, right, bottom] = region.map((edge) => Math.max(0, Math.round(edge * width)));
  let edges = null;
  for (let y = top; y < Math.min(height, bottom); y++) {
    for (let x = left; x < Math.min(width, right); x++) {
      if (!isMatch(getPixel(x, y))) continue;
      edges ??= [x, y, x + 1, y + 1];
      edges = [Math.min(edges[0], x), edges[1], Math.max(edges[2], x + 1), y + 1];
    }
  }
  return edges && edges.map((edge) => edge / width);
}

async function getPreviewEdges(page, metric) {
  const card = await getBounds(getCardCanvas(page));
  const { x, y, width, height } = await getBounds(getBlock(page, metric));
  const [left, top] = [x - card.x, y - card.y];
  return [left, top, left + width, top + height].map((edge) => edge / card.width);
}

const expandEdges = (edges) => edges.map((edge, index) => edge + (index < 2 ? -0.015 : 0.015));

const getLargestDifference = (first, second) =>
  Math.max(...first.map((edge, index) => Math.abs(edge - second[index])));

test('acceptance check 4: a run without heart rate has no such block and still saves', async ({
  page,
}) => {
  await openCard(page, { workoutId: 'no-heart-rate' });

  await expect(getBlock(page, 'distance')).toBeVisible();
  await expect(getBlock(page, 'heartRate')).toHaveCount(0);
  expect((await sharp(await saveCard(page)).metadata()).format).toBe('jpeg');
});

test("acceptance check 8: Save writes an image at the photo's resolution", async ({ page }) => {
  await openCard(page, { image: createImage(4032, 3024) });
  const filePath = await saveCard(page);

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await sharp(filePath).metadata()).toMatchObject({
    format: 'jpeg',
    width: 4032,
    height: 3024,
  });
});

test('the export matches the preview within 0.5 % and has no selection outline', async ({
  page,
}) => {
  await openCard(page, { image: createImage(1500, 2000) });
  await openPanel(page, 'Style');
  await dragBy(getBlock(page, 'pace'), { x: -43, y: -137 });
  await waitForCardAtRest(page);
  const preview = await readImage(await getCardCanvas(page).screenshot());
  const exported = await readImage(await saveCard(page));

  for (const metric of [...FIGURE_METRICS, 'route']) {
    const previewEdges = await getPreviewEdges(page, metric);
    const region = expandEdges(previewEdges);
    const [exportedInk, previewInk] = [exported, preview].map((image) =>
      findEdges(image, isWhite, region),
    );
    expect(getLargestDifference(exportedInk, previewInk), `${metric} ink`).toBeLessThan(0.005);
    if (metric === 'route') continue;
    const exportedBox = findEdges(exported, isShaded, region);
    expect(getLargestDifference(exportedBox, previewEdges), `${metric} box`).toBeLessThan(0.005);
  }
  expect(findEdges(preview, isLime)).not.toBeNull();
  expect(findEdges(exported, isLime)).toBeNull();
});

test('the panels of the Strip template join without a seam', async ({ page }) => {
  await openCard(page, { image: createImage(1500, 2000, 'black') });
  await getButton(page, 'Strip template').click();
  await waitForCardAtRest(page);
  const [, stripTop] = await getPreviewEdges(page, 'distance');

  for (const source of [await getCardCanvas(page).screenshot(), await saveCard(page)]) {
    const image = await readImage(source);
    const rowAboveText = [0.01, stripTop + 0.005, 0.99, stripTop + 0.015];
    expect(findEdges(image, ([, green]) => green < 228, rowAboveText)).toBeNull();
  }
});

test('a photo with an EXIF rotation is exported upright', async ({ page }) => {
  const whiteLeftHalf = {
    input: await createImage(800, 1200, 'white').png().toBuffer(),
    left: 0,
    top: 0,
  };
  // Orientation 6 turns the stored left edge into the top edge.
  const image = createImage(1600, 1200).composite([whiteLeftHalf]).withMetadata({ orientation: 6 });
  await openCard(page, { image });
  const { width, height, getPixel } = await readImage(await saveCard(page));

  expect([width, height]).toEqual([1200, 1600]);
  expect([isWhite(getPixel(1190, 700)), isWhite(getPixel(10, 900))]).toEqual([true, false]);
});

test("the export carries none of the photo's location metadata", async ({ page }) => {
  const image = createImage(1200, 1600).withExif({
    IFD3: {
      GPSLatitudeRef: 'N',
      GPSLatitude: '52/1 31/1 0/1',
      GPSLongitudeRef: 'E',
      GPSLongitude: '13/1 24/1 0/1',
    },
  });
  await openCard(page, { image });
  const { exif, xmp } = await sharp(await saveCard(page)).metadata();

  expect((await sharp(await image.toBuffer()).metadata()).exif).toBeDefined();
  expect([exif, xmp]).toEqual([undefined, undefined]);
});

test('a story is exported as the 9:16 crop at native resolution', async ({ page }) => {
  await openCard(page, { image: createImage(2400, 3200) });
  await openPanel(page, 'Photo');
  await page.getByText('9:16').click();

  expect(await sharp(await saveCard(page)).metadata()).toMatchObject({ width: 1800, height: 3200 });
});

test('a sticker is a PNG that is transparent around its blocks', async ({ page }) => {
  await openCard(page);
  await openPanel(page, 'Layout');
  await getButton(page, 'Sticker').click();
  const sticker = await readImage(await downloadImage(getButton(page, 'Save sticker')));
  const isOpaqueWhite = (pixel) => isWhite(pixel) && pixel[3] === 255;

  expect(sticker.getPixel(sticker.width / 4, sticker.height / 3)[3]).toBe(0);
  expect(findEdges(sticker, isOpaqueWhite)).not.toBeNull();
});

test('Share works when save access is refused', async ({ page }) => {
  await openCard(page, { scenarios: ['saveDenied'] });
  await getButton(page, 'Save').click();
  const filePath = await downloadImage(getButton(page, 'Share instead'));

  expect((await sharp(filePath).metadata()).format).toBe('jpeg');
});
