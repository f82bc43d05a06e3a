import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import type { Quantity } from '@/src/utils/formatMetrics';

import { AppText, type TextVariant } from './AppText';

type QuantityTextProps = { quantity: Quantity; variant?: TextVariant; color?: string };

/** A large numeral with its small unit on the same baseline. */
export function QuantityText({ quantity, variant = 'numeral', color }: QuantityTextProps) {
  return (
    <View style={styles.row}>
      <AppText variant={variant} color={color}>
        {quantity.value}
      </AppText>
      {quantity.unit !== '' && (
        <AppText
          variant="captionStrong"
          color={colors.textSecondary}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {quantity.unit}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
