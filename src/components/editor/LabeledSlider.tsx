import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { colors, COMPACT_MAX_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';

type LabeledSliderProps = {
  label: string;
  /** A ratio, shown as a percentage. */
  value: number;
  min?: number;
  max?: number;
  disabled?: boolean;
  /** Called for each value during a drag. */
  onPreview?: (value: number) => void;
  /** Called once, with the final value of a drag. */
  onChange: (value: number) => void;
};

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_PERCENT = 10;

const toPercent = (ratio: number) => Math.round(ratio * 100);

export function LabeledSlider({
  label,
  value,
  min = 0,
  max = 1,
  disabled = false,
  onPreview,
  onChange,
}: LabeledSliderProps) {
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  const percent = draggedPercent ?? toPercent(value);

  const previewPercent = (nextPercent: number) => {
    setDraggedPercent(nextPercent);
    onPreview?.(nextPercent / 100);
  };

  const commitPercent = (nextPercent: number) => {
    setDraggedPercent(null);
    onChange(clamp(nextPercent / 100, min, max));
  };

  const adjustPercent = ({ nativeEvent }: AccessibilityActionEvent) => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    if (!disabled) commitPercent(percent + direction * ACCESSIBILITY_STEP_PERCENT);
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={`${percent} %`}
      aria-disabled={disabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustPercent}
      style={[styles.row, disabled && styles.disabled]}
    >
      <AppText
        variant="caption"
        color={colors.textSecondary}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
      <View aria-hidden style={styles.track}>
        <Slider
          tapToSeek
          testID={`slider-${label}`}
          step={1}
          // After a drag past a limit, the change of this prop moves the thumb back.
          value={percent}
          minimumValue={toPercent(min)}
          maximumValue={toPercent(max)}
          disabled={disabled}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.text}
          onValueChange={previewPercent}
          onSlidingComplete={commitPercent}
          style={styles.slider}
        />
      </View>
      <AppText variant="figure" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {/* Padding keeps the width of the track constant during a drag. */}
        {`${percent} %`.padStart(5, '\u00A0')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disabled: { opacity: 0.4 },
  track: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
