import { range } from 'd3-array';

import {
  commitState,
  createHistory,
  MAX_UNDO_STEPS,
  previewState,
  redoStep,
  undoStep,
} from '@/src/features/editor/history';

const commitAll = (initial, ...states) =>
  states.reduce((history, state) => commitState(history, state), createHistory(initial));

test('undo restores the previous state', () => {
  expect(undoStep(commitAll('a', 'b', 'c')).present).toBe('b');
});

test('redo restores the undone state', () => {
  expect(redoStep(undoStep(commitAll('a', 'b'))).present).toBe('b');
});

test('undo and redo do nothing at the ends of the history', () => {
  expect(redoStep(undoStep(createHistory('a')))).toEqual(createHistory('a'));
});

test('an edit after an undo discards the redo steps', () => {
  expect(commitState(undoStep(commitAll('a', 'b')), 'c').future).toEqual([]);
});

test('previews and their commit are one step', () => {
  const previewed = previewState(previewState(createHistory('a'), 'b'), 'c');

  expect(commitState(previewed, 'd').past).toEqual(['a']);
});

test('undo during a preview reverts the whole open step', () => {
  const previewed = previewState(previewState(createHistory('a'), 'b'), 'c');

  expect(undoStep(previewed)).toMatchObject({ present: 'a', future: ['c'] });
});

test('an edit that differs only by a rounding error is no step', () => {
  expect(commitAll({ x: 0.3 }, { x: 0.1 + 0.2 }).past).toEqual([]);
});

test('an edit that only reorders keys is no step', () => {
  expect(commitAll({ x: 1, y: 2 }, { y: 2, x: 1 }).past).toEqual([]);
});

test('the oldest steps are dropped beyond the limit', () => {
  expect(commitAll(...range(MAX_UNDO_STEPS + 6)).past).toEqual(range(5, MAX_UNDO_STEPS + 5));
});
