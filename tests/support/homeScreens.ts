import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { sort } from 'd3-array';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createRunWithoutSamples } from '@/dev/healthFake';

import { buildWorkout } from './buildWorkout';

/** A run without samples. `start` is a local date and time. */
export function buildFakeRun(id, start, overrides = {}) {
  return createRunWithoutSamples(buildWorkout({ id, start: new Date(start), ...overrides }));
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Selects a segment of the iOS segmented control, on the topmost screen that has one. */
export function selectSegment(label) {
  const control = screen.root
    .findAll(({ type, props }) => type === 'RNCSegmentedControl' && props.values.includes(label))
    .at(-1);
  const selectedSegmentIndex = control.props.values.indexOf(label);
  fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex } });
}

/** Jest has no layout for a real swipe; tests/e2e/workouts.spec.ts performs one. */
export async function swipeLeft(testID) {
  await screen.findByTestId(testID);
  const swipeable = screen
    .UNSAFE_getAllByType(Swipeable)
    .find((candidate) => within(candidate).queryByTestId(testID));
  act(() => swipeable.props.onSwipeableOpenStartDrag('left'));
}

export async function performAccessibilityAction(testID, actionName) {
  const element = await screen.findByTestId(testID);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

export function pullToRefresh() {
  act(() => void screen.getByTestId('run-list').props.refreshControl.props.onRefresh());
}

/** The ids of the rendered rows, top to bottom. Recycling leaves the tree in another order. */
export function getRowIds() {
  const getListIndex = (element) => element.props.index ?? getListIndex(element.parent);
  return sort(screen.queryAllByTestId(/^run-row-/), getListIndex).map(({ props }) =>
    props.testID.replace('run-row-', ''),
  );
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
