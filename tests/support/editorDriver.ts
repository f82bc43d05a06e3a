import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

export const DRAFT_KEY = 'draft:five-km';

/** On this stage the 3:4 test photo is 360 x 480 pt, so a screen point equals a card point. */
const STAGE_LAYOUT = { x: 0, y: 0, width: 392, height: 504 };
const CARD_FRAME = { x: 16, y: 12, width: 360, height: 480 };

/** React Query notifies components from a timer. */
export function flushQueryUpdates() {
  return act(() => new Promise((resolve) => setTimeout(resolve)));
}

export async function press(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => void fireEvent.press(control));
  await flushQueryUpdates();
}

export async function pressRun(workoutId = 'five-km') {
  const row = await screen.findByTestId(`run-row-${workoutId}`);
  await act(async () => fireEvent.press(row));
}

export async function waitForEditor() {
  const stage = await screen.findByTestId('editor-stage');
  await act(async () => fireEvent(stage, 'layout', { nativeEvent: { layout: STAGE_LAYOUT } }));
  await flushQueryUpdates();
}

export async function waitForList() {
  await waitFor(() => expect(screen.queryByTestId('editor-stage')).toBeNull());
  await screen.findByTestId('run-row-five-km');
}

export async function openEditor(services = createTestServices(), workoutId = 'five-km') {
  await renderApp(services);
  await pressRun(workoutId);
  await waitForEditor();
  return services;
}

/** Ends the app without any chance to confirm, and launches it again. */
export async function restartApp(services) {
  screen.unmount();
  await renderApp(services);
}

export function queryBlock(name) {
  return within(screen.getByTestId('card-canvas')).queryByRole('button', {
    name: new RegExp(`^${name}`),
  });
}

/** Returns the left edge, top edge and size of a block, in percent, as a screen reader hears them. */
export function getBlockPlacement(name) {
  const [left, top, size] = queryBlock(name).props.accessibilityHint.match(/\d+/g).map(Number);
  return { left, top, size };
}

/** Returns a stage point just inside the block's top left corner. */
export function getBlockPoint(name) {
  const { left, top } = getBlockPlacement(name);
  return {
    x: CARD_FRAME.x + (left / 100) * CARD_FRAME.width + 10,
    y: CARD_FRAME.y + (top / 100) * CARD_FRAME.height + 10,
  };
}

export async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

export function tapBlock(name) {
  return fireGesture('blocks-tap', [getBlockPoint(name), getBlockPoint(name), getBlockPoint(name)]);
}

/** Each offset is an `[x, y]` from where the finger went down. */
export function drag(testId, origin, ...offsets) {
  const toEvent = ([translationX, translationY]) => ({ ...origin, translationX, translationY });
  return fireGesture(testId, [[0, 0], [0, 0], ...offsets].map(toEvent));
}

export function dragBlock(name, ...offsets) {
  return drag('blocks-pan', getBlockPoint(name), ...offsets);
}

export function pinch(testId, { x, y }, scale) {
  return fireGesture(
    testId,
    [1, 1, scale].map((step) => ({ focalX: x, focalY: y, scale: step })),
  );
}

export async function runAccessibilityAction(element, actionName) {
  await act(async () => fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export async function dragSlider(label, ...percents) {
  const getSlider = () => screen.getByTestId(`slider-${label}`, { includeHiddenElements: true });
  for (const value of percents) {
    await act(async () => getSlider().props.onRNCSliderValueChange({ nativeEvent: { value } }));
  }
  const nativeEvent = { value: percents.at(-1) };
  await act(async () => getSlider().props.onRNCSliderSlidingComplete({ nativeEvent }));
}

export function getStoredDraft({ storage }) {
  const text = storage.entries.get(DRAFT_KEY);
  return text ? JSON.parse(text).data : null;
}

export function getStoredBlock(services, metric) {
  return getStoredDraft(services).blocks.find((block) => block.metric === metric);
}

export function moveDistanceToTop() {
  return dragBlock('Distance', [0, -900]);
}

export async function openEditedCard() {
  const services = await openEditor();
  await moveDistanceToTop();
  return services;
}

export async function reopenDraft(services, choice) {
  await restartApp(services);
  await pressRun();
  await press(choice);
}
