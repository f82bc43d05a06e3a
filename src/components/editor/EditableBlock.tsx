import { useEffect } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import { CardBlockView } from '@/src/components/card/CardBlockView';
import { getBlockFrame } from '@/src/features/card/blockGeometry';
import { CORNER_RADIUS } from '@/src/features/card/blocks/blockDrawing';
import { useBlockAccessibility } from '@/src/hooks/editor/useBlockAccessibility';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';
import type { CardBlock } from '@/src/types/card';
import type { BlockPlacement } from '@/src/types/editor';

import { EDITOR_TIMING, LINE_SHADOW } from './stageStyles';

type EditableBlockProps = {
  editor: CardEditorModel;
  block: CardBlock;
  /** Layout points per card point. */
  pointSize: number;
  lineWidth: number;
  livePlacements: SharedValue<BlockPlacement[]>;
  highlightedIds: SharedValue<string[]>;
  onOpenStyle: () => void;
};

/** One screen pixel. A transform antialiases edges, which leaves a seam between abutting panels. */
const PANEL_OVERLAP = 1 / PixelRatio.get();

export function EditableBlock({
  editor,
  block,
  pointSize,
  lineWidth,
  livePlacements,
  highlightedIds,
  onOpenStyle,
}: EditableBlockProps) {
  const { id, scale } = block;
  const { x, y } = getBlockFrame(block, editor.scene);
  const outlineRadius = block.isPanel ? 0 : CORNER_RADIUS * scale * pointSize;
  const accessibilityProps = useBlockAccessibility(editor, block, onOpenStyle);
  const position = useSharedValue({ x: x * pointSize, y: y * pointSize, scale });

  useEffect(() => {
    position.set(withTiming({ x: x * pointSize, y: y * pointSize, scale }, EDITOR_TIMING));
  }, [position, x, y, scale, pointSize]);

  useAnimatedReaction(
    () => livePlacements.get(),
    (placements, previousPlacements) => {
      // The first call, and one caused by a render, see the placements of an earlier gesture.
      if (previousPlacements === null || placements === previousPlacements) return;
      const live = placements.find((placement) => placement.id === id);
      if (live) {
        position.set({
          x: live.frame.x * pointSize,
          y: live.frame.y * pointSize,
          scale: live.scale,
        });
      }
    },
  );

  const positionStyle = useAnimatedStyle(() => {
    const current = position.get();
    return {
      transform: [{ translateX: current.x }, { translateY: current.y }, { scale: current.scale }],
    };
  });
  const outlineStyle = useAnimatedStyle(() => ({
    opacity: highlightedIds.get().includes(id) ? 1 : 0,
  }));

  // The content is drawn at `scale`, to stay sharp. The inner transform cancels that in the same
  // React commit, so the size on screen depends on `position` alone and never jumps.
  return (
    <Animated.View style={[styles.positioned, positionStyle]}>
      <View {...accessibilityProps} style={[styles.content, { transform: [{ scale: 1 / scale }] }]}>
        <CardBlockView
          block={block}
          scene={editor.scene}
          pointSize={pointSize}
          panelOverlap={PANEL_OVERLAP}
        />
        <Animated.View
          style={[
            styles.outline,
            { borderWidth: lineWidth, borderRadius: outlineRadius },
            outlineStyle,
          ]}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  positioned: { position: 'absolute', transformOrigin: 'left top', pointerEvents: 'box-none' },
  content: { transformOrigin: 'left top' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderColor: colors.accent,
    boxShadow: LINE_SHADOW,
    pointerEvents: 'none',
  },
});
