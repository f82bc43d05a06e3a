import { screen, waitFor, within } from '@testing-library/react-native';

import { CARD_TEMPLATES } from '@/src/features/card/templates/cardTemplates';
import { MAX_SAVED_TEMPLATE_COUNT } from '@/src/features/drafts/templateStore';
import {
  dragBlock,
  getBlockPlacement,
  openEditor,
  press,
  pressRun,
  queryBlock,
  restartApp,
  runAccessibilityAction,
  waitForEditor,
} from '@/tests/support/editorDriver';

describe('templates', () => {
  const templateLabel = `${CARD_TEMPLATES[0].name} template`;

  test("a preview shows the runner's own distance", async () => {
    await openEditor();

    const tile = within(screen.getByRole('button', { name: templateLabel }));

    expect(tile.getByText('5.00', { includeHiddenElements: true })).toBeTruthy();
  });

  test('no preview decodes the photo at full size', async () => {
    await openEditor();

    const images = screen.getAllByTestId('photo-image', { includeHiddenElements: true });

    expect(images.length).toBeGreaterThan(CARD_TEMPLATES.length);
    for (const { props } of images) {
      expect(props).toMatchObject({ contentFit: 'cover', enforceEarlyResizing: true });
    }
  });

  test('one tap applies a template', async () => {
    await openEditor();

    await press(templateLabel);

    expect(screen.getByRole('button', { name: templateLabel })).toBeSelected();
  });

  test('a template stays editable', async () => {
    await openEditor();
    await press(templateLabel);

    await dragBlock('Distance', [0, -900]);

    expect(getBlockPlacement('Distance').top).toBe(0);
  });

  test('a kept template applies to another run after a restart', async () => {
    const services = await openEditor();
    await dragBlock('Distance', [24, -180]);
    const placement = getBlockPlacement('Distance');
    await press('Keep as my template');
    await restartApp(services);
    await pressRun('intervals');
    await waitForEditor();

    await press('Mine 1 template');

    expect(getBlockPlacement('Distance')).toEqual(placement);
  });

  test('the same layout is kept only once', async () => {
    await openEditor();
    await press('Keep as my template');
    await screen.findByRole('button', { name: 'Mine 1 template' });

    await press('Keep as my template');

    expect(await screen.findByText('You already have this template.')).toBeOnTheScreen();
  });

  test('a template beyond the limit is refused', async () => {
    const services = await openEditor();
    await press('Keep as my template');
    const [, text] = [...services.storage.entries].find(([key]) => key.startsWith('template:'));
    for (let index = 1; index < MAX_SAVED_TEMPLATE_COUNT; index++) {
      const data = { ...JSON.parse(text).data, id: `copy-${index}` };
      services.storage.entries.set(`template:${data.id}`, JSON.stringify({ version: 1, data }));
    }
    await restartApp(services);
    await pressRun();
    await waitForEditor();
    await runAccessibilityAction(queryBlock('Distance'), 'moveUp');

    await press('Keep as my template');

    expect(await screen.findByText(/You can keep 10 templates/)).toBeOnTheScreen();
  });

  test('a kept template can be deleted', async () => {
    const { storage } = await openEditor();
    await press('Keep as my template');
    await press('Delete Mine 1');

    await press('Delete template');

    await waitFor(() => expect(screen.queryByText('Mine 1')).toBeNull());
    expect([...storage.entries.keys()]).toEqual([]);
  });
});

describe('sticker', () => {
  test.each([
    ['Save sticker', ({ card }) => card.saveToLibrary],
    ['Share sticker', ({ system }) => system.shareFile],
    ['Copy sticker', ({ card }) => card.copyImage],
  ])('"%s" exports a PNG', async (label, getDestination) => {
    const services = await openEditor();
    await press('Sticker');

    await press(label);

    await waitFor(() =>
      expect(getDestination(services)).toHaveBeenCalledWith(
        expect.objectContaining({ mimeType: 'image/png' }),
      ),
    );
  });
});
