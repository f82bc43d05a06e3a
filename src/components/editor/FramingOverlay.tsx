import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { transformCrop } from '@/src/features/editor/cropGesture';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';

/** In card points. */
const MOVE_STEP = 32;
const ZOOM_FACTOR = 1.25;

const FRAMING_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in', offset: { x: 0, y: 0 }, factor: ZOOM_FACTOR },
  { name: 'zoomOut', label: 'Zoom out', offset: { x: 0, y: 0 }, factor: 1 / ZOOM_FACTOR },
  { name: 'moveLeft', label: 'Move left', offset: { x: -MOVE_STEP, y: 0 }, factor: 1 },
  { name: 'moveRight', label: 'Move right', offset: { x: MOVE_STEP, y: 0 }, factor: 1 },
  { name: 'moveUp', label: 'Move up', offset: { x: 0, y: -MOVE_STEP }, factor: 1 },
  { name: 'moveDown', label: 'Move down', offset: { x: 0, y: MOVE_STEP }, factor: 1 },
];

/** A grid of thirds that shows that gestures now frame the photo, with screen-reader actions. */
export function FramingOverlay({
  editor,
  lineWidth,
}: {
  editor: CardEditorModel;
  lineWidth: number;
}) {
  const { state, scene, commitEdit } = editor;

  const runAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const action = FRAMING_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    commitEdit({
      type: 'setCrop',
      crop: transformCrop(state.layout, state.photo, scene.size, action),
    });
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Photo framing, zoom ${Math.round(state.layout.crop.zoom * 100)} %`}
      accessibilityActions={FRAMING_ACTIONS.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={runAction}
      style={styles.overlay}
    >
      <View style={[styles.column, { borderLeftWidth: lineWidth, borderRightWidth: lineWidth }]} />
      <View style={[styles.row, { borderTopWidth: lineWidth, borderBottomWidth: lineWidth }]} />
    </View>
  );
}

const THIRD = '33.333%';
const gridLines = { position: 'absolute', borderColor: 'rgba(255, 255, 255, 0.3)' } as const;

const styles = StyleSheet.create({
  overlay: StyleSheet.absoluteFill,
  column: { ...gridLines, left: THIRD, width: THIRD, height: '100%' },
  row: { ...gridLines, top: THIRD, width: '100%', height: THIRD },
});
