import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1, type ColorFormatsObject } from 'reanimated-color-picker';

import { radius, sizes, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { IconButton } from '@/src/components/ui/IconButton';

type CustomColorPickerProps = {
  color: string;
  onPreview: (color: string) => void;
  onChange: (color: string) => void;
  onClose: () => void;
};

const PICKER_HEIGHT = 2 * sizes.touchTarget;

export function CustomColorPicker({ color, onPreview, onChange, onClose }: CustomColorPickerProps) {
  // The picker animates to each new `value`, which would move the thumb away from the finger.
  const [colorBeforeDrag, setColorBeforeDrag] = useState<string | null>(null);

  const previewColor = ({ hex }: ColorFormatsObject) => {
    setColorBeforeDrag((previous) => previous ?? color);
    onPreview(hex.toUpperCase());
  };

  const commitColor = ({ hex }: ColorFormatsObject) => {
    setColorBeforeDrag(null);
    onChange(hex.toUpperCase());
  };

  return (
    <ColorPicker
      boundedThumb
      value={colorBeforeDrag ?? color}
      thumbSize={24}
      sliderThickness={sizes.touchTarget}
      enableColorAnnouncements={false}
      onChangeJS={previewColor}
      onCompleteJS={commitColor}
      style={styles.picker}
    >
      <View style={styles.panel}>
        <Panel1 style={styles.surface} />
      </View>
      <HueSlider vertical accessibilityLabel="Hue" style={styles.surface} />
      <View style={styles.summary}>
        <IconButton icon={CheckIcon} label="Close colour picker" onPress={onClose} />
        <AppText variant="figure" allowFontScaling={false}>
          {color}
        </AppText>
      </View>
    </ColorPicker>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', gap: spacing.sm },
  panel: { flex: 1 },
  surface: { height: PICKER_HEIGHT, borderRadius: radius.control },
  summary: { alignItems: 'center', justifyContent: 'space-evenly' },
});
