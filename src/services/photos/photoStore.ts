import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import { PhotoError } from '@/src/features/card/photoError';
import { getImportScale } from '@/src/features/card/photoSize';
import type { ResolvedPhoto } from '@/src/types/card';
import type { PickedPhoto } from '@/src/types/cardServices';
import type { Rect, Size } from '@/src/types/geometry';

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.95 };

/** The cache subdirectory into which expo-image-picker copies a picked file. */
const PICKER_DIRECTORY = '/ImagePicker/';

// The path of Documents can change when iOS updates the app, so only file names are stored.
const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getPhotoFile = (fileName: string) => new File(getPhotoDirectory(), fileName);

async function renderImage(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The file holds pixels only: no orientation, location or other metadata. */
async function saveJpeg(image: ImageRef) {
  try {
    return await image.saveAsync(JPEG_OPTIONS);
  } finally {
    image.release();
  }
}

async function decodePhoto(picked: PickedPhoto): Promise<ImageRef> {
  const scale = getImportScale(picked);
  if (scale === 1) return renderImage(ImageManipulator.manipulate(picked.uri));

  // The manipulator decodes at full size, which takes 200 MB at 50 MP. expo-image takes a bound.
  const maxEdge = Math.floor(scale * Math.max(picked.width, picked.height));
  const reduced = await Image.loadAsync(picked.uri, { maxWidth: maxEdge, maxHeight: maxEdge });
  try {
    return await renderImage(ImageManipulator.manipulate(reduced));
  } finally {
    reduced.release();
    void Image.clearDiskCache();
  }
}

async function storePhoto(image: ImageRef): Promise<ResolvedPhoto> {
  const { uri, width, height } = await saveJpeg(image);
  const fileName = `${randomUUID()}.jpg`;
  const destination = getPhotoFile(fileName);
  getPhotoDirectory().create({ idempotent: true });
  await new File(uri).move(destination);
  return { fileName, uri: destination.uri, width, height };
}

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export async function importPhoto(picked: PickedPhoto): Promise<ResolvedPhoto> {
  try {
    const image = await decodePhoto(picked).catch((error: unknown) => {
      throw new PhotoError('unreadable', error);
    });
    return await storePhoto(image).catch((error: unknown) => {
      throw new PhotoError('storage', error);
    });
  } finally {
    // The picker's copy still has the photo's location.
    if (picked.uri.includes(PICKER_DIRECTORY)) deleteFile(new File(picked.uri));
  }
}

export async function getPhotoUri(fileName: string): Promise<string | null> {
  const file = getPhotoFile(fileName);
  return file.exists ? file.uri : null;
}

export async function listPhotoFileNames(): Promise<string[]> {
  const directory = getPhotoDirectory();
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

export async function deletePhoto(fileName: string): Promise<void> {
  deleteFile(getPhotoFile(fileName));
}

export async function cropPhoto(photoUri: string, cropRect: Rect, outputSize: Size) {
  const { x, y, width, height } = cropRect;
  const context = ImageManipulator.manipulate(photoUri).crop({
    originX: x,
    originY: y,
    width,
    height,
  });
  if (outputSize.width !== width) context.resize(outputSize);
  const { uri } = await saveJpeg(await renderImage(context));
  return uri;
}
