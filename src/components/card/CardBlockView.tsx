import { colord } from 'colord';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS } from '@/src/features/card/blocks/blockDrawing';
import { drawBlock } from '@/src/features/card/blocks/drawBlock';
import type { CardBlock, CardScene } from '@/src/types/card';

import { CardShapes } from './CardShapes';
import { CardText } from './CardText';

type CardBlockViewProps = {
  block: CardBlock;
  scene: CardScene;
  /** Layout points per card point. */
  pointSize: number;
  /** Extends an opaque panel to the right and down, in layout points. */
  panelOverlap?: number;
};

/** Draws a block at its measured size, with no transform. The parent positions it. */
export function CardBlockView({ block, scene, pointSize, panelOverlap = 0 }: CardBlockViewProps) {
  const drawing = drawBlock(block, scene);
  const { size, hasBox, shapes, lines } = drawing;
  const scaledPointSize = pointSize * block.scale;
  const overlap = block.isPanel && block.bgOpacity === 1 ? panelOverlap : 0;

  return (
    <View
      testID={`card-block-${block.metric}`}
      style={[
        styles.block,
        {
          width: size.width * scaledPointSize + overlap,
          height: size.height * scaledPointSize + overlap,
        },
        hasBox && {
          borderRadius: block.isPanel ? 0 : CORNER_RADIUS * scaledPointSize,
          backgroundColor: colord(block.bgColor).alpha(block.bgOpacity).toRgbString(),
        },
      ]}
    >
      {shapes.length > 0 && (
        <CardShapes drawing={drawing} blockStyle={block} pointSize={scaledPointSize} />
      )}
      {lines.map((line, index) => (
        <CardText key={index} line={line} color={block.textColor} pointSize={scaledPointSize} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ block: { overflow: 'hidden', pointerEvents: 'none' } });
