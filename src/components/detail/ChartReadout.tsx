import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { QuantityText } from '@/src/components/ui/QuantityText';
import type { Readout } from '@/src/features/charts/chartReadout';

/** The value under the finger, and where in the run it was recorded. */
export function ChartReadout({ readout, color }: { readout: Readout; color: string }) {
  return (
    <View testID="chart-readout" style={styles.row}>
      <QuantityText quantity={readout.quantity} variant="heading" color={color} />
      <AppText variant="caption" color={colors.text} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        at {readout.progress}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
