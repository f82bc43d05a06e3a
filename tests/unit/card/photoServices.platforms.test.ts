import { setImageAsync } from 'expo-clipboard';
import { storedUris } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createCardServices } from '@/src/services/photos/createCardServices';

jest.mock('expo-clipboard', () => ({ setImageAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/photoFileSystemMock'));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PICKED = { uri: 'file:///cache/ImagePicker/a.heic', width: 3024, height: 4032 };
const EXPORTED = { uri: 'file:///cache/card.jpg', name: 'card.jpg', mimeType: 'image/jpeg' };
const RENDERED_URI = 'file:///cache/ImageManipulator/b.jpg';

const services = createCardServices();

function mockManipulator() {
  const image = {
    release: jest.fn(),
    saveAsync: jest.fn(async () => {
      storedUris.add(RENDERED_URI);
      return { uri: RENDERED_URI, width: 3024, height: 4032 };
    }),
  };
  const context = {
    crop: jest.fn(() => context),
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(() => {
  jest.clearAllMocks();
  storedUris.clear();
});

afterEach(() => jest.restoreAllMocks());

describe('picking', () => {
  test('returns the picked file without its other fields', async () => {
    launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ ...PICKED, exif: null }],
    });

    expect(await services.pickPhoto()).toEqual(PICKED);
  });

  test('returns null when cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await services.pickPhoto()).toBeNull();
  });

  test('reports a file that the picker cannot read', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

    await expect(services.pickPhoto()).rejects.toMatchObject({ reason: 'unreadable' });
  });

  test.each([
    [{ canceled: false, assets: [PICKED] }, PICKED],
    [{ code: 'ERR_FAILED', message: 'Failed' }, null],
    [null, null],
  ])('maps the pending result %j', async (result, expected) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await services.getPendingPhoto()).toEqual(expected);
  });
});

describe('importing', () => {
  test('stores a JPEG in Documents under a file name', async () => {
    mockManipulator();

    expect(await services.importPhoto(PICKED)).toEqual({
      fileName: 'uuid.jpg',
      uri: 'file:///documents/photos/uuid.jpg',
      width: 3024,
      height: 4032,
    });
  });

  test("leaves only the re-encoded copy, and not the picker's file with its metadata", async () => {
    mockManipulator();
    storedUris.add(PICKED.uri);
    await services.importPhoto(PICKED);

    expect([...storedUris]).toEqual(['file:///documents/photos/uuid.jpg']);
  });

  test('takes the size from the decoder when the picker reports none', async () => {
    mockManipulator();
    const photo = await services.importPhoto({ ...PICKED, width: 0, height: 0 });

    expect(photo).toMatchObject({ width: 3024, height: 4032 });
  });

  test('decodes a 50 MP photo within a bound', async () => {
    mockManipulator();
    Image.loadAsync.mockResolvedValue({ release: jest.fn() });
    await services.importPhoto({ ...PICKED, width: 8160, height: 6120 });

    expect(Image.loadAsync).toHaveBeenCalledWith(PICKED.uri, { maxWidth: 5715, maxHeight: 5715 });
  });

  test('releases the bitmaps', async () => {
    const { context, image } = mockManipulator();
    await services.importPhoto(PICKED);

    expect(context.release).toHaveBeenCalled();
    expect(image.release).toHaveBeenCalled();
  });

  test('reports a file that cannot be decoded', async () => {
    mockManipulator().context.renderAsync.mockRejectedValue(new Error('Corrupted image'));

    await expect(services.importPhoto(PICKED)).rejects.toMatchObject({ reason: 'unreadable' });
  });

  test("deletes the picker's file when the import fails", async () => {
    mockManipulator().context.renderAsync.mockRejectedValue(new Error('Corrupted image'));
    storedUris.add(PICKED.uri);

    await expect(services.importPhoto(PICKED)).rejects.toThrow();
    expect([...storedUris]).toEqual([]);
  });

  test('reports full storage', async () => {
    mockManipulator().image.saveAsync.mockRejectedValue(new Error('No space left on device'));

    await expect(services.importPhoto(PICKED)).rejects.toMatchObject({ reason: 'storage' });
  });
});

describe('stored photos', () => {
  beforeEach(() => storedUris.add('file:///documents/photos/a.jpg'));

  test('are listed by file name', async () => {
    expect(await services.listPhotoFileNames()).toEqual(['a.jpg']);
  });

  test('resolve to a URI', async () => {
    expect(await services.getPhotoUri('a.jpg')).toBe('file:///documents/photos/a.jpg');
  });

  test('resolve to null once deleted', async () => {
    await services.deletePhoto('a.jpg');

    expect(await services.getPhotoUri('a.jpg')).toBeNull();
  });

  test('can be deleted when already gone', async () => {
    await expect(services.deletePhoto('missing.jpg')).resolves.toBeUndefined();
  });

  test('are cropped and resized for an export', async () => {
    const { context } = mockManipulator();
    const outputSize = { width: 4096, height: 4096 };
    await services.cropPhoto(
      'file:///a.jpg',
      { x: 700, y: 0, width: 4284, height: 4284 },
      outputSize,
    );

    expect(context.crop).toHaveBeenCalledWith({
      originX: 700,
      originY: 0,
      width: 4284,
      height: 4284,
    });
    expect(context.resize).toHaveBeenCalledWith(outputSize);
  });
});

describe('capturing', () => {
  const options = { ...EXPORTED, pixelSize: { width: 3024, height: 4032 } };

  beforeEach(() => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    storedUris.add('file:///tmp/shot.jpg');
    captureRef.mockResolvedValue(
      Platform.select({ ios: '/tmp/shot.jpg', android: 'file:///tmp/shot.jpg' }),
    );
  });

  test('asks for JPEG 0.9, in points on iOS and in pixels on Android', async () => {
    await services.captureView('view', options);

    expect(captureRef).toHaveBeenCalledWith('view', {
      format: 'jpg',
      quality: 0.9,
      result: 'tmpfile',
      useRenderInContext: true,
      ...Platform.select({ ios: { width: 1008, height: 1344 }, android: options.pixelSize }),
    });
  });

  test('asks for PNG for a sticker', async () => {
    await services.captureView('view', { ...options, mimeType: 'image/png' });

    expect(captureRef.mock.calls[0][1].format).toBe('png');
  });

  test('moves the file to the temporary exports under its name', async () => {
    const { uri } = await services.captureView('view', options);

    expect(uri).toMatch(/^file:\/\/\/cache\/exports\/.+\/card\.jpg$/);
    expect([...storedUris]).toEqual([uri]);
  });
});

describe('saving where the system requires a permission', () => {
  beforeEach(() => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29));

  test('requests write-only access and adds the file', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });

    expect(await services.saveToLibrary(EXPORTED)).toBe('saved');
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
    expect(Asset.create).toHaveBeenCalledWith(EXPORTED.uri);
  });

  test('adds nothing when access is refused', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await services.saveToLibrary(EXPORTED)).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
  });

  test('reads the status without a prompt', async () => {
    getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    expect(await services.getSavePermission()).toBe('undetermined');
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

test('from API level 30 on, only iOS prompts for save access', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  await services.saveToLibrary(EXPORTED);

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test('copies an image as base64 without a prefix', async () => {
  await services.copyImage(EXPORTED);

  expect(setImageAsync).toHaveBeenCalledWith(btoa(EXPORTED.uri));
});

test('plays the selection haptic for a snap', () => {
  selectionAsync.mockResolvedValue(undefined);
  services.playSnapHaptic();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
