import { AccessibilityInfo, type AccessibilityActionEvent, type ViewProps } from 'react-native';

import { describeBlock } from '@/src/features/card/cardMetrics';
import { CARD_MARGIN } from '@/src/features/card/cardScene';
import { applyEdit } from '@/src/features/editor/applyEdit';
import { describePlacement } from '@/src/features/editor/describePlacement';
import type { CardBlock } from '@/src/types/card';
import type { CardEdit } from '@/src/types/editor';

import type { CardEditorModel } from './useCardEditor';

const MOVE_STEP = CARD_MARGIN;
const SCALE_STEP = 0.25;

/** Returns the props that let a screen reader do to `block` what the gestures do. */
export function useBlockAccessibility(
  editor: CardEditorModel,
  block: CardBlock,
  onOpenStyle: () => void,
): ViewProps {
  const { state, scene, selectedIds } = editor;
  const isSelected = selectedIds.includes(block.id);
  const otherIds = isSelected ? selectedIds.filter((id) => id !== block.id) : [];
  const blockIds = [block.id, ...otherIds];

  const commitAndAnnounce = (edit: CardEdit) => {
    const { blocks } = applyEdit(state, edit, scene.content).layout;
    const edited = blocks.find(({ id }) => id === block.id) ?? block;
    editor.commitEdit(edit);
    AccessibilityInfo.announceForAccessibility(describePlacement(edited, scene));
  };
  const moveBy = (x: number, y: number) =>
    commitAndAnnounce({ type: 'moveBlocks', blockIds, offset: { x, y } });
  const scaleBy = (step: number) =>
    commitAndAnnounce({ type: 'scaleBlocks', blockIds, scale: block.scale + step });
  const openStyle = () => {
    editor.selectBlocks(blockIds);
    onOpenStyle();
  };

  const actions = [
    { name: 'activate', label: 'Select', run: () => editor.selectBlocks([block.id]) },
    {
      name: 'toggleSelection',
      label: isSelected ? 'Remove from selection' : 'Add to selection',
      run: () => editor.toggleSelection(block.id),
    },
    { name: 'moveLeft', label: 'Move left', run: () => moveBy(-MOVE_STEP, 0) },
    { name: 'moveRight', label: 'Move right', run: () => moveBy(MOVE_STEP, 0) },
    { name: 'moveUp', label: 'Move up', run: () => moveBy(0, -MOVE_STEP) },
    { name: 'moveDown', label: 'Move down', run: () => moveBy(0, MOVE_STEP) },
    { name: 'enlarge', label: 'Make larger', run: () => scaleBy(SCALE_STEP) },
    { name: 'shrink', label: 'Make smaller', run: () => scaleBy(-SCALE_STEP) },
    { name: 'style', label: 'Change style', run: openStyle },
  ];

  return {
    accessible: true,
    role: 'button',
    'aria-label': describeBlock(block.metric, scene),
    'aria-selected': isSelected,
    accessibilityHint: describePlacement(block, scene),
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.run(),
  };
}
