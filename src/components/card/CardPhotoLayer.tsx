import { StyleSheet, View } from 'react-native';

import { getCropRect } from '@/src/features/card/cardCrop';
import type { CardLayout, ResolvedPhoto } from '@/src/types/card';
import type { Size } from '@/src/types/geometry';

import { CardDimming } from './CardDimming';
import { PhotoImage } from './PhotoImage';

type CardPhotoLayerProps = {
  photo: ResolvedPhoto;
  layout: Omit<CardLayout, 'blocks' | 'caption'>;
  /** The card's size in layout points. */
  size: Size;
};

/** Fills its parent with the cropped, dimmed photo. */
export function CardPhotoLayer({ photo, layout, size }: CardPhotoLayerProps) {
  const cropRect = getCropRect(photo, layout.format, layout.crop);
  const pixelSize = size.width / cropRect.width;

  return (
    <View style={styles.layer}>
      <PhotoImage
        uri={photo.uri}
        style={{
          position: 'absolute',
          left: -cropRect.x * pixelSize,
          top: -cropRect.y * pixelSize,
          width: photo.width * pixelSize,
          height: photo.height * pixelSize,
        }}
      />
      <CardDimming layout={layout} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
});
