import { View, type StyleProp, type ViewStyle } from 'react-native';

import { joinQuantity, type Quantity } from '@/src/utils/formatMetrics';

import { AppText } from './AppText';
import { QuantityText } from './QuantityText';

type LabeledMetricProps = { label: string; quantity: Quantity; style?: StyleProp<ViewStyle> };

export function LabeledMetric({ label, quantity, style }: LabeledMetricProps) {
  return (
    <View accessible aria-label={`${label}, ${joinQuantity(quantity)}`} style={style}>
      <AppText variant="label">{label}</AppText>
      <QuantityText quantity={quantity} />
    </View>
  );
}
