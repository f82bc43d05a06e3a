import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { PhotoError } from '@/src/features/card/photoError';
import type { PickedPhoto } from '@/src/types/cardServices';

function toPickedPhoto({ assets }: ImagePickerResult): PickedPhoto | null {
  const asset = assets?.[0];
  // A size that the picker cannot read is 0 on iOS and -1 on Android.
  return asset
    ? { uri: asset.uri, width: Math.max(0, asset.width), height: Math.max(0, asset.height) }
    : null;
}

/** The system picker needs no permission. At quality 1 it copies the file without re-encoding. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  try {
    return toPickedPhoto(await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 }));
  } catch (error) {
    throw new PhotoError('unreadable', error);
  }
}

export async function getPendingPhoto(): Promise<PickedPhoto | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? toPickedPhoto(result) : null;
}
