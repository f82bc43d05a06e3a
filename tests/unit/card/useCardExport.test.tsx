import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, PixelRatio } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/src/contexts/AppProviders';
import { ServicesContext } from '@/src/contexts/servicesContext';
import { useCardExport } from '@/src/hooks/useCardExport';
import { buildCard } from '@/tests/support/buildCard';
import { createTestServices } from '@/tests/support/createTestServices';

function ExportButton({ card, kind, action }) {
  const { exportCard, exportView } = useCardExport();
  return (
    <>
      <Button title="Export" onPress={() => void exportCard(card, kind, action)} />
      {exportView}
    </>
  );
}

const pressButton = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

async function startExport(services, { card = buildCard(), kind = 'photo', action = 'save' } = {}) {
  render(
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <AppProviders>
          <ExportButton card={card} kind={kind} action={action} />
        </AppProviders>
      </ServicesContext>
    </SafeAreaProvider>,
  );
  await pressButton('Export');
}

const neverResolve = () => new Promise(() => undefined);

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
});

afterEach(() => jest.useRealTimers());

test('saves a named JPEG and says so', async () => {
  await startExport(services);

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(services.card.saveToLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'runprint-2027-01-10.jpg', mimeType: 'image/jpeg' }),
  );
});

test('lays the text out at the size of the export', async () => {
  services.card.captureView.mockImplementation(neverResolve);
  await startExport(services);
  const pointSize = 3024 / 360 / PixelRatio.get();

  expect(screen.getByText('5.00')).toHaveStyle({ fontSize: 35 * pointSize });
});

test('does not re-encode a photo that is exported whole', async () => {
  await startExport(services);

  expect(services.card.cropPhoto).not.toHaveBeenCalled();
});

test.each([
  ['cropped', { format: '1:1' }],
  ['zoomed', { crop: { x: 0.5, y: 0.5, zoom: 1.01 } }],
  ['reduced', { width: 5712, height: 4284 }],
  ['enlarged', { width: 40, height: 30 }],
])('resamples a photo that is exported %s', async (_name, options) => {
  await startExport(services, { card: buildCard(options) });

  expect(services.card.cropPhoto).toHaveBeenCalledTimes(1);
});

test('unmounts the full-size card afterwards', async () => {
  await startExport(services);

  expect(screen.queryByText('5.00')).toBeNull();
});

test('ignores a second tap during an export', async () => {
  services.card.saveToLibrary.mockImplementation(neverResolve);
  await startExport(services);
  await pressButton('Export');

  expect(services.card.captureView).toHaveBeenCalledTimes(1);
});

test('ignores the second tap of a double tap when the export was faster', async () => {
  await startExport(services);
  await pressButton('Export');

  expect(services.card.saveToLibrary).toHaveBeenCalledTimes(1);
});

test('saves the same card again on a later tap', async () => {
  await startExport(services);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressButton('Export');

  expect(services.card.saveToLibrary).toHaveBeenCalledTimes(2);
});

test('shares without asking for save access', async () => {
  await startExport(services, { action: 'share' });

  expect(services.system.shareFile).toHaveBeenCalledTimes(1);
  expect(services.card.saveToLibrary).not.toHaveBeenCalled();
});

describe('with save access refused', () => {
  beforeEach(() => services.card.saveToLibrary.mockResolvedValue('denied'));

  test('offers the system settings', async () => {
    await startExport(services);
    await pressButton('Open Settings');

    expect(services.system.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('offers to share the same image', async () => {
    await startExport(services);
    await pressButton('Share instead');

    expect(services.system.shareFile.mock.calls).toEqual(services.card.saveToLibrary.mock.calls);
  });
});

describe.each(['cropPhoto', 'captureView', 'saveToLibrary'])('when %s fails', (step) => {
  const card = buildCard({ format: '1:1' });

  beforeEach(() => services.card[step].mockRejectedValueOnce(new Error('No space left on device')));

  test('says so', async () => {
    await startExport(services, { card });

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  });

  test('the next attempt works', async () => {
    await startExport(services, { card });
    await pressButton('Export');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });
});

test('gives up on a capture that hangs', async () => {
  services.card.captureView.mockImplementation(neverResolve);
  await startExport(services);
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

describe('a sticker', () => {
  test('is copied as a PNG without the photo', async () => {
    await startExport(services, {
      card: buildCard({ format: '1:1' }),
      kind: 'sticker',
      action: 'copy',
    });

    expect(services.card.copyImage.mock.calls[0][0].mimeType).toBe('image/png');
    expect(services.card.cropPhoto).not.toHaveBeenCalled();
  });

  test('without a visible block is refused with a message', async () => {
    await startExport(services, { card: buildCard({ blocks: [] }), kind: 'sticker' });

    expect(await screen.findByText(/needs at least one visible block/)).toBeOnTheScreen();
  });
});
