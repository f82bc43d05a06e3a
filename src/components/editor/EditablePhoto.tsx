import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { PhotoImage } from '@/src/components/card/PhotoImage';
import { getCropRect } from '@/src/features/card/cardCrop';
import type { CardCrop } from '@/src/types/card';
import type { EditorState } from '@/src/types/editor';

type EditablePhotoProps = {
  state: EditorState;
  /** The card's width in layout points. */
  width: number;
  liveCrop: SharedValue<CardCrop>;
};

/** The whole photo, moved and scaled so that the crop fills the card. */
export function EditablePhoto({ state, width, liveCrop }: EditablePhotoProps) {
  const { photo } = state;
  const { format, crop } = state.layout;
  const baseScale = width / getCropRect(photo, format, { ...crop, zoom: 1 }).width;
  const imageScale = baseScale * crop.zoom;

  const cropStyle = useAnimatedStyle(() => {
    const cropRect = getCropRect(photo, format, liveCrop.get());
    const scale = width / cropRect.width;
    return {
      transform: [
        { translateX: -cropRect.x * scale },
        { translateY: -cropRect.y * scale },
        { scale: scale / baseScale },
      ],
    };
  });

  // As in `EditableBlock`, the image is laid out at its zoom and the inner transform cancels that.
  return (
    <Animated.View style={[styles.layer, cropStyle]}>
      <View style={[styles.layer, { transform: [{ scale: 1 / crop.zoom }] }]}>
        <PhotoImage
          uri={photo.uri}
          style={{ width: photo.width * imageScale, height: photo.height * imageScale }}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'none' },
});
