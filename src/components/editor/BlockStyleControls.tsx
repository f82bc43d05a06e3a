import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { SegmentedPicker } from '@/src/components/ui/SegmentedPicker';
import type { BlockStyle } from '@/src/types/settings';

import { CustomColorPicker } from './CustomColorPicker';
import { LabeledSlider } from './LabeledSlider';
import { SwatchRow } from './SwatchRow';

type BlockStyleControlsProps = {
  style: BlockStyle;
  /** Receives the changed field once per tap or drag. */
  onChange: (changes: Partial<BlockStyle>) => void;
  /** Receives the intermediate values of a drag, before `onChange`. */
  onPreview?: (changes: Partial<BlockStyle>) => void;
  /** Shown beside the text and background switch. */
  action?: ReactNode;
};

const COLOR_FIELDS = [
  { value: 'textColor', label: 'Text' },
  { value: 'bgColor', label: 'Background' },
] as const;

export function BlockStyleControls({
  style,
  onChange,
  onPreview,
  action,
}: BlockStyleControlsProps) {
  const [colorField, setColorField] = useState<'textColor' | 'bgColor'>('textColor');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const changeColor = (color: string) => onChange({ [colorField]: color });

  return (
    <View style={styles.controls}>
      <View style={styles.header}>
        <View style={styles.fieldPicker}>
          <SegmentedPicker options={COLOR_FIELDS} value={colorField} onChange={setColorField} />
        </View>
        {action}
      </View>
      {isPickerOpen ? (
        <CustomColorPicker
          color={style[colorField]}
          onPreview={(color) => onPreview?.({ [colorField]: color })}
          onChange={changeColor}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : (
        <View>
          <SwatchRow
            color={style[colorField]}
            onChange={changeColor}
            onOpenPicker={() => setIsPickerOpen(true)}
          />
          <LabeledSlider
            label="Opacity"
            value={style.bgOpacity}
            onPreview={(bgOpacity) => onPreview?.({ bgOpacity })}
            onChange={(bgOpacity) => onChange({ bgOpacity })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fieldPicker: { flexGrow: 1, flexBasis: 184 },
});
