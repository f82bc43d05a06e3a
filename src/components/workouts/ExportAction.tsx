import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { StyleSheet } from 'react-native';

import { colors, COMPACT_MAX_FONT_SCALE, radius, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';

type ExportActionProps = { label: string; isDisabled: boolean; onPress: () => void };

export function ExportAction({ label, isDisabled, onPress }: ExportActionProps) {
  const color = isDisabled ? colors.text : colors.onAccent;

  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.action, isDisabled && styles.disabled]}
    >
      <FilePdfIcon size={26} color={color} weight="bold" />
      <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        PDF
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  disabled: { backgroundColor: colors.border },
});
