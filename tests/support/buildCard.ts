import { range } from 'd3-array';
import fc from 'fast-check';

import { getBlockFrame } from '@/src/features/card/blockGeometry';
import { MAX_CAPTION_LENGTH } from '@/src/features/card/caption';
import { MAX_SPLIT_COUNT } from '@/src/features/card/cardContent';
import { createInitialLayout } from '@/src/features/card/cardLayout';
import { getVisibleBlocks } from '@/src/features/card/cardMetrics';
import { createCardScene } from '@/src/features/card/cardScene';
import { DEFAULT_BLOCK_STYLE } from '@/src/features/settings/settingsRecord';

export const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 200 };

const buildRoute = (latSpan, lonSpan) => ({
  segments: [
    [
      { lat: 0, lon: 0, distanceM: 0 },
      { lat: latSpan, lon: lonSpan, distanceM: 5000 },
    ],
  ],
  markers: [],
});

const buildSplits = (count) =>
  range(count).map((index) => ({ label: String(index + 1), pace: '5:00', fraction: 1 }));

export const SHORT_CONTENT = {
  distance: { value: '5.00', unit: 'km' },
  duration: { value: '25:00', unit: '' },
  pace: { value: '5:00', unit: '/km' },
  heartRate: { value: '150', unit: 'bpm' },
  calories: { value: '320', unit: 'kcal' },
  elevationGain: { value: '42', unit: 'm' },
  cadence: { value: '172', unit: 'spm' },
  date: 'Sun 10 Jan 2027',
  isoDate: '2027-01-10',
  route: buildRoute(0.02, 0.02),
  splits: buildSplits(5),
  elevationProfile: { axis: 'distance', points: range(5).map((x) => ({ x, y: x * x })) },
};

export const LONG_CONTENT = {
  ...SHORT_CONTENT,
  distance: { value: '160.93', unit: 'km' },
  duration: { value: '27:59:59', unit: '' },
  pace: { value: '16:48', unit: '/km' },
  calories: { value: '12,480', unit: 'kcal' },
  elevationGain: { value: '33,000', unit: 'ft' },
  date: 'Wed 30 May 2029',
  splits: buildSplits(MAX_SPLIT_COUNT),
};

/** Builds a new card of a 5.00 km run over a 12 MP portrait photo. `layout` overrides its layout. */
export function buildCard({
  content = SHORT_CONTENT,
  width = 3024,
  height = 4032,
  ...layout
} = {}) {
  const photo = { fileName: 'photo.jpg', uri: 'file:///photo.jpg', width, height };
  let idCount = 0;
  const createId = () => `block-${++idCount}`;
  const initialLayout = createInitialLayout(content, photo, DEFAULT_BLOCK_STYLE, createId);
  const cardLayout = { ...initialLayout, ...layout };
  return { content, photo, layout: cardLayout, scene: createCardScene(cardLayout, content, photo) };
}

export const findBlock = (blocks, metric) => blocks.find((block) => block.metric === metric);

export const getVisibleMetrics = (blocks) =>
  blocks.filter(({ visible }) => visible).map(({ metric }) => metric);

export const getVisibleFrames = (blocks, scene) =>
  getVisibleBlocks(blocks, scene).map((block) => getBlockFrame(block, scene));

export const getCardRect = ({ size }) => ({ x: 0, y: 0, ...size });

export const captionArbitrary = fc
  .oneof(
    fc.string({ size: 'max', maxLength: MAX_CAPTION_LENGTH }),
    fc.string({ unit: 'grapheme', size: 'max', maxLength: MAX_CAPTION_LENGTH }),
    fc.constantFrom('', 'Berlin Marathon', 'W'.repeat(60), '⚡'.repeat(60), '走'.repeat(60)),
  )
  .map((text) => text.slice(0, MAX_CAPTION_LENGTH));

const spanArbitrary = fc.double({ min: 0, max: 0.1, noNaN: true });

/** Short or long values, with any of the optional metrics missing. */
const contentArbitrary = fc
  .record({
    base: fc.constantFrom(SHORT_CONTENT, LONG_CONTENT),
    route: fc.tuple(spanArbitrary, spanArbitrary).map(([lat, lon]) => buildRoute(lat, lon)),
    missingMetrics: fc.oneof(
      fc.constant([]),
      fc.subarray(
        Object.keys(SHORT_CONTENT).filter((key) => !['duration', 'date', 'isoDate'].includes(key)),
      ),
    ),
  })
  .map(({ base, route, missingMetrics }) => ({
    ...base,
    route,
    ...Object.fromEntries(missingMetrics.map((metric) => [metric, undefined])),
  }));

/** Options for `buildCard`, with aspect ratios from 1:12 to 12:1. */
export const cardOptionsArbitrary = fc.record({
  content: contentArbitrary,
  caption: captionArbitrary,
  width: fc.oneof(fc.constant(1000), fc.integer({ min: 1000, max: 12_000 })),
  height: fc.oneof(fc.constant(1000), fc.integer({ min: 1000, max: 12_000 })),
});
