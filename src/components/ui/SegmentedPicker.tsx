import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { StyleSheet, type ViewStyle } from 'react-native';

import { colors, fonts, radius, sizes } from '@/constants/theme';

type SegmentedPickerProps<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: ViewStyle;
};

const FONT_STYLE = { fontFamily: fonts.bodyStrong, fontSize: 13, fontWeight: 'normal' } as const;

export function SegmentedPicker<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedPickerProps<Value>) {
  const labels = options.map(({ label }) => label);

  return (
    <SegmentedControl
      values={labels}
      // On Android the library uses these as the accessibility labels.
      testIDS={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => onChange(options[nativeEvent.selectedSegmentIndex].value)}
      tintColor={colors.accent}
      backgroundColor={colors.surfaceRaised}
      fontStyle={{ ...FONT_STYLE, color: colors.text }}
      activeFontStyle={{ ...FONT_STYLE, color: colors.onAccent }}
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
