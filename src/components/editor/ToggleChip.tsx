import type { Icon } from 'phosphor-react-native';
import { StyleSheet } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radius, sizes, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale, type PressableScaleProps } from '@/src/components/ui/PressableScale';

type ToggleChipProps = Pick<PressableScaleProps, 'role' | 'onPress'> & {
  label: string;
  icon: Icon;
  isChecked: boolean;
};

export function ToggleChip({
  label,
  icon: ChipIcon,
  isChecked,
  ...pressableProps
}: ToggleChipProps) {
  return (
    <PressableScale
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.chip, isChecked && styles.checked]}
      {...pressableProps}
    >
      <ChipIcon size={18} color={isChecked ? colors.accent : colors.textSecondary} weight="bold" />
      <AppText
        variant="captionStrong"
        color={isChecked ? colors.text : colors.textSecondary}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  checked: { borderColor: colors.accentMuted, backgroundColor: colors.surfaceRaised },
});
