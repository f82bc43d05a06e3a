import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';
import { PressableScale } from '@/src/components/ui/PressableScale';

type ColorSwatchProps = PropsWithChildren<{
  label: string;
  color?: string;
  isSelected: boolean;
  onPress: () => void;
}>;

export const SWATCH_DIAMETER = 34;

export function ColorSwatch({ label, color, isSelected, onPress, children }: ColorSwatchProps) {
  return (
    <PressableScale
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <View
        style={[styles.disc, color !== undefined && [styles.outlined, { backgroundColor: color }]]}
      >
        {children}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accent },
  disc: { width: SWATCH_DIAMETER, height: SWATCH_DIAMETER, borderRadius: SWATCH_DIAMETER / 2 },
  outlined: { borderWidth: 1, borderColor: 'rgba(255, 255, 255, 0.2)' },
});
