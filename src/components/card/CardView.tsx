import { View } from 'react-native';

import { createCardScene } from '@/src/features/card/cardScene';
import type { Card } from '@/src/types/card';

import { CardBlockLayer } from './CardBlockLayer';
import { CardPhotoLayer } from './CardPhotoLayer';

type CardViewProps = { card: Card; width: number };

/** A card that cannot be edited. */
export function CardView({ card: { layout, content, photo }, width }: CardViewProps) {
  const scene = createCardScene(layout, content, photo);
  const pointSize = width / scene.size.width;
  const size = { width, height: scene.size.height * pointSize };

  return (
    <View style={size}>
      <CardPhotoLayer photo={photo} layout={layout} size={size} />
      <CardBlockLayer blocks={layout.blocks} scene={scene} pointSize={pointSize} />
    </View>
  );
}
