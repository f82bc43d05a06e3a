import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { radius, spacing } from '@/constants/theme';
import { CardBlockLayer } from '@/src/components/card/CardBlockLayer';
import { getBlockFrame } from '@/src/features/card/blockGeometry';
import { getBoundingRect } from '@/src/features/card/rects';
import { fitCardViewport } from '@/src/features/editor/cardViewport';
import type { CardBlock, CardScene } from '@/src/types/card';

const HEIGHT_FRACTION = 0.34;
const PADDING = { x: spacing.lg, y: spacing.lg };
/** Mid greys, so that both light and dark text show. */
const CHECKERBOARD_COLORS = ['#4A4A4A', '#555555'];

/** Draws `blocks`, of which there is at least one, over a transparency checkerboard. */
export function StickerPreview({ blocks, scene }: { blocks: CardBlock[]; scene: CardScene }) {
  const window = useWindowDimensions();
  const size = {
    width: window.width - 2 * spacing.screen,
    height: window.height * HEIGHT_FRACTION,
  };
  const bounds = getBoundingRect(blocks.map((block) => getBlockFrame(block, scene)));
  const { origin, pointSize } = fitCardViewport(bounds, size, PADDING);

  return (
    <View
      accessible
      role="img"
      aria-label="Sticker preview"
      style={[styles.preview, { height: size.height }]}
    >
      <Svg {...size}>
        <Defs>
          <Pattern id="checkerboard" width={24} height={24} patternUnits="userSpaceOnUse">
            <Path d="M0 0h12v24h12v-12h-24z" fill={CHECKERBOARD_COLORS[1]} />
          </Pattern>
        </Defs>
        <Rect {...size} fill="url(#checkerboard)" />
      </Svg>
      <CardBlockLayer
        blocks={blocks}
        scene={scene}
        pointSize={pointSize}
        origin={{ x: bounds.x - origin.x / pointSize, y: bounds.y - origin.y / pointSize }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: CHECKERBOARD_COLORS[0],
  },
});
