import { StyleSheet, View } from 'react-native';

import { getBlockFrame } from '@/src/features/card/blockGeometry';
import { getVisibleBlocks } from '@/src/features/card/cardMetrics';
import type { CardBlock, CardScene } from '@/src/types/card';
import type { Point } from '@/src/types/geometry';

import { CardBlockView } from './CardBlockView';

type CardBlockLayerProps = {
  blocks: CardBlock[];
  scene: CardScene;
  /** Layout points per card point. */
  pointSize: number;
  /** The position on the card that lies at the parent's top left corner. */
  origin?: Point;
};

export function CardBlockLayer({ blocks, scene, pointSize, origin }: CardBlockLayerProps) {
  return getVisibleBlocks(blocks, scene).map((block) => {
    const frame = getBlockFrame(block, scene);
    const left = (frame.x - (origin?.x ?? 0)) * pointSize;
    const top = (frame.y - (origin?.y ?? 0)) * pointSize;
    return (
      <View key={block.metric} style={[styles.block, { left, top }]}>
        <CardBlockView block={block} scene={scene} pointSize={pointSize} />
      </View>
    );
  });
}

const styles = StyleSheet.create({ block: { position: 'absolute' } });
