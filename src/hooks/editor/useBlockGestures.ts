import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/src/contexts/servicesContext';
import {
  createBlockGesture,
  IDENTITY_TRANSFORM,
  resolveBlockGesture,
  type BlockGesture,
} from '@/src/features/editor/blockGesture';
import { toCardPoint, type CardViewport } from '@/src/features/editor/cardViewport';
import { findBlockAt, findDragTargets, findPinchTargets } from '@/src/features/editor/hitTesting';
import { getPlacement, getPlacementIds } from '@/src/features/editor/placements';
import { hasNewGuide, NO_GUIDES } from '@/src/features/editor/snapping';
import type { BlockPlacement } from '@/src/types/editor';

import type { CardEditorModel } from './useCardEditor';
import { useTransformGesture } from './useTransformGesture';

/** In screen points. */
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
  // Worklets copy what they capture, so they get these fields and not the whole scene.
  const cardAreas = { size: scene.size, contentArea: scene.contentArea };

  const activeGesture = useSharedValue<BlockGesture | null>(null);
  const livePlacements = useSharedValue<BlockPlacement[]>([]);
  const guides = useSharedValue(NO_GUIDES);
  const hasTransformed = useSharedValue(false);
  const highlightedIds = useSharedValue(selectedIds);

  useEffect(() => highlightedIds.set(selectedIds), [highlightedIds, selectedIds]);

  const playHaptic = () => card.playSnapHaptic();
  const commitPlacements = (finalPlacements: BlockPlacement[]) => {
    const movedIds = getPlacementIds(finalPlacements);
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

      const gesture = createBlockGesture(targets, placements, cardAreas, viewport.pointSize);
      activeGesture.set(gesture);
      hasTransformed.set(true);
      highlightedIds.set(getPlacementIds(targets));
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
