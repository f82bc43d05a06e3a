import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/app/App';
import { createTestServices } from '@/tests/support/createTestServices';
import {
  drag,
  dragBlock,
  fireGesture,
  getBlockPlacement,
  getBlockPoint,
  getStoredBlock,
  getStoredDraft,
  openEditor,
  pinch,
  press,
  pressRun,
  queryBlock,
  runAccessibilityAction,
  tapBlock,
  waitForEditor,
} from '@/tests/support/editorDriver';

const EMPTY_POINT = { x: 120, y: 200 };

function longPressBlock(name) {
  const point = getBlockPoint(name);
  return fireGesture('blocks-long-press', [point, point, point]);
}

describe('selection', () => {
  test('a tap selects only the tapped block', async () => {
    await openEditor();
    await tapBlock('Distance');

    await tapBlock('Pace');

    expect(queryBlock('Pace')).toBeSelected();
    expect(queryBlock('Distance')).not.toBeSelected();
  });

  test('a tap on the photo clears the selection', async () => {
    await openEditor();
    await tapBlock('Distance');

    await fireGesture('blocks-tap', [EMPTY_POINT, EMPTY_POINT, EMPTY_POINT]);

    expect(queryBlock('Distance')).not.toBeSelected();
  });

  test('a long press adds a block to the selection', async () => {
    await openEditor();
    await tapBlock('Distance');

    await longPressBlock('Pace');

    expect(queryBlock('Distance')).toBeSelected();
    expect(queryBlock('Pace')).toBeSelected();
  });
});

describe('drag', () => {
  test('a block dragged past a corner stops at the corner', async () => {
    const services = await openEditor();

    await dragBlock('Distance', [-900, -900]);

    expect(getStoredBlock(services, 'distance')).toMatchObject({ x: 0, y: 0 });
  });

  test('a drag on a selected block moves the whole selection', async () => {
    await openEditor();
    await tapBlock('Distance');
    await longPressBlock('Pace');

    await dragBlock('Distance', [0, -900]);

    expect(getBlockPlacement('Pace').top).toBe(0);
  });

  test('a drag beside the blocks changes nothing', async () => {
    await openEditor();

    await drag('blocks-pan', EMPTY_POINT, [40, 40]);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('one undo reverts a whole drag', async () => {
    await openEditor();
    const original = getBlockPlacement('Distance');
    await dragBlock('Distance', [10, -40], [20, -80], [30, -120]);

    await press('Undo');

    expect(getBlockPlacement('Distance')).toEqual(original);
  });

  test('a snap plays one haptic, however long the block stays on the guide', async () => {
    const { card } = await openEditor();
    await dragBlock('Distance', [24, -180]);
    card.playSnapHaptic.mockClear();

    await dragBlock('Distance', [-20, 0], [-22, 0], [-25, 0], [-27, 0]);

    expect(card.playSnapHaptic).toHaveBeenCalledTimes(1);
  });

  test('React commits nothing between the start and the end of a drag', async () => {
    const onCommit = jest.fn();
    render(
      <Profiler id="app" onRender={onCommit}>
        <App services={createTestServices()} />
      </Profiler>,
    );
    await pressRun();
    await waitForEditor();
    const { handlers } = getByGestureTestId('blocks-pan');
    const touch = { ...getBlockPoint('Distance'), numberOfPointers: 1 };
    onCommit.mockClear();

    await act(async () => handlers.onBegin(touch));
    await act(async () => handlers.onStart(touch));
    await act(async () => handlers.onChange({ changeX: 0, changeY: -100 }));
    await act(async () => handlers.onChange({ changeX: 0, changeY: -900 }));
    const commitCountDuringDrag = onCommit.mock.calls.length;
    await act(async () => handlers.onEnd(touch, true));

    expect(commitCountDuringDrag).toBe(0);
    expect(getBlockPlacement('Distance').top).toBe(0);
  });
});

describe('pinch', () => {
  test.each([
    [0.01, 50],
    [40, 300],
  ])('a pinch by %d stops at %d %%', async (factor, expectedSize) => {
    await openEditor();

    await pinch('blocks-pinch', getBlockPoint('Distance'), factor);

    expect(getBlockPlacement('Distance').size).toBe(expectedSize);
  });

  test('a pinch beside the selected block scales it', async () => {
    await openEditor();
    await tapBlock('Distance');

    await pinch('blocks-pinch', EMPTY_POINT, 2);

    expect(getBlockPlacement('Distance').size).toBe(200);
  });
});

describe('framing', () => {
  test('a pinch zooms the photo while the Photo panel is open', async () => {
    const services = await openEditor();
    await press('Photo');

    await pinch('photo-pinch', EMPTY_POINT, 2);

    expect(getStoredDraft(services).crop).toEqual({ x: 0.5, y: 0.5, zoom: 2 });
  });

  test('a drag pans the photo up to its edge', async () => {
    const services = await openEditor();
    await press('Photo');
    await pinch('photo-pinch', EMPTY_POINT, 2);

    await drag('photo-pan', EMPTY_POINT, [900, 0]);

    expect(getStoredDraft(services).crop).toEqual({ x: 0.25, y: 0.5, zoom: 2 });
  });
});

describe('screen reader', () => {
  test('selects a block', async () => {
    await openEditor();

    await runAccessibilityAction(queryBlock('Pace'), 'activate');

    expect(queryBlock('Pace')).toBeSelected();
  });

  test('moves a block', async () => {
    const services = await openEditor();

    await runAccessibilityAction(queryBlock('Distance'), 'moveRight');

    expect(getStoredBlock(services, 'distance').x).toBeCloseTo(32 / 360);
  });

  test('resizes a block', async () => {
    await openEditor();

    await runAccessibilityAction(queryBlock('Distance'), 'enlarge');

    expect(getBlockPlacement('Distance').size).toBe(125);
  });

  test('styles a block', async () => {
    const services = await openEditor();
    await runAccessibilityAction(queryBlock('Pace'), 'style');

    await runAccessibilityAction(screen.getByRole('adjustable', { name: 'Opacity' }), 'increment');

    expect(getStoredBlock(services, 'pace').bgOpacity).toBe(0.65);
    expect(getStoredBlock(services, 'distance').bgOpacity).toBe(0.55);
  });

  test('zooms the photo', async () => {
    const services = await openEditor();
    await press('Photo');

    await runAccessibilityAction(screen.getByLabelText(/^Photo framing/), 'zoomIn');

    expect(getStoredDraft(services).crop.zoom).toBe(1.25);
  });
});
