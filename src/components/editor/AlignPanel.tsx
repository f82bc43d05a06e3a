import type { Icon } from 'phosphor-react-native';
import { AlignBottomIcon } from 'phosphor-react-native/src/icons/AlignBottom';
import { AlignCenterHorizontalIcon } from 'phosphor-react-native/src/icons/AlignCenterHorizontal';
import { AlignLeftIcon } from 'phosphor-react-native/src/icons/AlignLeft';
import { AlignRightIcon } from 'phosphor-react-native/src/icons/AlignRight';
import { AlignTopIcon } from 'phosphor-react-native/src/icons/AlignTop';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { TextAlignCenterIcon } from 'phosphor-react-native/src/icons/TextAlignCenter';
import { TextAlignLeftIcon } from 'phosphor-react-native/src/icons/TextAlignLeft';
import { TextAlignRightIcon } from 'phosphor-react-native/src/icons/TextAlignRight';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { IconButton } from '@/src/components/ui/IconButton';
import { MAX_BLOCK_SCALE, MIN_BLOCK_SCALE } from '@/src/features/card/blockGeometry';
import { METRIC_NAMES } from '@/src/features/card/cardMetrics';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';
import type { BlockAlign } from '@/src/types/card';
import type { AlignEdge } from '@/src/types/editor';

import { LabeledSlider } from './LabeledSlider';
import { PanelFrame } from './PanelFrame';
import { PanelHint } from './PanelHint';
import { PanelScrollRow } from './PanelScrollRow';
import { ToggleChip } from './ToggleChip';

const EDGES: { edge: AlignEdge; label: string; icon: Icon }[] = [
  { edge: 'left', label: 'Align left', icon: AlignLeftIcon },
  { edge: 'center', label: 'Align centre', icon: AlignCenterHorizontalIcon },
  { edge: 'right', label: 'Align right', icon: AlignRightIcon },
  { edge: 'top', label: 'Align top', icon: AlignTopIcon },
  { edge: 'bottom', label: 'Align bottom', icon: AlignBottomIcon },
];

const TEXT_ALIGNMENTS: Record<BlockAlign, { label: string; icon: Icon; next: BlockAlign }> = {
  left: { label: 'Text alignment: left', icon: TextAlignLeftIcon, next: 'center' },
  center: { label: 'Text alignment: centre', icon: TextAlignCenterIcon, next: 'right' },
  right: { label: 'Text alignment: right', icon: TextAlignRightIcon, next: 'left' },
};

export function AlignPanel({ editor }: { editor: CardEditorModel }) {
  const { visibleBlocks, selectedBlocks, selectedIds: blockIds, commitEdit, previewEdit } = editor;
  const firstBlock = selectedBlocks.at(0);
  const textAlignment = TEXT_ALIGNMENTS[firstBlock?.align ?? 'left'];
  const isAllSelected = blockIds.length > 0 && blockIds.length === visibleBlocks.length;

  return (
    <PanelFrame>
      <PanelScrollRow>
        <ToggleChip
          role="checkbox"
          label="All"
          icon={isAllSelected ? CheckCircleIcon : CircleIcon}
          isChecked={isAllSelected}
          onPress={() =>
            editor.selectBlocks(isAllSelected ? [] : visibleBlocks.map(({ id }) => id))
          }
        />
        {visibleBlocks.map(({ id, metric }) => (
          <ToggleChip
            key={id}
            role="checkbox"
            label={METRIC_NAMES[metric]}
            icon={blockIds.includes(id) ? CheckCircleIcon : CircleIcon}
            isChecked={blockIds.includes(id)}
            onPress={() => editor.toggleSelection(id)}
          />
        ))}
      </PanelScrollRow>
      <View style={styles.buttons}>
        {EDGES.map(({ edge, ...buttonProps }) => (
          <IconButton
            key={edge}
            {...buttonProps}
            disabled={!firstBlock}
            onPress={() => commitEdit({ type: 'alignBlocks', blockIds, edge })}
            style={styles.button}
          />
        ))}
        <IconButton
          variant="plain"
          icon={textAlignment.icon}
          label={textAlignment.label}
          disabled={!firstBlock}
          onPress={() => commitEdit({ type: 'alignText', blockIds, align: textAlignment.next })}
        />
      </View>
      {firstBlock ? (
        <LabeledSlider
          label="Size"
          value={firstBlock.scale}
          min={MIN_BLOCK_SCALE}
          max={MAX_BLOCK_SCALE}
          onPreview={(scale) => previewEdit({ type: 'scaleBlocks', blockIds, scale })}
          onChange={(scale) => commitEdit({ type: 'scaleBlocks', blockIds, scale })}
        />
      ) : (
        <View style={styles.hint}>
          <PanelHint>Select one or more blocks to align or resize.</PanelHint>
        </View>
      )}
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.sm },
  button: { flexGrow: 1 },
  hint: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
