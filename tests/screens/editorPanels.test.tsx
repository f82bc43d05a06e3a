import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { PhotoError } from '@/src/features/card/photoError';
import { createTestServices } from '@/tests/support/createTestServices';
import {
  dragBlock,
  dragSlider,
  getBlockPlacement,
  getStoredBlock,
  getStoredDraft,
  openEditor,
  press,
  queryBlock,
  tapBlock,
} from '@/tests/support/editorDriver';

const RED = '#FF4A2B';

async function selectSegment(selectedSegmentIndex) {
  const control = screen.UNSAFE_getAllByType('RNCSegmentedControl').at(-1);
  await act(async () => fireEvent(control, 'change', { nativeEvent: { selectedSegmentIndex } }));
}

async function typeCaption(...texts) {
  await press('Blocks');
  await press('Add a caption');
  for (const text of texts) {
    await act(async () =>
      fireEvent.changeText(screen.getByPlaceholderText('Sunday long run'), text),
    );
  }
}

describe('Align', () => {
  test('is disabled until a block is selected', async () => {
    await openEditor();

    await press('Align');

    expect(screen.getByRole('button', { name: 'Align left' })).toBeDisabled();
  });

  test('aligns the blocks that are ticked in the panel', async () => {
    await openEditor();
    await press('Align');
    await press('Distance');
    await press('Time');

    await press('Align top');

    expect(getBlockPlacement('Time').top).toBe(getBlockPlacement('Distance').top);
  });

  test('the size slider scales the selection', async () => {
    await openEditor();
    await tapBlock('Distance');
    await press('Align');

    await dragSlider('Size', 130, 180);

    expect(getBlockPlacement('Distance').size).toBe(180);
  });

  test("the size slider's thumb returns to the largest size that fits", async () => {
    await openEditor();
    await press('Align');
    await press('All');
    const getSlider = () => screen.getByTestId('slider-Size', { includeHiddenElements: true });
    await act(async () => fireEvent(getSlider(), 'valueChange', 300));
    expect(getSlider()).toHaveProp('value', 300);

    await dragSlider('Size', 300);

    expect(getSlider()).toHaveProp('value', getBlockPlacement('Distance').size);
  });
});

describe('Style', () => {
  test('a swatch colours only the selected block', async () => {
    const services = await openEditor();
    await tapBlock('Distance');
    await press('Style');

    await press('Red');

    expect(getStoredBlock(services, 'distance').textColor).toBe(RED);
    expect(getStoredBlock(services, 'pace').textColor).toBe('#FFFFFF');
  });

  test('with nothing selected, a swatch colours every visible block', async () => {
    const services = await openEditor();
    await press('Style');

    await press('Red');

    const redBlocks = getStoredDraft(services).blocks.filter(({ textColor }) => textColor === RED);
    expect(redBlocks).toEqual(getStoredDraft(services).blocks.filter(({ visible }) => visible));
  });

  test('the Background tab changes the background colour', async () => {
    const services = await openEditor();
    await press('Style');
    await selectSegment(1);

    await press('Red');

    expect(getStoredBlock(services, 'pace')).toMatchObject({ bgColor: RED, textColor: '#FFFFFF' });
  });

  test('one undo reverts a whole slider drag', async () => {
    await openEditor();
    await press('Style');
    await dragSlider('Opacity', 50, 30, 10);

    await press('Undo');

    expect(screen.getByText(/55 %/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('a slider drag writes the draft once', async () => {
    const { storage } = await openEditor();
    await press('Style');
    storage.setItem.mockClear();

    await dragSlider('Opacity', 50, 30, 10);

    expect(storage.setItem).toHaveBeenCalledTimes(1);
  });
});

describe('Blocks', () => {
  test('hides a block', async () => {
    await openEditor();
    await press('Blocks');

    await press('Calories');

    expect(queryBlock('Calories')).toBeNull();
  });

  test('adds an extra block', async () => {
    await openEditor();
    await press('Blocks');

    await press('Splits');

    expect(queryBlock('Splits')).toBeOnTheScreen();
  });

  test('offers no block for a metric that the run lacks', async () => {
    await openEditor(createTestServices(), 'no-heart-rate');

    await press('Blocks');

    expect(screen.queryByRole('switch', { name: 'Heart rate' })).toBeNull();
  });

  test('a caption is stored while it is typed', async () => {
    const services = await openEditor();

    await typeCaption('Park');

    expect(getStoredDraft(services).caption).toBe('Park');
    expect(queryBlock('Caption, Park')).toBeOnTheScreen();
  });

  test('one undo reverts a whole caption entry', async () => {
    await openEditor();
    await typeCaption('P', 'Pa', 'Park');
    await press('Done');

    await press('Undo');

    expect(queryBlock('Caption')).toBeNull();
  });
});

describe('Photo', () => {
  test('a vertical panorama is laid out no taller than the window', async () => {
    const services = createTestServices();
    services.card.pickPhoto.mockResolvedValue({ uri: 'file:///a.jpg', width: 900, height: 9000 });

    await openEditor(services);

    const { height } = StyleSheet.flatten(screen.getByTestId('card-canvas').props.style);
    expect(height).toBeLessThan(Dimensions.get('window').height);
  });

  test('Change photo keeps the layout', async () => {
    const services = await openEditor();
    await dragBlock('Distance', [40, -180]);
    const { photoUri } = getStoredDraft(services);
    const placement = getBlockPlacement('Distance');
    await press('Photo');

    await press('Change photo');

    await waitFor(() => expect(getStoredDraft(services).photoUri).not.toBe(photoUri));
    expect(getBlockPlacement('Distance')).toEqual(placement);
  });

  test('an unreadable replacement is reported and changes nothing', async () => {
    const { card } = await openEditor();
    card.importPhoto.mockRejectedValue(new PhotoError('unreadable', null));
    await press('Photo');

    await press('Change photo');

    expect(await screen.findByText(/This photo could not be opened/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('9:16 shows the areas that story controls cover', async () => {
    await openEditor();
    await press('Photo');

    await selectSegment(1);

    expect(screen.getAllByTestId('story-guide', { includeHiddenElements: true })).toHaveLength(2);
  });

  test('the slider dims the photo', async () => {
    const services = await openEditor();
    await press('Photo');

    await dragSlider('Dimming', 35);

    expect(getStoredDraft(services).dimming).toBe(0.35);
  });
});

describe('header', () => {
  test('redo repeats an undone edit', async () => {
    await openEditor();
    await dragBlock('Distance', [0, -900]);
    await press('Undo');

    await press('Redo');

    expect(getBlockPlacement('Distance').top).toBe(0);
  });

  test('"Make a card" in the run details returns to the open editor', async () => {
    const { card } = await openEditor();
    await press('Workout details');

    await press(/make (a )?card/i);

    expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
    expect(card.pickPhoto).toHaveBeenCalledTimes(1);
  });
});
