import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { Button } from '@/src/components/ui/Button';
import { SegmentedPicker } from '@/src/components/ui/SegmentedPicker';
import { CARD_FORMATS } from '@/src/features/card/cardCrop';
import { MAX_DIMMING } from '@/src/features/card/cardLayout';
import type { CardEditorModel } from '@/src/hooks/editor/useCardEditor';
import { usePhotoChange } from '@/src/hooks/editor/usePhotoChange';

import { LabeledSlider } from './LabeledSlider';
import { PanelFrame } from './PanelFrame';
import { PanelHint } from './PanelHint';

const FORMAT_OPTIONS = CARD_FORMATS.map((format) => ({
  value: format,
  label: format === 'original' ? 'Original' : format,
}));

export function PhotoPanel({ editor, workoutId }: { editor: CardEditorModel; workoutId: string }) {
  const { state, commitEdit, previewEdit } = editor;
  const { changePhoto, isImporting } = usePhotoChange(workoutId, (photo) =>
    commitEdit({ type: 'setPhoto', photo }),
  );

  return (
    <PanelFrame>
      <View style={styles.header}>
        <Button
          isCompact
          variant="secondary"
          icon={ImagesIcon}
          label="Change photo"
          isLoading={isImporting}
          onPress={changePhoto}
        />
        <PanelHint>Drag and pinch to frame it.</PanelHint>
      </View>
      <SegmentedPicker
        options={FORMAT_OPTIONS}
        value={state.layout.format}
        onChange={(format) => commitEdit({ type: 'setFormat', format })}
      />
      <LabeledSlider
        label="Dimming"
        value={state.layout.dimming}
        max={MAX_DIMMING}
        onPreview={(dimming) => previewEdit({ type: 'setDimming', dimming })}
        onChange={(dimming) => commitEdit({ type: 'setDimming', dimming })}
      />
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
});
