import { setImageAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';

import type { CardServices } from '@/src/types/cardServices';

import { CaptureSurface } from './CaptureSurface';
import { captureView } from './captureView';
import { getSavePermission, saveToLibrary } from './photoLibrary';
import { getPendingPhoto, pickPhoto } from './photoPicker';
import { cropPhoto, deletePhoto, getPhotoUri, importPhoto, listPhotoFileNames } from './photoStore';

export function createCardServices(): CardServices {
  return {
    createId: randomUUID,
    pickPhoto,
    getPendingPhoto,
    importPhoto,
    getPhotoUri,
    listPhotoFileNames,
    deletePhoto,
    cropPhoto,
    CaptureSurface,
    captureView,
    getSavePermission,
    saveToLibrary,
    copyImage: async ({ uri }) => setImageAsync(await new File(uri).base64()),
    // A drag continues on a phone that cannot vibrate.
    playSnapHaptic: () => void selectionAsync().catch(() => undefined),
  };
}
