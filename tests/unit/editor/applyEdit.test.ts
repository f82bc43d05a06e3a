import fc from 'fast-check';

import { createSampleRun } from '@/dev/samples/sampleRun';
import { FIXED_PLANS } from '@/dev/samples/sampleSets';
import { analyzeRun } from '@/src/features/analysis/analyzeRun';
import { getBlockFrame } from '@/src/features/card/blockGeometry';
import { MAX_CAPTION_LENGTH } from '@/src/features/card/caption';
import { createCardContent } from '@/src/features/card/cardContent';
import { CARD_FORMATS } from '@/src/features/card/cardCrop';
import { CARD_METRICS, getVisibleBlocks } from '@/src/features/card/cardMetrics';
import { createCardScene } from '@/src/features/card/cardScene';
import { containsRect } from '@/src/features/card/rects';
import { CARD_TEMPLATES } from '@/src/features/card/templates/cardTemplates';
import { createCustomTemplate } from '@/src/features/card/templates/customTemplate';
import { createDraft, DRAFT_FORMAT } from '@/src/features/drafts/draftRecord';
import { applyEdit } from '@/src/features/editor/applyEdit';
import { transformCrop } from '@/src/features/editor/cropGesture';
import { createOpeningState } from '@/src/features/editor/openCard';
import { DEFAULT_BLOCK_STYLE } from '@/src/features/settings/settingsRecord';

const RECORDING = createSampleRun({
  ...FIXED_PLANS.fiveKm,
  start: new Date(2027, 0, 10),
}).getRecording();
const CONTENT = createCardContent(analyzeRun(RECORDING, 'km'), { hideRouteEnds: true });
const LONG_CONTENT = {
  ...createCardContent(analyzeRun(RECORDING, 'mi'), { hideRouteEnds: true }),
  distance: { value: '160.93', unit: 'km' },
  duration: { value: '27:59:59', unit: '' },
};
const IDENTITY = { id: 'draft', workoutId: 'five-km' };

const buildPhoto = (width, height) => ({ fileName: 'a.jpg', uri: 'file:///a.jpg', width, height });
const getScene = ({ layout, photo }, content = CONTENT) => createCardScene(layout, content, photo);
const getBlock = ({ layout }, metric) => layout.blocks.find((block) => block.metric === metric);
const getFrame = (state, metric) => getBlockFrame(getBlock(state, metric), getScene(state));

function openCard(photo, content = CONTENT, draft = null) {
  let idCount = 0;
  return createOpeningState({
    params: { workoutId: 'five-km', draft, keepsDraft: true, pickedPhoto: null },
    photo,
    content,
    defaultStyle: DEFAULT_BLOCK_STYLE,
    createId: () => `block-${idCount++}`,
  });
}

const INITIAL = openCard(buildPhoto(3000, 4000));

function alignMetrics(metrics, edge) {
  const blockIds = metrics.map((metric) => getBlock(INITIAL, metric).id);
  return applyEdit(INITIAL, { type: 'alignBlocks', blockIds, edge }, CONTENT);
}

describe('Align', () => {
  const EDGE_POSITIONS = {
    left: ({ x }) => x,
    center: ({ x, width }) => x + width / 2,
    right: ({ x, width }) => x + width,
    top: ({ y }) => y,
    bottom: ({ y, height }) => y + height,
  };

  test.each([
    ['left', 16],
    ['center', 180],
    ['right', 344],
    ['top', 16],
    ['bottom', 464],
  ])('one block aligns %s with the card at %d', (edge, expected) => {
    expect(EDGE_POSITIONS[edge](getFrame(alignMetrics(['pace'], edge), 'pace'))).toBeCloseTo(
      expected,
    );
  });

  test.each([
    ['left', 'pace'],
    ['right', 'route'],
    ['top', 'route'],
    ['bottom', 'pace'],
  ])('several blocks align %s with the outermost one, %s', (edge, outermost) => {
    const aligned = alignMetrics(['pace', 'route'], edge);
    const expected = EDGE_POSITIONS[edge](getFrame(INITIAL, outermost));

    expect(EDGE_POSITIONS[edge](getFrame(aligned, 'pace'))).toBeCloseTo(expected);
    expect(EDGE_POSITIONS[edge](getFrame(aligned, 'route'))).toBeCloseTo(expected);
  });

  test('a horizontal edge also aligns the text', () => {
    expect(getBlock(alignMetrics(['pace'], 'right'), 'pace').align).toBe('right');
  });

  test('changing the text alignment does not move the block', () => {
    const blockIds = [getBlock(INITIAL, 'pace').id];

    const edited = applyEdit(INITIAL, { type: 'alignText', blockIds, align: 'center' }, CONTENT);

    expect(getFrame(edited, 'pace').x).toBeCloseTo(getFrame(INITIAL, 'pace').x);
  });
});

