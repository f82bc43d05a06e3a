import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, radius, spacing } from '@/constants/theme';
import { CardDimming } from '@/src/components/card/CardDimming';
import { fitCardViewport } from '@/src/features/editor/cardViewport';
import { useBlockGestures } from '@/src/hooks/editor/useBlockGestures';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';
import { useCropGesture } from '@/src/hooks/editor/useCropGesture';

import { EditableBlock } from './EditableBlock';
import { EditablePhoto } from './EditablePhoto';
import { FramingOverlay } from './FramingOverlay';
import { SnapGuideLine } from './SnapGuideLine';
import { EDITOR_TIMING } from './stageStyles';
import { StoryGuides } from './StoryGuides';

type EditorStageProps = {
  editor: CardEditorModel;
  /** Gestures pan and zoom the photo instead of the blocks. */
  isFraming: boolean;
  onOpenStyle: () => void;
};

const STAGE_PADDING = { x: spacing.screen, y: spacing.md };
/** In screen points. */
const OUTLINE_WIDTH = 1.5;
const GUIDE_WIDTH = 1;

/**
 * The card is laid out to fit the window and scaled down to the space that the panels leave, so
 * that opening a panel animates and decodes no image. Gestures cover the whole stage.
 */
export function EditorStage({ editor, isFraming, onOpenStyle }: EditorStageProps) {
  const window = useWindowDimensions();
  // An estimate until the first layout.
  const [stageSize, setStageSize] = useState({ width: window.width, height: window.height / 2 });
  const { state, scene, visibleBlocks } = editor;

  const viewport = fitCardViewport(scene.size, stageSize, STAGE_PADDING);
  const { pointSize } = fitCardViewport(scene.size, window, STAGE_PADDING);
  const size = { width: scene.size.width * pointSize, height: scene.size.height * pointSize };
  const fitScale = viewport.pointSize / pointSize;
  const guideWidth = GUIDE_WIDTH / fitScale;

  const blockGestures = useBlockGestures(editor, viewport, !isFraming);
  const cropGesture = useCropGesture(editor, viewport, isFraming);
  const { guides, livePlacements, highlightedIds } = blockGestures;

  const fitStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(viewport.origin.x, EDITOR_TIMING) },
      { translateY: withTiming(viewport.origin.y, EDITOR_TIMING) },
      { scale: withTiming(fitScale, EDITOR_TIMING) },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(blockGestures.gesture, cropGesture.gesture)}>
      <View
        collapsable={false}
        testID="editor-stage"
        onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
        style={styles.stage}
      >
        <Animated.View testID="card-canvas" style={[styles.canvas, size, fitStyle]}>
          <EditablePhoto state={state} width={size.width} liveCrop={cropGesture.liveCrop} />
          <CardDimming layout={state.layout} size={size} />
          <StoryGuides format={state.layout.format} pointSize={pointSize} lineWidth={guideWidth} />
          {visibleBlocks.map((block) => (
            <EditableBlock
              key={block.id}
              editor={editor}
              block={block}
              pointSize={pointSize}
              lineWidth={OUTLINE_WIDTH / fitScale}
              livePlacements={livePlacements}
              highlightedIds={highlightedIds}
              onOpenStyle={onOpenStyle}
            />
          ))}
          <SnapGuideLine axis="x" guides={guides} pointSize={pointSize} lineWidth={guideWidth} />
          <SnapGuideLine axis="y" guides={guides} pointSize={pointSize} lineWidth={guideWidth} />
          {isFraming && <FramingOverlay editor={editor} lineWidth={guideWidth} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  canvas: {
    position: 'absolute',
    overflow: 'hidden',
    transformOrigin: 'left top',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
});
