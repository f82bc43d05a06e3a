import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';

type LicenceRowProps = { name: string; licence: string; onPress: () => void };

export function LicenceRow({ name, licence, onPress }: LicenceRowProps) {
  return (
    <PressableScale aria-label={`${name}, ${licence}`} onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {licence}
        </AppText>
      </View>
      <CaretRightIcon size={18} color={colors.textSecondary} weight="bold" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
});
