import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

import { ColorSwatch, SWATCH_DIAMETER } from './ColorSwatch';
import { HueWheel } from './HueWheel';

type SwatchRowProps = {
  color: string;
  onChange: (color: string) => void;
  onOpenPicker: () => void;
};

const SWATCHES = [
  { label: 'White', color: '#FFFFFF' },
  { label: 'Black', color: '#000000' },
  { label: 'Lime', color: colors.accent },
  { label: 'Red', color: colors.heartRate },
  { label: 'Amber', color: colors.warning },
  { label: 'Blue', color: '#4DA3FF' },
  { label: 'Violet', color: colors.elevation },
];

export function SwatchRow({ color, onChange, onOpenPicker }: SwatchRowProps) {
  const selectedSwatch = SWATCHES.find((swatch) => swatch.color === color.toUpperCase());

  return (
    <View role="radiogroup" style={styles.row}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.swatches}
      >
        {SWATCHES.map((swatch) => (
          <ColorSwatch
            key={swatch.label}
            {...swatch}
            isSelected={swatch === selectedSwatch}
            onPress={() => onChange(swatch.color)}
          />
        ))}
      </ScrollView>
      <ColorSwatch label="Custom colour" isSelected={!selectedSwatch} onPress={onOpenPicker}>
        <HueWheel size={SWATCH_DIAMETER} />
      </ColorSwatch>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the discs, which are smaller than their targets, with other rows.
  row: { flexDirection: 'row', marginHorizontal: (SWATCH_DIAMETER - sizes.touchTarget) / 2 },
  swatches: { flexGrow: 1, justifyContent: 'space-between' },
});
