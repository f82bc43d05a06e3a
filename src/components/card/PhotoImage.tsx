import { Image, type ImageStyle } from 'expo-image';

import type { Size } from '@/src/types/geometry';

/** `style` has the photo's aspect ratio. */
type PhotoImageProps = { uri: string; style: ImageStyle & Size };

/** Decodes a photo at the size of the view. At full size, 12 MP take 49 MB for each view. */
export function PhotoImage({ uri, style }: PhotoImageProps) {
  return (
    <Image
      testID="photo-image"
      source={uri}
      // Android decodes at full size with "fill", and iOS without `enforceEarlyResizing`.
      contentFit="cover"
      enforceEarlyResizing
      // A disk cache would keep a copy of the photo after its draft is deleted.
      cachePolicy="memory"
      accessibilityIgnoresInvertColors
      style={style}
    />
  );
}
