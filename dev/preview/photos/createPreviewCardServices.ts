import { toCanvas } from 'html-to-image';

import { downloadFile } from '@/dev/preview/downloadFile';
import type { Scenarios } from '@/dev/preview/scenarios';
import { JPEG_QUALITY } from '@/src/features/card/exportPlan';
import { CaptureSurface } from '@/src/services/photos/CaptureSurface';
import type { CardServices } from '@/src/types/cardServices';

import { fetchBlob } from './canvasImages';
import { previewPhotoStore } from './previewPhotoStore';
import { showPhotoPicker } from './showPhotoPicker';

/** Chromium paints the element itself, at the pixel ratio for which it was laid out. */
const captureElement: CardServices['captureView'] = async (view, { pixelSize, name, mimeType }) => {
  if (!(view instanceof HTMLElement)) throw new Error('view is not a DOM element');
  const canvas = await toCanvas(view, {
    width: pixelSize.width,
    height: pixelSize.height,
    pixelRatio: 1,
    style: { zoom: String(window.devicePixelRatio) },
  });
  return { uri: canvas.toDataURL(mimeType, JPEG_QUALITY), name, mimeType };
};

export function createPreviewCardServices(scenarios: Scenarios): CardServices {
  const isSaveDenied = scenarios.has('saveDenied');

  return {
    ...previewPhotoStore,
    createId: () => crypto.randomUUID(),
    pickPhoto: showPhotoPicker,
    getPendingPhoto: async () => null,
    CaptureSurface,
    captureView: scenarios.has('exportError')
      ? () => Promise.reject(new Error('The view cannot be captured'))
      : captureElement,
    getSavePermission: async () => (isSaveDenied ? 'denied' : 'granted'),
    async saveToLibrary(file) {
      if (isSaveDenied) return 'denied';
      await downloadFile(file);
      return 'saved';
    },
    copyImage: ({ uri, mimeType }) =>
      navigator.clipboard.write([new ClipboardItem({ [mimeType]: fetchBlob(uri) })]),
    playSnapHaptic: () => undefined,
  };
}
