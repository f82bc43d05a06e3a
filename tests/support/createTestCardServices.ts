import { useEffect } from 'react';

/** Jest has no layout and loads no image, so the surface is ready as soon as it mounts. */
function CaptureSurface({ children, onReady }) {
  useEffect(() => onReady({}), [onReady]);
  return children;
}

/** `storedPhotos` holds the file names of the imported photos. The picker returns 12 MP. */
export function createTestCardServices() {
  const storedPhotos = new Set();
  const getUri = (fileName) => `file:///documents/photos/${fileName}`;
  let idCount = 0;
  const createId = () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;

  return {
    storedPhotos,
    createId,
    pickPhoto: jest.fn(async () => ({ uri: 'file:///picked.heic', width: 3024, height: 4032 })),
    getPendingPhoto: jest.fn(async () => null),
    importPhoto: jest.fn(async ({ width, height }) => {
      const fileName = `${createId()}.jpg`;
      storedPhotos.add(fileName);
      return { fileName, uri: getUri(fileName), width, height };
    }),
    getPhotoUri: jest.fn(async (fileName) =>
      storedPhotos.has(fileName) ? getUri(fileName) : null,
    ),
    listPhotoFileNames: jest.fn(async () => [...storedPhotos]),
    deletePhoto: jest.fn(async (fileName) => void storedPhotos.delete(fileName)),
    cropPhoto: jest.fn(async () => 'file:///cache/crop.jpg'),
    CaptureSurface,
    captureView: jest.fn(async (_view, { name, mimeType }) => ({
      uri: `file:///cache/exports/${name}`,
      name,
      mimeType,
    })),
    getSavePermission: jest.fn(async () => 'granted'),
    saveToLibrary: jest.fn(async () => 'saved'),
    copyImage: jest.fn(async () => undefined),
    playSnapHaptic: jest.fn(),
  };
}
