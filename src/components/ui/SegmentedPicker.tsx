import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { Platform, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import { colors, fonts, radius, sizes } from '@/constants/theme';

type SegmentedPickerProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: ViewStyle;
};

// The native iOS control finds a font by its PostScript name only. With an unknown name it also
// drops the colour of the selected label.
const FONT_FAMILY = Platform.OS === 'ios' ? 'Inter-SemiBold' : fonts.bodyStrong;
const FONT_SIZE = 13;
const MAX_FONT_SCALE = 1.15;

/**
 * The native iOS control ignores the system text size. The library's other implementation follows
 * it without an upper bound and would clip its labels, so the excess is divided out.
 */
function getFontSize(fontScale: number): number {
  return Platform.OS === 'ios' ? FONT_SIZE : FONT_SIZE * Math.min(1, MAX_FONT_SCALE / fontScale);
}

export function SegmentedPicker<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedPickerProps<Value>) {
  const labels = options.map(({ label }) => label);
  const fontSize = getFontSize(useWindowDimensions().fontScale);
  const fontStyle = { fontFamily: FONT_FAMILY, fontSize, fontWeight: 'normal' } as const;

  return (
    <SegmentedControl
      values={labels}
      // On Android the library uses these as the accessibility labels.
      testIDS={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex].value)}
      tintColor={colors.accent}
      backgroundColor={colors.surfaceRaised}
      fontStyle={{ ...fontStyle, color: colors.text }}
      activeFontStyle={{ ...fontStyle, color: colors.onAccent }}
      tabStyle={styles.tab}
      sliderStyle={styles.slider}
      style={{ ...styles.control, ...style }}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: sizes.touchTarget, borderRadius: radius.control },
  tab: { height: sizes.touchTarget },
  slider: { borderRadius: radius.control - 2 },
});