describe('any sequence of edits', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const offset = fc.record({
    x: fc.integer({ min: -900, max: 900 }),
    y: fc.integer({ min: -900, max: 900 }),
  });
  const photo = fc
    .tuple(fc.integer({ min: 1000, max: 4000 }), fc.integer({ min: 1000, max: 4000 }))
    .map((size) => buildPhoto(...size));
  const metrics = fc.shuffledSubarray([...CARD_METRICS], { minLength: 1, maxLength: 4 });
  const caption = fc.oneof(
    fc.string({ maxLength: MAX_CAPTION_LENGTH }),
    fc.constant('W'.repeat(MAX_CAPTION_LENGTH)),
    fc.constant('走'.repeat(MAX_CAPTION_LENGTH)),
  );
  const buildStep = (type, fields = {}) =>
    fc.record({ type: fc.constant(type), metrics, ...fields });
  const step = fc.oneof(
    buildStep('moveBlocks', { offset }),
    buildStep('scaleBlocks', {
      scale: fc.integer({ min: 1, max: 50 }).map((tenths) => tenths / 10),
    }),
    buildStep('alignBlocks', { edge: fc.constantFrom('left', 'center', 'right', 'top', 'bottom') }),
    buildStep('alignText', { align: fc.constantFrom('left', 'center', 'right') }),
    buildStep('toggleBlock'),
    buildStep('setCaption', { caption }),
    buildStep('autoArrange'),
    buildStep('applyTemplate', { template: fc.constantFrom(...CARD_TEMPLATES) }),
    buildStep('applyCustomTemplate'),
    buildStep('setFormat', { format: fc.constantFrom(...CARD_FORMATS) }),
    buildStep('setPhoto', { photo }),
    buildStep('setCrop', { offset, factor: number(0.1, 9) }),
    buildStep('changeUnit'),
  );

  /** Returns every card of the sequence. A unit change reopens the draft with other values. */
  function runSteps(initialPhoto, steps) {
    const cards = [{ state: openCard(initialPhoto), content: CONTENT }];
    for (const { metrics: stepMetrics, ...edit } of steps) {
      const { state, content } = cards.at(-1);
      if (edit.type === 'changeUnit') {
        const nextContent = content === CONTENT ? LONG_CONTENT : CONTENT;
        cards.push({
          state: openCard(state.photo, nextContent, createDraft(IDENTITY, state)),
          content: nextContent,
        });
        continue;
      }
      const earlier = cards[Math.floor(cards.length / 2)];
      const blockIds = stepMetrics.map((metric) => getBlock(state, metric).id);
      const derivedFields = {
        blockIds,
        blockId: blockIds[0],
        template: createCustomTemplate(
          earlier.state.layout,
          getScene(earlier.state, earlier.content),
        ),
        crop:
          edit.type === 'setCrop' &&
          transformCrop(state.layout, state.photo, getScene(state).size, edit),
      };
      cards.push({ state: applyEdit(state, { ...derivedFields, ...edit }, content), content });
    }
    return cards;
  }

  function assertForEveryCard(assertCard) {
    const steps = fc.array(step, { maxLength: 20, size: 'max' });
    fc.assert(
      fc.property(photo, steps, (...sequence) => runSteps(...sequence).forEach(assertCard)),
      { seed: 20270111, numRuns: 150 },
    );
  }

  test('keeps the visible blocks inside the card', () => {
    assertForEveryCard(({ state, content }) => {
      const scene = getScene(state, content);
      const outsideBlocks = getVisibleBlocks(state.layout.blocks, scene).filter(
        (block) => !containsRect({ x: 0, y: 0, ...scene.size }, getBlockFrame(block, scene)),
      );
      expect(outsideBlocks).toEqual([]);
    });
  });

  test('gives a draft that can be read again', () => {
    assertForEveryCard(({ state }) => {
      const stored = JSON.parse(JSON.stringify(createDraft(IDENTITY, state)));
      expect(DRAFT_FORMAT.schema.parse(stored)).toEqual(stored);
    });
  });
});
