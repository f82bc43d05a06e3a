import type { ComponentType, PropsWithChildren } from 'react';
import type { View } from 'react-native';

import type { ResolvedPhoto } from './card';
import type { Rect, Size } from './geometry';
import type { ExportedFile } from './services';

/** A file that the system picker returned. The size is in pixels, or 0 when it is unknown. */
export type PickedPhoto = Size & { uri: string };

export type SavePermission = 'granted' | 'denied' | 'undetermined';

export type CaptureSurfaceProps = PropsWithChildren<{
  /** In layout points. */
  size: Size;
  /** Fills the surface behind the children. With null, the surface is transparent. */
  photoUri: string | null;
  onReady: (view: View) => void;
  onError: (error: Error) => void;
}>;

export type CaptureOptions = {
  pixelSize: Size;
  name: string;
  mimeType: 'image/jpeg' | 'image/png';
};

export interface CardServices {
  /** Returns a UUID. */
  createId(): string;
  /** Opens the system picker. Resolves with null when it is cancelled. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Returns, once, the result of a picker behind which Android destroyed the app. */
  getPendingPhoto(): Promise<PickedPhoto | null>;
  /** Stores an upright copy without metadata. Rejects with `PhotoError`. */
  importPhoto(picked: PickedPhoto): Promise<ResolvedPhoto>;
  /** Resolves with null when the stored copy is gone. */
  getPhotoUri(fileName: string): Promise<string | null>;
  listPhotoFileNames(): Promise<string[]>;
  /** Does nothing when the stored copy is gone. */
  deletePhoto(fileName: string): Promise<void>;
  /** Writes `cropRect` of the photo, resized to `outputSize`, to a temporary file. */
  cropPhoto(photoUri: string, cropRect: Rect, outputSize: Size): Promise<string>;
  /** An off-screen view that reports when it is ready for `captureView`. */
  CaptureSurface: ComponentType<CaptureSurfaceProps>;
  captureView(view: View, options: CaptureOptions): Promise<ExportedFile>;
  /** Never prompts. */
  getSavePermission(): Promise<SavePermission>;
  /** Prompts for save access where the system requires it. */
  saveToLibrary(file: ExportedFile): Promise<'saved' | 'denied'>;
  copyImage(file: ExportedFile): Promise<void>;
  playSnapHaptic(): void;
}
