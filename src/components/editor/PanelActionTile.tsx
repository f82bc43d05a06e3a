import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radius, sizes, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale, type PressableScaleProps } from '@/src/components/ui/PressableScale';

type PanelActionTileProps = Pick<PressableScaleProps, 'disabled' | 'onPress'> & {
  label: string;
  icon: Icon;
};

export function PanelActionTile({
  label,
  icon: TileIcon,
  ...pressableProps
}: PanelActionTileProps) {
  return (
    <PressableScale aria-label={label} style={styles.tile} {...pressableProps}>
      <TileIcon size={sizes.icon} color={colors.accent} weight="bold" />
      <AppText variant="captionStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
});
