import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { Button } from '@/src/components/ui/Button';
import { CARD_METRICS, hasMetricValue, METRIC_NAMES } from '@/src/features/card/cardMetrics';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';

import { PanelFrame } from './PanelFrame';
import { PanelScrollRow } from './PanelScrollRow';
import { ToggleChip } from './ToggleChip';

type BlocksPanelProps = { editor: CardEditorModel; onEditCaption: () => void };

export function BlocksPanel({ editor, onEditCaption }: BlocksPanelProps) {
  const { state, scene, commitEdit } = editor;
  const blocks = CARD_METRICS.filter((metric) => hasMetricValue(metric, scene)).flatMap((metric) =>
    state.layout.blocks.filter((block) => block.metric === metric),
  );
  const firstRowLength = Math.ceil(blocks.length / 2);
  const rows = [blocks.slice(0, firstRowLength), blocks.slice(firstRowLength)];

  return (
    <PanelFrame>
      <PanelScrollRow>
        <View style={styles.rows}>
          {rows.map((row, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {row.map(({ id, metric, visible }) => (
                <ToggleChip
                  key={id}
                  role="switch"
                  label={METRIC_NAMES[metric]}
                  icon={visible ? EyeIcon : EyeSlashIcon}
                  isChecked={visible}
                  onPress={() => commitEdit({ type: 'toggleBlock', blockId: id })}
                />
              ))}
            </View>
          ))}
        </View>
      </PanelScrollRow>
      <Button
        isCompact
        variant="plain"
        icon={PencilSimpleIcon}
        label={hasMetricValue('caption', scene) ? 'Edit caption' : 'Add a caption'}
        onPress={onEditCaption}
      />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
});
