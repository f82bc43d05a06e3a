import { scaleToPixels } from '@/src/features/card/exportPlan';
import { PhotoError } from '@/src/features/card/photoError';
import { getImportScale } from '@/src/features/card/photoSize';
import type { CardServices } from '@/src/types/cardServices';

import { decodeImage, resampleImage } from './canvasImages';

type PhotoStore = Pick<
  CardServices,
  'importPhoto' | 'getPhotoUri' | 'listPhotoFileNames' | 'deletePhoto' | 'cropPhoto'
>;

const openCache = () => caches.open('photos');

/** Keeps photos in the browser's cache storage, so that drafts survive a reload. */
export const previewPhotoStore: PhotoStore = {
  async importPhoto({ uri }) {
    const image = await decodeImage(uri).catch((error: unknown) => {
      throw new PhotoError('unreadable', error);
    });
    const { width, height } = image;
    const size = scaleToPixels(image, getImportScale(image));
    const blob = await resampleImage(image, { x: 0, y: 0, width, height }, size);
    const fileName = `${crypto.randomUUID()}.jpg`;
    await (await openCache()).put(`/${fileName}`, new Response(blob));
    return { fileName, uri: URL.createObjectURL(blob), ...size };
  },

  async getPhotoUri(fileName) {
    const response = await (await openCache()).match(`/${fileName}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async listPhotoFileNames() {
    const requests = await (await openCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async deletePhoto(fileName) {
    await (await openCache()).delete(`/${fileName}`);
  },

  async cropPhoto(photoUri, cropRect, outputSize) {
    const blob = await resampleImage(await decodeImage(photoUri), cropRect, outputSize);
    return URL.createObjectURL(blob);
  },
};
