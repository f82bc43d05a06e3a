import { File } from 'expo-file-system';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { JPEG_QUALITY } from '@/src/features/card/exportPlan';
import { createExportFile } from '@/src/services/system/temporaryFiles';
import type { CaptureOptions } from '@/src/types/cardServices';
import type { ExportedFile } from '@/src/types/services';

/** `view` must measure `pixelSize` on screen, because neither platform redraws it at another size. */
export async function captureView(
  view: View,
  { pixelSize, name, mimeType }: CaptureOptions,
): Promise<ExportedFile> {
  // iOS takes the size in points, and Android in pixels.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const location = await captureRef(view, {
    format: mimeType === 'image/png' ? 'png' : 'jpg',
    quality: JPEG_QUALITY,
    result: 'tmpfile',
    width: pixelSize.width / pixelsPerUnit,
    height: pixelSize.height / pixelsPerUnit,
    // The default mode of iOS can return a blank image for a large view.
    useRenderInContext: true,
  });

  // iOS returns a path, and Android a URI.
  const capturedFile = new File(location.startsWith('file://') ? location : `file://${location}`);
  const destination = createExportFile(name);
  await capturedFile.move(destination);
  return { uri: destination.uri, name, mimeType };
}
