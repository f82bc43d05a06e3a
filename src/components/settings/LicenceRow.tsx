import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { StyleSheet, View } from 'react-native';

import licences from '@/constants/licences.json';
import { colors, spacing } from '@/constants/theme';
import { AppText } from '@/src/components/ui/AppText';
import { PressableScale } from '@/src/components/ui/PressableScale';

type LicenceRowProps = {
  entry: (typeof licences.packages)[number];
  isExpanded: boolean;
  onToggle: () => void;
};

export function LicenceRow({ entry, isExpanded, onToggle }: LicenceRowProps) {
  const CaretIcon = isExpanded ? CaretUpIcon : CaretDownIcon;

  return (
    <View style={styles.row}>
      <PressableScale
        aria-label={`${entry.name}, ${entry.licence}`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <View style={styles.title}>
          <AppText variant="bodyStrong">{entry.name}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {entry.licence}
          </AppText>
        </View>
        <CaretIcon size={18} color={colors.textSecondary} weight="bold" />
      </PressableScale>
      {isExpanded &&
        entry.paragraphIndexes.map((paragraphIndex, position) => (
          <AppText key={position} variant="caption" style={styles.paragraph}>
            {licences.paragraphs[paragraphIndex]}
          </AppText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.border },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  paragraph: { paddingBottom: spacing.md },
});
