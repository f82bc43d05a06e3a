import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes } from '@/constants/theme';

type IconTileProps = { icon: Icon; color?: string; size?: number };

/** A decorative icon on a raised square. */
export function IconTile({
  icon: IconComponent,
  color = colors.accent,
  size = sizes.touchTarget,
}: IconTileProps) {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <IconComponent size={size * 0.46} color={color} weight="bold" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
});
