import { useLayoutEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CardViewport } from '@/src/features/editor/cardViewport';
import { transformCrop } from '@/src/features/editor/cropGesture';
import type { CardCrop } from '@/src/types/card';

import type { CardEditorModel } from './useCardEditor';
import { useTransformGesture } from './useTransformGesture';

/** Pans and zooms the photo. `liveCrop` follows the fingers, and the layout's crop otherwise. */
export function useCropGesture(
  editor: CardEditorModel,
  viewport: CardViewport,
  isEnabled: boolean,
) {
  const { state, scene, commitEdit } = editor;
  const { photo } = state;
  const { format, crop } = state.layout;
  const cardSize = scene.size;
  const liveCrop = useSharedValue(crop);

  useLayoutEffect(() => liveCrop.set(crop), [liveCrop, crop]);

  const commitCrop = (finalCrop: CardCrop) => commitEdit({ type: 'setCrop', crop: finalCrop });

  const gesture = useTransformGesture({
    name: 'photo',
    isEnabled,
    viewport,
    onStart: () => {
      'worklet';
      return true;
    },
    onUpdate: (transform) => {
      'worklet';
      liveCrop.set(transformCrop({ format, crop }, photo, cardSize, transform));
    },
    onEnd: () => {
      'worklet';
      scheduleOnRN(commitCrop, liveCrop.get());
    },
  });

  return { gesture, liveCrop };
}
