import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/src/contexts/servicesContext';
import {
  IDENTITY_TRANSFORM,
  resolveBlockGesture,
  type BlockGesture,
} from '@/src/features/editor/blockGesture';
import { toCardPoint, type CardViewport } from '@/src/features/editor/cardViewport';
import { findBlockAt, findDragTargets, findPinchTargets } from '@/src/features/editor/hitTesting';
import { getPlacement } from '@/src/features/editor/placements';
import { getCardSnapRects, hasNewGuide, NO_GUIDES } from '@/src/features/editor/snapping';
import type { BlockPlacement } from '@/src/types/editor';

import type { CardEditorModel } from './useCardEditor';
import { useTransformGesture } from './useTransformGesture';

/** In screen points. */
const SNAP_DISTANCE = 6;
const MAX_TAP_DISTANCE = 10;

/**
 * Tap selects, a long press extends the selection, a drag moves and a pinch scales. Until the
 * fingers lift, only shared values change, so React does not render.
 */
export function useBlockGestures(
  editor: CardEditorModel,
  viewport: CardViewport,
  isEnabled: boolean,
) {
  const { card } = useServices();
  const { scene, visibleBlocks, selectedIds, selectBlocks, toggleSelection, commitEdit } = editor;
  const placements = visibleBlocks.map((block) => getPlacement(block, scene));
  const cardSnapRects = getCardSnapRects(scene);
  const cardSize = scene.size;

  const activeGesture = useSharedValue<BlockGesture | null>(null);
  const livePlacements = useSharedValue<BlockPlacement[]>([]);
  const guides = useSharedValue(NO_GUIDES);
  const hasTransformed = useSharedValue(false);
  const highlightedIds = useSharedValue(selectedIds);

  useEffect(() => highlightedIds.set(selectedIds), [highlightedIds, selectedIds]);

  const playHaptic = () => card.playSnapHaptic();
  const commitPlacements = (finalPlacements: BlockPlacement[]) => {
    const movedIds = finalPlacements.map(({ id }) => id);
    // A moved selection keeps its order, whose first block is the source of the style.
    selectBlocks(selectedIds.includes(movedIds[0]) ? selectedIds : movedIds);
    commitEdit({ type: 'placeBlocks', placements: finalPlacements });
  };

  const transformGesture = useTransformGesture({
    name: 'blocks',
    isEnabled,
    viewport,
    onStart: (origin, isPinch) => {
      'worklet';
      const findTargets = isPinch ? findPinchTargets : findDragTargets;
      const targets = findTargets(placements, selectedIds, origin);
      if (targets.length === 0) return false;

      const otherFrames = placements
        .filter((placement) => !targets.includes(placement))
        .map(({ frame }) => frame);
      const gesture = {
        targets,
        cardSize,
        snapRects: [...cardSnapRects, ...otherFrames],
        snapThreshold: SNAP_DISTANCE / viewport.pointSize,
      };
      activeGesture.set(gesture);
      hasTransformed.set(true);
      highlightedIds.set(targets.map(({ id }) => id));
      livePlacements.set(targets);
      // A block that already rests on a guide has not just snapped.
      guides.set(resolveBlockGesture(gesture, IDENTITY_TRANSFORM).guides);
      return true;
    },
    onUpdate: (transform) => {
      'worklet';
      const gesture = activeGesture.get();
      if (!gesture) return;
      const resolved = resolveBlockGesture(gesture, transform);
      if (hasNewGuide(guides.get(), resolved.guides)) scheduleOnRN(playHaptic);
      guides.set(resolved.guides);
      livePlacements.set(resolved.placements);
    },
    onEnd: () => {
      'worklet';
      guides.set(NO_GUIDES);
      scheduleOnRN(commitPlacements, livePlacements.get());
    },
  });

  const tap = Gesture.Tap()
    .withTestId('blocks-tap')
    .enabled(isEnabled)
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin(() => {
      hasTransformed.set(false);
    })
    .onEnd(({ x, y }, isRecognized) => {
      if (!isRecognized || hasTransformed.get()) return;
      const touched = findBlockAt(placements, toCardPoint({ x, y }, viewport));
      scheduleOnRN(selectBlocks, touched ? [touched.id] : []);
    });

  // It acts on release, so that resting a finger before a drag leaves the selection alone.
  const longPress = Gesture.LongPress()
    .withTestId('blocks-long-press')
    .enabled(isEnabled)
    .onEnd(({ x, y }, isRecognized) => {
      if (!isRecognized || hasTransformed.get()) return;
      const touched = findBlockAt(placements, toCardPoint({ x, y }, viewport));
      if (touched) scheduleOnRN(toggleSelection, touched.id);
    });

  return {
    gesture: Gesture.Simultaneous(transformGesture, Gesture.Exclusive(longPress, tap)),
    livePlacements,
    highlightedIds,
    guides,
  };
}
