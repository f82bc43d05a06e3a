import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';

type TemplateTileProps = PropsWithChildren<{
  name: string;
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}>;

export const TILE_PICTURE_HEIGHT = 116;

export function TemplateTile({
  name,
  label,
  isSelected = false,
  onPress,
  children,
}: TemplateTileProps) {
  return (
    <PressableScale
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View aria-hidden style={styles.slot}>
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <View style={styles.picture}>{children}</View>
        </View>
      </View>
      <AppText
        variant="caption"
        color={isSelected ? colors.accent : colors.textSecondary}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
    </PressableScale>
  );
}

const RING_WIDTH = 2;

const styles = StyleSheet.create({
  tile: { minWidth: sizes.touchTarget, alignItems: 'center', gap: spacing.xs },
  slot: { height: TILE_PICTURE_HEIGHT + 2 * RING_WIDTH, justifyContent: 'center' },
  ring: {
    borderRadius: spacing.sm + RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.accent },
  picture: { overflow: 'hidden', borderRadius: spacing.sm, pointerEvents: 'none' },
  name: { fontSize: 12 },
});
